import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { useAccount } from './useAccount';
import { useProducts } from './useCatalog';
import { usePagedQuery } from './usePagedQuery';
import { useShiftPayments } from './useShiftPayments';
import { useWorkspace } from './useWorkspace';
import { getTaxRate } from '../utils/pricing';
import { buildSale, getLinesTotal } from '../utils/sale';

const getOrderKey = (orderId) => ['orders', 'detail', orderId];

/** Returns the order counts of each store. The query stays idle for a cashier, who may not read them. */
export function useOrderSummary() {
  const { api } = useWorkspace();
  const { can } = useAccount();
  return useQuery({ queryKey: ['orders', 'summary'], queryFn: api.getOrderSummary, enabled: can('viewOrders') });
}

/** Lists the orders that match `{ storeId?, status?, search? }`, newest first. */
export function useOrderList(filters) {
  const { api } = useWorkspace();
  return usePagedQuery({
    queryKey: ['orders', 'list', filters],
    fetchPage: (cursor) => api.listOrders({ ...filters, cursor }),
  });
}

export function useOrder(orderId) {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => api.getOrder(orderId),
    // A handed-over order is final, and a cashier may no longer read it.
    enabled: (query) => query.state.data?.status !== 'handed_over',
  });
}

/** Returns the total that saving lines would give an order: the server prices every line at today's tax settings. */
export function useOrderTotal(lines) {
  const { organization } = useAccount();
  const products = useProducts(useMemo(() => lines.map(({ productId }) => productId), [lines]));
  return useMemo(() => {
    const taxRatesById = new Map(products.map((product) => [product.id, getTaxRate(product, organization)]));
    const taxedLines = lines.map((line) => ({ ...line, taxRate: taxRatesById.get(line.productId) ?? line.taxRate }));
    return getLinesTotal(taxedLines, organization.taxIncluded);
  }, [lines, organization, products]);
}

/** Returns the order writes. Each resolves to the stored order. */
export function useOrderActions() {
  const { api, queryClient } = useWorkspace();

  async function cacheOrder(request) {
    try {
      const order = await request;
      queryClient.setQueryData(getOrderKey(order.id), order);
      return order;
    } finally {
      // Also after a refusal, which usually means that a colleague has changed the order.
      queryClient.invalidateQueries({ queryKey: ['orders'] });
    }
  }

  async function createOrUpdateOrder({ id, storeId, ...content }) {
    try {
      return await api.createOrder({ id, storeId, ...content });
    } catch (error) {
      // An earlier attempt was stored but its response was lost, and the form has changed since.
      if (error.code === 'id_conflict') {
        return api.updateOrder(id, content);
      }
      throw error;
    }
  }

  return {
    createOrder: (input) => cacheOrder(createOrUpdateOrder(input)),
    updateOrder: (orderId, content) => cacheOrder(api.updateOrder(orderId, content)),
    changeStatus: (orderId, status, sale) => cacheOrder(api.changeOrderStatus(orderId, { status, sale })),
  };
}

/** Returns the function that hands order over, with the payment fields of a sale, or without when paid elsewhere. */
export function useHandOver(order) {
  const { api, queryClient } = useWorkspace();
  const { membership } = useAccount();
  const { changeStatus } = useOrderActions();
  const { shiftId, addPendingPayment, recordSale } = useShiftPayments(order?.storeId);
  // Made once, so that the server recognizes a retry after a lost response.
  const [saleId] = useState(randomUUID);

  async function handOverPaid(payment) {
    const { storeId, lines, taxIncluded } = order;
    const sale = buildSale({ id: saleId, storeId, lines, taxIncluded, payment, cashierMembershipId: membership.id });
    await addPendingPayment({ id: saleId, saleId });
    const storedOrder = await changeStatus(order.id, 'handed_over', { ...sale, shiftId });
    if (shiftId && storedOrder.saleId === saleId) {
      // The stored sale is preferred: the server keeps the first payment when a retry names another method.
      const detail = await api.getSale(saleId).catch(() => ({ sale }));
      await recordSale(detail.sale);
    }
  }

  return async function handOver(payment) {
    try {
      await (payment ? handOverPaid(payment) : changeStatus(order.id, 'handed_over'));
    } finally {
      queryClient.invalidateQueries({ queryKey: ['sales'] });
    }
  };
}
