import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';
import { eraseAccountData } from '../offline/accountErasure';

/** Returns the function that deletes the account on the server and then on this phone. */
export function useAccountDeletion() {
  const services = useServices();
  const workspace = useWorkspace();
  const { api, reportError, session } = services;

  return async function deleteAccount({ deleteOrganizations }) {
    const { me } = session.store.getState();
    await workspace.flush();
    await api.deleteAccount({ deleteOrganizations });
    await session.clear();
    await eraseAccountData(services, me).catch(reportError);
  };
}
