import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useWorkspace } from './useWorkspace';
import { isShiftOpen } from '../offline/shifts';

/** Returns this phone's latest shift in storeId, and keeps looking up its pending payments on the server. */
export function useLatestShift(storeId) {
  const { shifts } = useWorkspace();
  const shift = useStore(shifts.store, (state) => state.shiftsByStoreId[storeId]);
  useQuery({
    queryKey: ['sales', 'pendingPayments', storeId],
    queryFn: () => shifts.resolvePendingPayments(storeId).then(() => null),
    enabled: shift?.pendingPayments.length > 0,
    staleTime: 0,
  });
  return shift;
}

/**
 * Ties refunds and hand-over payments to this phone's open shift in storeId. Await addPendingPayment, send
 * `shiftId`, which is undefined without an open shift, and pass the sale or refund on once the server has it.
 */
export function useShiftPayments(storeId) {
  const { shifts } = useWorkspace();
  const shift = useLatestShift(storeId);
  return {
    shiftId: isShiftOpen(shift) ? shift.id : undefined,
    addPendingPayment: (payment) => shifts.addPendingPayment(storeId, payment),
    recordSale: (sale) => shifts.recordSale(storeId, sale),
    recordRefund: (refund) => shifts.recordRefund(storeId, refund),
  };
}
