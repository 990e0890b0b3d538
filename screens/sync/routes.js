export const syncRoutes = [
  // Every member has one of these permissions, and the sample store has none.
  { name: 'Sync', permissions: ['sell', 'receive'], getComponent: () => require('./SyncScreen').SyncScreen },
];
