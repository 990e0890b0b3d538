export const salesRoutes = [
  {
    name: 'SalesHistory',
    permissions: ['viewAnalytics'],
    getComponent: () => require('./SalesHistoryScreen').SalesHistoryScreen,
  },
  {
    name: 'SaleDetail',
    permissions: ['viewAnalytics', 'sell'],
    getComponent: () => require('./SaleDetailScreen').SaleDetailScreen,
  },
  { name: 'FindSale', permissions: ['sell'], getComponent: () => require('./FindSaleScreen').FindSaleScreen },
  { name: 'Refund', permissions: ['refund'], getComponent: () => require('./RefundScreen').RefundScreen },
];
