export const importRoutes = [
  { name: 'Import', permissions: ['manageProducts'], getComponent: () => require('./ImportScreen').ImportScreen },
];
