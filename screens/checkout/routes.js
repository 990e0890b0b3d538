export const checkoutRoutes = [
  { name: 'Checkout', permissions: ['sell'], getComponent: () => require('./CheckoutScreen').CheckoutScreen },
  { name: 'SaleSummary', permissions: ['sell'], getComponent: () => require('./SaleSummaryScreen').SaleSummaryScreen },
];
