import { products, stores } from './catalog';
import { baskets, saleCountsByDaysAgo } from './sales.json';
import { addDays, toLocalDate } from '../utils/dates';
import { sumBy } from '../utils/decimal';
import { multiplyPrice } from '../utils/pricing';

const productsBySku = new Map(products.map((product) => [product.sku, product]));

const pricedBaskets = baskets.map(({ method, quantities }) => {
  const lines = Object.entries(quantities).map(([sku, qty]) => {
    const { id: productId, name, unit, salePrice: price } = productsBySku.get(sku);
    return { productId, name, unit, qty, price, total: multiplyPrice(qty, price) };
  });
  return { method, lines, total: sumBy(lines, (line) => line.total) };
});

export const getToday = () => toLocalDate(Date.now(), stores[0].timeZone);

/** Returns the sales of one day. Each day takes the next baskets in turn, and every third sale is in the second store. */
export function listSales(daysAgo, storeId) {
  const localDate = addDays(getToday(), -daysAgo);
  const sales = Array.from({ length: saleCountsByDaysAgo[daysAgo] ?? 0 }, (_, index) => ({
    ...pricedBaskets[(daysAgo * 7 + index) % pricedBaskets.length],
    storeId: stores[index % 3 === 2 ? 1 : 0].id,
    localDate,
  }));
  return sales.filter((sale) => !storeId || sale.storeId === storeId);
}
