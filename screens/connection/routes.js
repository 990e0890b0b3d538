export const connectionRoutes = [
  { name: 'ConnectStore', getComponent: () => require('./ConnectStoreScreen').ConnectStoreScreen },
];
