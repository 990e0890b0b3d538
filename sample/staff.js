import { sellers as sellerRecords } from './sales.json';
import { i18n } from '../locales';

export const STOCK_CLERK_NAME = i18n.t('roles.stock_clerk');

export const sellers = sellerRecords.map((seller) => ({
  ...seller,
  name: i18n.t(`sample.sellers.${seller.membershipId}`),
}));

/** Returns the seller who handed order over, which is the first one of its store. */
export const findHandOverSeller = (order) => sellers.find((seller) => seller.storeId === order.storeId);
