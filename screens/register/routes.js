export const registerRoutes = [
  {
    name: 'RegisterSettings',
    permissions: ['manageOrganization'],
    getComponent: () => require('./RegisterSettingsScreen').RegisterSettingsScreen,
  },
];
