const permissions = ['receive'];

export const receivingRoutes = [
  { name: 'Receipts', permissions, getComponent: () => require('./ReceiptsScreen').ReceiptsScreen },
  { name: 'NewReceipt', permissions, getComponent: () => require('./NewReceiptScreen').NewReceiptScreen },
  { name: 'Receipt', permissions, getComponent: () => require('./ReceiptScreen').ReceiptScreen },
];
