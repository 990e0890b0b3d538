import { useState } from 'react';

import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { UNKNOWN_BARCODES_KEY } from './useUnknownBarcodes';
import { useWorkspace } from './useWorkspace';
import { createBulkEditor } from '../offline/bulkEditor';
import { convertAmount } from '../utils/money';

const PRICE_FIELDS = ['salePrice', 'purchasePrice'];

function convertPrices(changes, fromExponent, toExponent) {
  const convertField = (field) => [field, convertAmount(changes[field], fromExponent, toExponent)];
  return { ...changes, ...Object.fromEntries(PRICE_FIELDS.filter((field) => field in changes).map(convertField)) };
}

/**
 * Returns the catalog writes, which take prices in the minor units of the account's currency.
 * Each resolves once the phone's catalog shows the change.
 */
export function useProductActions() {
  const { reportError, session } = useServices();
  const { currencyExponent } = useAccount().organization;
  const { api, catalog, queryClient } = useWorkspace();
  const [bulkEditor] = useState(() => createBulkEditor({ api, catalog }));

  async function syncAfter(write) {
    const result = await write;
    queryClient.invalidateQueries({ queryKey: UNKNOWN_BARCODES_KEY });
    // The write is stored, so a failed download must not look like a failed save.
    await catalog.sync().catch(reportError);
    return result;
  }

  /** Syncs the catalog, and resolves to the exponent of its prices. */
  async function syncPrices() {
    const getOrganization = () => session.store.getState().me.organization;
    const { currencyExponent: exponent, isCurrencyLocked } = getOrganization();
    await catalog.sync();
    if (!isCurrencyLocked) {
      await session.refresh();
    }
    // A corrected exponent may date from before or after the download, so that is repeated.
    return getOrganization().currencyExponent === exponent ? exponent : syncPrices();
  }

  // The request replaces every field, so it starts from the latest product to keep another phone's edits.
  async function saveChanges(product, changes) {
    const catalogExponent = await syncPrices();
    return api.saveProduct(product.id, {
      ...(catalog.getProduct(product.id) ?? product),
      ...convertPrices(changes, currencyExponent, catalogExponent),
      currencyExponent: catalogExponent,
    });
  }

  return {
    createProduct: (id, input) => syncAfter(api.saveProduct(id, { ...input, currencyExponent })),
    updateProduct: (product, changes) => syncAfter(saveChanges(product, changes)),
    deleteProduct: (id) => syncAfter(api.deleteProduct(id)),
    /** photo is a result of the device's pickPhoto, or null to remove the product's photo. */
    savePhoto: (id, photo) => syncAfter(photo ? api.saveProductPhoto(id, photo.formPart) : api.deleteProductPhoto(id)),
    updateProducts: (ids, changes) => syncAfter(bulkEditor.updateProducts(ids, changes)),
    setPrice: (ids, salePrice) => syncAfter(bulkEditor.updateProducts(ids, { salePrice, currencyExponent })),
    changePrices: (ids, percentage) => syncAfter(bulkEditor.changePrices(ids, percentage)),
    assignInternalBarcodes: (ids) => syncAfter(bulkEditor.assignInternalBarcodes(ids)),
  };
}
