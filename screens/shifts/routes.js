export const shiftsRoutes = [
  { name: 'Shift', permissions: ['sell'], getComponent: () => require('./ShiftScreen').ShiftScreen },
  { name: 'Shifts', permissions: ['manageSales'], getComponent: () => require('./ShiftsScreen').ShiftsScreen },
  {
    name: 'ShiftReport',
    permissions: ['manageSales'],
    getComponent: () => require('./ShiftReportScreen').ShiftReportScreen,
  },
];
