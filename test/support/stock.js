import { buildAccount, buildProduct, STORE } from './builders';
import { renderApp } from './renderApp';

export const RIVERSIDE = { ...STORE, id: 'store-2', name: 'Riverside' };
export const milk = buildProduct({ name: 'Milk', minStock: 10, purchasePrice: 80, barcodes: ['MILK-1'] });
export const bananas = buildProduct({ name: 'Bananas', unit: 'kg', purchasePrice: 100, barcodes: ['BANANA-1'] });
export const bag = buildProduct({ name: 'Paper bag', tracksStock: false, barcodes: ['BAG-1'] });

/** Starts the app with milk low in both stores and bananas negative in RIVERSIDE. The returned `levels` are mutable. */
export async function renderStockApp({ role = 'owner', stores = [STORE, RIVERSIDE], routes, ...options } = {}) {
  const levels = {
    [STORE.id]: { [milk.id]: 4, [bananas.id]: 12.5 },
    [RIVERSIDE.id]: { [milk.id]: 7, [bananas.id]: -1 },
  };
  const app = await renderApp({
    me: buildAccount(role, { stores }),
    products: [milk, bananas, bag],
    routes: {
      'GET /stock': ({ params }) => ({
        items: Object.entries(levels[params.storeId]).map(([productId, quantity]) => ({ productId, quantity })),
        cursor: 'end',
        hasMore: false,
      }),
      'GET /stock-movements': () => ({ items: [] }),
      'POST /stock-adjustments': () => undefined,
      'POST /stock-transfers': () => undefined,
      ...routes,
    },
    ...options,
  });
  return { ...app, levels };
}
