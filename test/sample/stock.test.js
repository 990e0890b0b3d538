import { listStockLevels, stores } from '../../sample/catalog';
import { listSales } from '../../sample/sales';
import { listMovements, stockApi } from '../../sample/stock';
import { addQuantities } from '../../utils/quantity';

const sumQuantities = (quantities) => quantities.reduce(addQuantities, 0);

describe.each(stores)('$name', ({ id: storeId }) => {
  const levels = listStockLevels(storeId);

  test('each level is the sum of its movements', () => {
    const sums = levels.map(({ productId }) => ({
      productId,
      quantity: sumQuantities(listMovements(storeId, productId).map(({ qtyDelta }) => qtyDelta)),
    }));

    expect(sums).toEqual(levels);
  });

  test('each line of a sale has its movement', () => {
    const [sale] = listSales(1, storeId);

    for (const { productId, qty } of sale.lines) {
      expect(listMovements(storeId, productId)).toContainEqual(
        expect.objectContaining({ documentId: sale.id, qtyDelta: -qty }),
      );
    }
  });
});

test('the second page continues the first', async () => {
  const [{ id: storeId }] = stores;
  const [{ productId }] = listStockLevels(storeId);
  const first = await stockApi.listStockMovements({ storeId, productId });

  const second = await stockApi.listStockMovements({ storeId, productId, cursor: first.nextCursor });

  expect(second.items[0].id).toBe(first.items.at(-1).id + 1);
});

test("an order's movement names the cashier who handed it over", () => {
  const movement = listMovements(stores[0].id, 'S-117').find(({ kind }) => kind === 'order');

  expect(movement.memberName).toBe('Cashier 1');
});
