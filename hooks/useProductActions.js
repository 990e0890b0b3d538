import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

/** Returns the catalog writes. Each resolves once the phone's catalog shows the change. */
export function useProductActions() {
  const { reportError } = useServices();
  const { api, catalog } = useWorkspace();

  async function syncAfter(write) {
    const result = await write;
    // The write is stored, so a failed download must not look like a failed save.
    await catalog.sync().catch(reportError);
    return result;
  }

  return {
    saveProduct: (id, input) => syncAfter(api.saveProduct(id, input)),
    deleteProduct: (id) => syncAfter(api.deleteProduct(id)),
  };
}
