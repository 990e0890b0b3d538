const READ_PERMISSIONS = ['viewOrders', 'handOverOrders'];

export const ordersRoutes = [
  { name: 'Orders', permissions: READ_PERMISSIONS, getComponent: () => require('./OrdersScreen').OrdersScreen },
  { name: 'Order', permissions: READ_PERMISSIONS, getComponent: () => require('./OrderScreen').OrderScreen },
  {
    name: 'OrderEditor',
    permissions: ['manageOrders'],
    getComponent: () => require('./OrderEditorScreen').OrderEditorScreen,
  },
];
