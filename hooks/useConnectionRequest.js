import { useAccount } from './useAccount';
import { useServices } from './useServices';

/** Returns the user's latest connection request, and the function that sends a new one. */
export function useConnectionRequest() {
  const { api, session } = useServices();
  const { connectionRequest } = useAccount();

  async function sendRequest(input) {
    try {
      const request = await api.createConnectionRequest(input);
      await session.setAccount({ ...session.store.getState().me, connectionRequest: request });
    } catch (error) {
      if (error.code !== 'request_pending') {
        throw error;
      }
      // An earlier attempt was stored, but its response was lost.
      await session.refresh();
    }
  }

  // An approved request is history: the user is in its store, or has since left it.
  return { request: connectionRequest?.status === 'approved' ? undefined : connectionRequest, sendRequest };
}
