export const analyticsRoutes = [
  {
    name: 'Analytics',
    permissions: ['viewAnalytics'],
    getComponent: () => require('./AnalyticsScreen').AnalyticsScreen,
  },
  {
    name: 'ProductReport',
    permissions: ['viewAnalytics'],
    getComponent: () => require('./ProductReportScreen').ProductReportScreen,
  },
];
