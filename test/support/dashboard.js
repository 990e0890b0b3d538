export function buildDashboard(overrides) {
  return {
    turnover: 0,
    saleCount: 0,
    lastWeekTurnover: 0,
    dailyTurnover: [{ date: '2026-03-02', turnover: 0 }],
    topProducts: [],
    ...overrides,
  };
}
