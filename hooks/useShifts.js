import { useQuery } from '@tanstack/react-query';

import { useAccount } from './useAccount';
import { usePagedQuery } from './usePagedQuery';
import { useLatestShift } from './useShiftPayments';
import { useWorkspace } from './useWorkspace';
import { buildShiftReport, convertShift } from '../utils/shift';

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
  });
}

/**
 * Returns the report of this phone's latest shift in storeId, which includes queued sales and is
 * undefined before the first shift, and the operations on it. All of it works offline.
 */
export function usePhoneShift(storeId) {
  const { shifts } = useWorkspace();
  const { membership, organization } = useAccount();
  const shift = useLatestShift(storeId);

  return {
    report: shift && buildShiftReport(convertShift(shift, organization.currencyExponent)),
    openShift: (openingCash) => shifts.openShift(storeId, { openingCash, membership }),
    addCashMovement: (movement) => shifts.addCashMovement(storeId, { ...movement, membershipId: membership.id }),
    closeShift: (countedCash) => shifts.closeShift(storeId, { countedCash, membershipId: membership.id }),
  };
}
