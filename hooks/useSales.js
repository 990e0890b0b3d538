import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { usePagedQuery } from './usePagedQuery';
import { useShiftPayments } from './useShiftPayments';
import { useWorkspace } from './useWorkspace';

/** Lists the sales that match `{ from, to, storeId?, isMarked?, cashierMembershipId? }`, newest first. */
export function useSaleHistory(filters) {
  const { api } = useWorkspace();
  return usePagedQuery({
    queryKey: ['sales', 'history', filters],
    fetchPage: (cursor) => api.listSales({ ...filters, cursor }),
  });
}

/** Lists the sales whose number starts with number, in any of the user's stores, or the latest of storeId without one. */
export function useSaleLookup({ number, storeId }) {
  const { api } = useWorkspace();
  const params = number ? { number } : { storeId };
  return useQuery({
    queryKey: ['sales', 'lookup', params],
    queryFn: () => api.findSales(params),
    select: (page) => page.items,
  });
}

/** Loads `{ sale, cashierName, refunds }`. */
export function useSaleDetail(saleId) {
  const { api } = useWorkspace();
  return useQuery({ queryKey: ['sales', 'detail', saleId], queryFn: () => api.getSale(saleId) });
}

/** Makes one refund of the sale in a loaded SaleDetail. `storedRefund` is set once the server is known to have it. */
export function useRefund({ sale, refunds }) {
  const { api, queryClient } = useWorkspace();
  const { shiftId, addPendingPayment, recordRefund } = useShiftPayments(sale.storeId);
  // Made once, so that a retry after a lost response does not refund twice.
  const [refundId] = useState(randomUUID);
  const [createdRefund, setCreatedRefund] = useState();
  // When the response is lost, only the refetched sale shows that the refund was stored.
  const storedRefund = createdRefund ?? refunds.find(({ id }) => id === refundId);

  async function submitRefund({ lines, method, returnsToStock }) {
    await addPendingPayment({ id: refundId, saleId: sale.id });
    try {
      const refund = await api.createRefund(sale.id, { id: refundId, lines, method, returnsToStock, shiftId });
      await recordRefund(refund);
      setCreatedRefund(refund);
    } finally {
      // Also after a refusal, which usually means that a colleague has refunded the same line.
      queryClient.invalidateQueries({ queryKey: ['sales'] });
    }
  }

  return { storedRefund, submitRefund };
}
