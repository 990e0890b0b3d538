import { createCatalog } from '../../offline/catalog';
import { createStockLevels } from '../../offline/stockLevels';
import { createStockSummaries } from '../../offline/stockSummaries';
import { createMemoryFiles } from '../../utils/memoryFiles';
import { buildProduct } from '../support/builders';

const milk = buildProduct({ name: 'Milk', minStock: 5 });
const bread = buildProduct({ name: 'Bread', minStock: 5 });

const toPage = (page) => ({ items: [], cursor: 'end', hasMore: false, ...page });

/** Opens the summaries of one store, in which milk is low and bread is not. */
async function openSummaries() {
  const api = { listProducts: jest.fn(), listStock: jest.fn() };
  const options = { api, files: createMemoryFiles(), filePrefix: '', reportError() {} };
  const catalog = createCatalog(options);
  const stockLevels = createStockLevels(options);

  function syncProducts(page) {
    api.listProducts.mockResolvedValueOnce(toPage(page));
    return catalog.sync();
  }
  function setQuantity(product, quantity) {
    api.listStock.mockResolvedValueOnce(toPage({ items: [{ productId: product.id, quantity }] }));
    return stockLevels.sync('store');
  }
  await syncProducts({ items: [milk, bread] });
  await setQuantity(milk, 1);
  await setQuantity(bread, 9);

  const listProducts = jest.spyOn(catalog, 'listProducts');
  const { getShortages } = createStockSummaries({ catalog, stockLevels });
  const firstShortages = getShortages('store');
  listProducts.mockClear();
  return { firstShortages, getShortages: () => getShortages('store'), listProducts, setQuantity, syncProducts };
}

test.each([
  ['a product runs low', ['Milk', 'Bread'], ({ setQuantity }) => setQuantity(bread, 2)],
  ['a product is restocked', [], ({ setQuantity }) => setQuantity(milk, 5)],
  [
    'a low product is renamed',
    ['Oat milk'],
    ({ syncProducts }) => syncProducts({ items: [{ ...milk, name: 'Oat milk' }] }),
  ],
  ['a low product is deleted', [], ({ syncProducts }) => syncProducts({ deletedIds: [milk.id] })],
])('after %s the shortages are %j', async (_, expectedNames, applyChange) => {
  const summaries = await openSummaries();

  await applyChange(summaries);

  expect([...summaries.getShortages().keys()].map(({ name }) => name)).toEqual(expectedNames);
});

test('a change that starts or ends no shortage keeps the same Map', async () => {
  const { firstShortages, getShortages, setQuantity } = await openSummaries();

  await setQuantity(milk, 2);

  expect(getShortages()).toBe(firstShortages);
});

test('several pages between two reads do not scan the catalog', async () => {
  const { getShortages, listProducts, setQuantity } = await openSummaries();

  await setQuantity(bread, 2);
  await setQuantity(milk, 9);
  getShortages();

  expect(listProducts).not.toHaveBeenCalled();
});
