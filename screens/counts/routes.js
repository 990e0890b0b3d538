const permissions = ['countStock'];

export const countsRoutes = [
  { name: 'StockCounts', permissions, getComponent: () => require('./StockCountsScreen').StockCountsScreen },
  { name: 'StockCount', permissions, getComponent: () => require('./StockCountScreen').StockCountScreen },
  {
    name: 'StockCountReview',
    permissions,
    getComponent: () => require('./StockCountReviewScreen').StockCountReviewScreen,
  },
];
