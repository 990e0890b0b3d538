import { useQuery } from '@tanstack/react-query';

import { useClock } from './useClock';
import { useSelectedStore } from './useSelectedStore';
import { useWorkspace } from './useWorkspace';
import { toLocalDate } from '../utils/dates';

/** Returns today's figures for the selected stores. */
export function useDashboard({ enabled = true } = {}) {
  const { api } = useWorkspace();
  const { storeFilter: storeId, filteredStores } = useSelectedStore();
  const timeZones = [...new Set(filteredStores.map((store) => store.timeZone))];
  // In the key, so that yesterday's figures are never shown as today's, even offline.
  const localDates = useClock(() => timeZones.map((timeZone) => toLocalDate(Date.now(), timeZone)).join());
  return useQuery({
    queryKey: ['sales', 'dashboard', storeId, localDates],
    queryFn: () => api.getDashboard({ storeId }),
    enabled,
  });
}
