import { cashierSignInRoute } from '../auth/routes';

export const settingsRoutes = [
  { ...cashierSignInRoute, permissions: ['sell'] },
  { name: 'More', getComponent: () => require('./MoreScreen').MoreScreen },
  { name: 'Settings', getComponent: () => require('./SettingsScreen').SettingsScreen },
  { name: 'DeleteAccount', getComponent: () => require('./DeleteAccountScreen').DeleteAccountScreen },
];
