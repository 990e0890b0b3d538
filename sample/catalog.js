import { getCalendars } from 'expo-localization';

import productRecords from './products.json';

// The phone's own zone, so that the sample's "today" is the user's.
const timeZone = getCalendars()[0].timeZone ?? 'UTC';

export const organization = {
  id: 'sample',
  name: 'Corner Market',
  currency: 'EUR',
  currencyExponent: 2,
  defaultTaxRate: 7,
  taxIncluded: true,
  scaleLabels: [],
};

export const stores = [
  { id: 'sample-main', name: 'Main Street', city: '', timeZone, currency: 'EUR', shiftsEnabled: false },
  { id: 'sample-riverside', name: 'Riverside', city: '', timeZone, currency: 'EUR', shiftsEnabled: false },
];

export const products = productRecords.map(({ barcode, quantities: _quantities, ...product }) => ({
  ...product,
  id: product.sku,
  barcodes: [barcode],
  active: true,
  tracksStock: true,
}));

export function listStockLevels(storeId) {
  const storeIndex = stores.findIndex(({ id }) => id === storeId);
  return productRecords.map(({ sku, quantities }) => ({ productId: sku, quantity: quantities[storeIndex] }));
}
