import { getToday, listSales } from './sales';
import { addDays } from '../utils/dates';
import { sumBy } from '../utils/decimal';
import { addQuantities } from '../utils/quantity';

const sumTurnover = (sales) => sumBy(sales, (sale) => sale.total);

function rankByQuantity(sales) {
  const totalsByProductId = new Map();
  for (const { productId, name, unit, qty, total } of sales.flatMap((sale) => sale.lines)) {
    const totals = totalsByProductId.get(productId) ?? { productId, name, unit, qty: 0, revenue: 0 };
    totalsByProductId.set(productId, {
      ...totals,
      qty: addQuantities(totals.qty, qty),
      revenue: totals.revenue + total,
    });
  }
  return [...totalsByProductId.values()].sort(
    (first, second) => second.qty - first.qty || second.revenue - first.revenue,
  );
}

export const analyticsApi = {
  async getDashboard({ storeId }) {
    const sales = listSales(0, storeId);
    return {
      turnover: sumTurnover(sales),
      saleCount: sales.length,
      lastWeekTurnover: sumTurnover(listSales(7, storeId)),
      dailyTurnover: [6, 5, 4, 3, 2, 1, 0].map((daysAgo) => ({
        date: addDays(getToday(), -daysAgo),
        turnover: sumTurnover(listSales(daysAgo, storeId)),
      })),
      topProducts: rankByQuantity(sales).slice(0, 5),
    };
  },
};
