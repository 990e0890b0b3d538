export const homeRoutes = [
  { name: 'Home', permissions: ['viewStock'], getComponent: () => require('./HomeScreen').HomeScreen },
];
