export const exportRoutes = [
  { name: 'Export', permissions: ['export'], getComponent: () => require('./ExportScreen').ExportScreen },
];
