import { analyticsApi } from './analytics';
import { listStockLevels, organization, products, stores } from './catalog';
import { ordersApi } from './orders';
import { salesApi } from './sales';
import { stockApi } from './stock';
import { createMemoryFiles } from '../utils/memoryFiles';

// Only permissions to read, so no screen offers a write.
const PERMISSIONS = ['viewProducts', 'viewCosts', 'viewStock', 'viewOrders', 'viewAnalytics'];

const toSyncPage = (items, cursor) => ({ items: cursor ? [] : items, cursor: 'end', hasMore: false });

/** Returns the data source of the sample store. It answers the API's reads from bundled JSON, and stores nothing. */
export function createSampleSource() {
  return {
    isSample: true,
    files: createMemoryFiles(),
    filePrefix: '',
    toAccount: (me) => ({ ...me, organization, stores, permissions: PERMISSIONS }),
    api: {
      listProducts: async ({ cursor }) => toSyncPage(products, cursor),
      listStock: async ({ storeId, cursor }) => toSyncPage(listStockLevels(storeId), cursor),
      ...analyticsApi,
      ...ordersApi,
      ...salesApi,
      ...stockApi,
    },
  };
}
