import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

/** Returns the operations that can move the session to another organization. */
export function useMemberships() {
  const { api, reportError, session } = useServices();
  const workspace = useWorkspace();

  async function changeMembership(sendRequest) {
    // What cannot be sent now stays queued for its organization until the user returns to it.
    await workspace.flush();
    try {
      await session.setAccount(await sendRequest());
    } catch (error) {
      // The server may have switched although its response was lost, or the choice may no longer exist.
      session.refresh().catch(reportError);
      throw error;
    }
  }

  return {
    selectMembership: (membershipId) => changeMembership(() => api.selectMembership({ membershipId })),
    respondToInvitation: (id, accepted) => changeMembership(() => api.respondToInvitation(id, { accepted })),
  };
}
