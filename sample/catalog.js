import { getCalendars } from 'expo-localization';

import productRecords from './products.json';
import { i18n } from '../locales';

// The phone's own zone, so that the sample's "today" is the user's.
const timeZone = getCalendars()[0].timeZone ?? 'UTC';

// Names are translated once, when the sample first opens. After that they are data, like a real store's.
export const organization = {
  id: 'sample',
  name: i18n.t('sample.organization'),
  currency: 'EUR',
  currencyExponent: 2,
  defaultTaxRate: 7,
  taxIncluded: true,
  scaleLabels: [],
};

export const stores = ['main', 'riverside'].map((key) => ({
  id: `sample-${key}`,
  name: i18n.t(`sample.stores.${key}`),
  city: '',
  timeZone,
  currency: organization.currency,
  shiftsEnabled: false,
}));

export const products = productRecords.map(({ barcode, quantities: _quantities, ...product }) => ({
  ...product,
  id: product.sku,
  name: i18n.t(`sample.products.${product.sku}`),
  category: i18n.t(`sample.categories.${product.category}`),
  barcodes: [barcode],
  active: true,
  tracksStock: true,
}));

export function listStockLevels(storeId) {
  const storeIndex = stores.findIndex(({ id }) => id === storeId);
  return productRecords.map(({ sku, quantities }) => ({ productId: sku, quantity: quantities[storeIndex] }));
}
