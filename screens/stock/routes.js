export const stockRoutes = [
  { name: 'Stock', permissions: ['viewStock'], getComponent: () => require('./StockScreen').StockScreen },
  {
    name: 'StockHistory',
    permissions: ['viewStock'],
    getComponent: () => require('./StockHistoryScreen').StockHistoryScreen,
  },
  {
    name: 'StockAdjustment',
    permissions: ['manageStock'],
    getComponent: () => require('./StockAdjustmentScreen').StockAdjustmentScreen,
  },
  { name: 'Transfer', permissions: ['manageStock'], getComponent: () => require('./TransferScreen').TransferScreen },
  { name: 'Reorder', permissions: ['receive'], getComponent: () => require('./ReorderScreen').ReorderScreen },
];
