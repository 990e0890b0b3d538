import { createBulkEditor } from '../../offline/bulkEditor';

/** Returns an editor over productCount products priced 100. `server.prices` reaches the catalog only on a sync. */
function createEditor(productCount) {
  const ids = Array.from({ length: productCount }, (_, index) => `product-${index}`);
  const server = {
    prices: new Map(ids.map((id) => [id, 100])),
    async applyChange({ productIds, salePriceChange }) {
      productIds.forEach((id) => server.prices.set(id, (server.prices.get(id) * (100 + salePriceChange)) / 100));
    },
  };
  let syncedPrices = new Map(server.prices);
  const catalog = {
    sync: async () => void (syncedPrices = new Map(server.prices)),
    getProduct: (id) => ({ salePrice: syncedPrices.get(id) }),
  };
  const api = { updateProducts: jest.fn(server.applyChange) };
  return { ids, server, api, editor: createBulkEditor({ api, catalog }) };
}

const listDistinctPrices = (server) => [...new Set(server.prices.values())];

test('a large selection is sent in batches of 5,000', async () => {
  const { ids, api, editor } = createEditor(5001);

  await editor.changePrices(ids, 10);

  expect(api.updateProducts.mock.calls.map(([{ productIds }]) => productIds.length)).toEqual([5000, 1]);
});

test('a retry after a lost response does not apply the percentage again', async () => {
  const { ids, server, api, editor } = createEditor(2);
  api.updateProducts.mockImplementationOnce(async (body) => {
    await server.applyChange(body);
    throw new Error('Response lost');
  });
  await expect(editor.changePrices(ids, 10)).rejects.toThrow('Response lost');

  await editor.changePrices(ids, 10);

  expect(listDistinctPrices(server)).toEqual([110]);
});

test('a retry after a failed second batch changes only the remaining products', async () => {
  const { ids, server, api, editor } = createEditor(5001);
  api.updateProducts.mockImplementationOnce(server.applyChange).mockRejectedValueOnce(new Error('Offline'));
  await expect(editor.changePrices(ids, 10)).rejects.toThrow('Offline');

  await editor.changePrices(ids, 10);

  expect(listDistinctPrices(server)).toEqual([110]);
});

test('the same percentage can be applied again after a success', async () => {
  const { ids, server, editor } = createEditor(1);
  await editor.changePrices(ids, 10);

  await editor.changePrices(ids, 10);

  expect(listDistinctPrices(server)).toEqual([121]);
});
