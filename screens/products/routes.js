export const productsRoutes = [
  { name: 'Products', permissions: ['viewProducts'], getComponent: () => require('./ProductsScreen').ProductsScreen },
  { name: 'Product', permissions: ['viewProducts'], getComponent: () => require('./ProductScreen').ProductScreen },
  {
    name: 'ProductEditor',
    permissions: ['manageProducts'],
    getComponent: () => require('./ProductEditorScreen').ProductEditorScreen,
  },
];
