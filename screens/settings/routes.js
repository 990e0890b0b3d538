export const settingsRoutes = [
  { name: 'More', getComponent: () => require('./MoreScreen').MoreScreen },
  { name: 'Settings', getComponent: () => require('./SettingsScreen').SettingsScreen },
];
