const TEAM = ['manageTeam'];
const ORGANIZATION = ['manageOrganization'];

export const teamRoutes = [
  { name: 'Team', permissions: TEAM, getComponent: () => require('./TeamScreen').TeamScreen },
  { name: 'MemberEditor', permissions: TEAM, getComponent: () => require('./MemberEditorScreen').MemberEditorScreen },
  { name: 'Devices', permissions: TEAM, getComponent: () => require('./DevicesScreen').DevicesScreen },
  { name: 'Stores', permissions: ORGANIZATION, getComponent: () => require('./stores/StoresScreen').StoresScreen },
  {
    name: 'StoreEditor',
    permissions: ORGANIZATION,
    getComponent: () => require('./stores/StoreEditorScreen').StoreEditorScreen,
  },
];
