import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useWorkspace } from './useWorkspace';
import { buildShiftReport, mergeStoredShift } from '../utils/shift';

/** Returns a page-by-page list of the shift reports on the server. */
export function useShiftReports(storeId) {
  const { api } = useWorkspace();
  return usePagedQuery({
    queryKey: ['sales', 'shifts', storeId],
    fetchPage: (cursor) => api.listShifts({ storeId, cursor }),
  });
}

export function useShiftReport(shiftId) {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: ['sales', 'shift', shiftId],
    queryFn: () => api.getShift(shiftId),
    enabled: Boolean(shiftId),
  });
}

/**
 * Returns the report of this phone's latest shift in storeId, which includes queued sales and is
 * undefined before the first shift, and the operations on it. All of it works offline.
 */
export function usePhoneShift(storeId) {
  const { shifts } = useWorkspace();
  const { membership } = useAccount();
  const shift = useStore(shifts.store, (state) => state.shiftsByStoreId[storeId]);
  const storedShift = useShiftReport(shift?.id).data;

  return {
    report: shift && buildShiftReport(storedShift ? mergeStoredShift(shift, storedShift) : shift),
    openShift: (openingCash) => shifts.openShift(storeId, { openingCash, membership }),
    addCashMovement: (movement) => shifts.addCashMovement(storeId, { ...movement, membershipId: membership.id }),
    closeShift: (countedCash) => shifts.closeShift(storeId, { countedCash, membershipId: membership.id }),
  };
}
