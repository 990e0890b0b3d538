import { useState } from 'react';

import { useClock } from './useClock';
import { useSelectedStore } from './useSelectedStore';
import { getPresetRange } from '../utils/dateRange';
import { getLatestDate } from '../utils/dates';

/**
 * Holds the inclusive `from` and `to` of a DateRangePicker, in the days of the selected stores.
 * A selection is `{ preset }` or `{ from, to }`; initialSelection may be a route's params.
 */
export function useDateRange(initialSelection) {
  const { filteredStores } = useSelectedStore();
  const [selection, select] = useState(() => {
    const { preset, from, to } = initialSelection ?? {};
    return preset || !from ? { preset: preset ?? 'last7Days' } : { from, to };
  });

  const today = useClock(() => getLatestDate(filteredStores));
  const { from, to } = selection.preset ? getPresetRange(selection.preset, today) : selection;
  return { from, to, today, preset: selection.preset, selection, select };
}
