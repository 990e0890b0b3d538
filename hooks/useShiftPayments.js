import { useStore } from 'zustand';

import { useWorkspace } from './useWorkspace';
import { isShiftOpen } from '../offline/shifts';

/**
 * Ties refunds and hand-over payments to this phone's open shift in storeId. Send `shiftId`, which is
 * undefined without an open shift, and pass the sale or refund on once the server has confirmed it.
 */
export function useShiftPayments(storeId) {
  const { shifts } = useWorkspace();
  const shift = useStore(shifts.store, (state) => state.shiftsByStoreId[storeId]);
  return {
    shiftId: isShiftOpen(shift) ? shift.id : undefined,
    recordSale: (sale) => shifts.recordSale(storeId, sale),
    recordRefund: (refund) => shifts.recordRefund(storeId, refund),
  };
}
