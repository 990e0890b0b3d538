import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

/** Returns the owner's writes to the stores and the business. Each resolves once the account shows the change. */
export function useStoreActions() {
  const { reportError, session } = useServices();
  const { api, cart, catalog } = useWorkspace();
  const getAccount = () => session.store.getState().me;

  function showStore(store) {
    const me = getAccount();
    const isKnown = me.stores.some(({ id }) => id === store.id);
    const stores = isKnown ? me.stores.map((other) => (other.id === store.id ? store : other)) : [...me.stores, store];
    return session.setAccount({ ...me, stores });
  }

  async function updateOrganization(update) {
    const organization = await api.updateOrganization(update);
    await session.setAccount({ ...getAccount(), organization });
  }

  return {
    saveStore: async (id, input) => showStore(await api.saveStore(id, input)),
    replaceStoreCode: async (id) => showStore(await api.replaceStoreCode(id)),
    updateOrganization,
    renameBusiness: (name) => updateOrganization({ name }),

    async changeCurrency(currency) {
      await updateOrganization({ currency });
      // The cart's prices are minor units of the previous currency.
      cart.clear();
      await catalog.sync().catch(reportError);
    },
  };
}
