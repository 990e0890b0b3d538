import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useSelectedStore } from './useSelectedStore';
import { useWorkspace } from './useWorkspace';
import { getLinesTotal } from '../utils/sale';

/** Returns the open cart with its total, and the operations on it. */
export function useCart() {
  const { cart } = useWorkspace();
  const { membership, organization } = useAccount();
  const { store } = useSelectedStore();
  const { lines, isSaved } = useStore(cart.store);
  const { taxIncluded } = organization;

  return {
    lines,
    isSaved,
    total: getLinesTotal(lines, taxIncluded),
    addLine: cart.addLine,
    setQuantity: cart.setQuantity,
    clear: cart.clear,
    checkOut: (payment) =>
      cart.checkOut({ storeId: store.id, taxIncluded, payment, cashierMembershipId: membership.id }),
  };
}
