import { createCatalog } from '../../offline/catalog';
import { createStockLevels } from '../../offline/stockLevels';
import { createStockSelector } from '../../offline/stockSelector';
import { createMemoryFiles } from '../../utils/memoryFiles';
import { sumStockValue } from '../../utils/stock';
import { buildProduct } from '../support/builders';

const milk = buildProduct({ purchasePrice: 100 });
const bread = buildProduct({ purchasePrice: 10 });

const toPage = (page) => ({ items: [], cursor: 'end', hasMore: false, ...page });
const toLevel = (product, quantity) => ({ productId: product.id, quantity });

/** Selects the stock value of the stores `first` and `second`. Only `first` is downloaded, and it is worth 230. */
async function openValueSelector() {
  const api = { listProducts: jest.fn(), listStock: jest.fn() };
  const options = { api, files: createMemoryFiles(), filePrefix: '', reportError() {} };
  const catalog = createCatalog(options);
  const stockLevels = createStockLevels(options);

  function syncProducts(page) {
    api.listProducts.mockResolvedValueOnce(toPage(page));
    return catalog.sync();
  }
  function syncStock(storeId, page) {
    api.listStock.mockResolvedValueOnce(toPage(page));
    return stockLevels.sync(storeId);
  }
  await syncProducts({ items: [milk, bread] });
  await syncStock('first', { items: [toLevel(milk, 2), toLevel(bread, 3)] });
  await syncStock('other', {});

  const listProducts = jest.fn(catalog.listProducts);
  const selectValue = createStockSelector({
    catalog,
    stockLevels,
    storeIds: ['first', 'second'],
    listProducts,
    scan: sumStockValue,
    update: (value, before, after) => value - before + after,
  });
  selectValue();
  listProducts.mockClear();
  return { selectValue, listProducts, syncProducts, syncStock };
}

const INCREMENTAL_CHANGES = [
  ['a new quantity', 530, ({ syncStock }) => syncStock('first', { items: [toLevel(milk, 5)] })],
  ['a change in another store', 230, ({ syncStock }) => syncStock('other', { items: [toLevel(milk, 5)] })],
  ['a reset of another store', 230, ({ syncStock }) => syncStock('other', { reset: true })],
  ['a sync without changes', 230, ({ syncStock }) => syncStock('first', {})],
  ['a new price', 32, ({ syncProducts }) => syncProducts({ items: [{ ...milk, purchasePrice: 1 }] })],
  ['a deleted product', 30, ({ syncProducts }) => syncProducts({ deletedIds: [milk.id] })],
];

test.each(INCREMENTAL_CHANGES)('after %s the value is %d', async (_, expectedValue, applyChange) => {
  const selector = await openValueSelector();

  await applyChange(selector);

  expect(selector.selectValue()).toBe(expectedValue);
});

test.each(INCREMENTAL_CHANGES)('%s does not scan the catalog', async (_, _value, applyChange) => {
  const selector = await openValueSelector();

  await applyChange(selector);
  selector.selectValue();

  expect(selector.listProducts).not.toHaveBeenCalled();
});

test('two pages between selections both count', async () => {
  const { selectValue, syncStock } = await openValueSelector();

  await syncStock('first', { items: [toLevel(milk, 5)] });
  await syncStock('first', { items: [toLevel(bread, 0)] });

  expect(selectValue()).toBe(500);
});

test('a store counts once it is downloaded', async () => {
  const { selectValue, syncStock } = await openValueSelector();

  await syncStock('second', { items: [toLevel(milk, 1)] });

  expect(selectValue()).toBe(330);
});

test('a reset replaces the levels', async () => {
  const { selectValue, syncStock } = await openValueSelector();

  await syncStock('first', { items: [toLevel(bread, 1)], reset: true });

  expect(selectValue()).toBe(10);
});
