import { useState } from 'react';

import { useServices } from './useServices';
import { UNKNOWN_BARCODES_KEY } from './useUnknownBarcodes';
import { useWorkspace } from './useWorkspace';
import { createBulkEditor } from '../offline/bulkEditor';

/** Returns the catalog writes. Each resolves once the phone's catalog shows the change. */
export function useProductActions() {
  const { reportError } = useServices();
  const { api, catalog, queryClient } = useWorkspace();
  const [bulkEditor] = useState(() => createBulkEditor({ api, catalog }));

  async function syncAfter(write) {
    const result = await write;
    queryClient.invalidateQueries({ queryKey: UNKNOWN_BARCODES_KEY });
    // The write is stored, so a failed download must not look like a failed save.
    await catalog.sync().catch(reportError);
    return result;
  }

  // The request replaces every field, so it starts from the latest product to keep another phone's edits.
  async function saveChanges(product, changes) {
    await catalog.sync();
    return api.saveProduct(product.id, { ...(catalog.getProduct(product.id) ?? product), ...changes });
  }

  return {
    createProduct: (id, input) => syncAfter(api.saveProduct(id, input)),
    updateProduct: (product, changes) => syncAfter(saveChanges(product, changes)),
    deleteProduct: (id) => syncAfter(api.deleteProduct(id)),
    /** photo is a result of the device's pickPhoto, or null to remove the product's photo. */
    savePhoto: (id, photo) => syncAfter(photo ? api.saveProductPhoto(id, photo.formPart) : api.deleteProductPhoto(id)),
    updateProducts: (ids, changes) => syncAfter(bulkEditor.updateProducts(ids, changes)),
    changePrices: (ids, percentage) => syncAfter(bulkEditor.changePrices(ids, percentage)),
    assignInternalBarcodes: (ids) => syncAfter(bulkEditor.assignInternalBarcodes(ids)),
  };
}
