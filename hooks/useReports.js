import { useQuery } from '@tanstack/react-query';

import { useDashboard } from './useDashboard';
import { useSelectedStore } from './useSelectedStore';
import { useIsOnline } from './useServices';
import { useWorkspace } from './useWorkspace';
import { getPreviousRange } from '../utils/dateRange';

export function useAnalytics({ from, to }, { enabled = true } = {}) {
  const { api } = useWorkspace();
  const params = { from, to, storeId: useSelectedStore().storeFilter };
  return useQuery({ queryKey: ['sales', 'analytics', params], queryFn: () => api.getAnalytics(params), enabled });
}

/**
 * Returns `{ basis, current, previous, previousRange? }` for the change in turnover, or undefined while it loads.
 * Today is unfinished, so it is compared up to the same time of day or left out: a whole day would show a false drop.
 */
export function useTurnoverComparison(analytics, range) {
  const { turnover, previousTurnover, dailyTurnover } = analytics;
  const previousRange = getPreviousRange(range);
  const isToday = range.from === range.today;
  const endsToday = range.to === range.today;
  const dashboard = useDashboard({ enabled: isToday }).data;
  const lastPreviousDay = useAnalytics(
    { from: previousRange.to, to: previousRange.to },
    { enabled: endsToday && !isToday },
  ).data;

  if (isToday) {
    return dashboard && { basis: 'sameTime', current: dashboard.turnover, previous: dashboard.lastWeekTurnover };
  }
  if (!endsToday) {
    return { basis: 'period', current: turnover, previous: previousTurnover, previousRange };
  }
  return (
    lastPreviousDay && {
      basis: 'finishedDays',
      current: turnover - dailyTurnover.at(-1).turnover,
      previous: previousTurnover - lastPreviousDay.turnover,
    }
  );
}

export function useProductReport(productId, { from, to }) {
  const { api } = useWorkspace();
  const params = { from, to, storeId: useSelectedStore().storeFilter };
  return useQuery({
    queryKey: ['sales', 'productReport', productId, params],
    queryFn: () => api.getProductReport(productId, params),
  });
}

/** Tells whether the source of reports is unreachable. The sample store never is. */
export function useNeedsConnection() {
  const isOnline = useIsOnline();
  const { isSample } = useWorkspace();
  return !isOnline && !isSample;
}
