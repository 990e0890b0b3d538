import { createAccountApi } from './account';
import { createAnalyticsApi } from './analytics';
import { createAuthApi } from './auth';
import { createExportsApi } from './exports';
import { createOrdersApi } from './orders';
import { createProductsApi } from './products';
import { createReceiptsApi } from './receipts';
import { createSalesApi } from './sales';
import { createShiftsApi } from './shifts';
import { createStockApi } from './stock';
import { createStockCountsApi } from './stockCounts';
import { createStoresApi } from './stores';
import { createTeamApi } from './team';

/** Returns one function for each operation of openapi.yaml, named after its operationId. */
export function createApi(http) {
  return {
    ...createAccountApi(http),
    ...createAnalyticsApi(http),
    ...createAuthApi(http),
    ...createExportsApi(http),
    ...createOrdersApi(http),
    ...createProductsApi(http),
    ...createReceiptsApi(http),
    ...createSalesApi(http),
    ...createShiftsApi(http),
    ...createStockApi(http),
    ...createStockCountsApi(http),
    ...createStoresApi(http),
    ...createTeamApi(http),
  };
}
