export const productsRoutes = [
  { name: 'Products', permissions: ['viewProducts'], getComponent: () => require('./ProductsScreen').ProductsScreen },
  { name: 'Product', permissions: ['viewProducts'], getComponent: () => require('./ProductScreen').ProductScreen },
  {
    name: 'ProductEditor',
    permissions: ['manageProducts'],
    getComponent: () => require('./ProductEditorScreen').ProductEditorScreen,
  },
  {
    name: 'ProductSelection',
    permissions: ['manageProducts'],
    getComponent: () => require('./selection/ProductSelectionScreen').ProductSelectionScreen,
  },
  {
    name: 'Labels',
    permissions: ['manageProducts', 'receive'],
    getComponent: () => require('./labels/LabelsScreen').LabelsScreen,
  },
  {
    name: 'UnknownBarcodes',
    permissions: ['manageProducts'],
    getComponent: () => require('./UnknownBarcodesScreen').UnknownBarcodesScreen,
  },
];
