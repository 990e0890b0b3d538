import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useSelectedStore } from './useSelectedStore';
import { useWorkspace } from './useWorkspace';
import { getPricingOptions } from '../offline/cart';
import { convertCart, hasDiscountRules, priceCart } from '../utils/cart';
import { MAX_AMOUNT } from '../utils/money';

/** Returns storedCart with the figures that account would charge for it now. */
function priceForAccount(storedCart, account) {
  const cart = convertCart(storedCart, account.organization.currencyExponent);
  return { ...cart, ...priceCart(cart, getPricingOptions(account)) };
}

/** Returns the open cart with its figures, and the operations on it. Each caller prices every line, so pass it down. */
export function useCart() {
  const { cart } = useWorkspace();
  const account = useAccount();
  const { store } = useSelectedStore();
  const openCart = useStore(cart.store, (state) => state.openCart);
  const isSaved = useStore(cart.store, (state) => state.isSaved);
  const pricedCart = useMemo(() => priceForAccount(openCart, account), [account, openCart]);

  return {
    ...pricedCart,
    isSaved,
    isTooLarge: Math.max(pricedCart.subtotal, pricedCart.total) > MAX_AMOUNT,
    hasIgnoredDiscounts: !account.can('discount') && hasDiscountRules(openCart),
    addLine: cart.addLine,
    setQuantity: cart.setQuantity,
    setCartDiscount: cart.setCartDiscount,
    setLineDiscount: cart.setLineDiscount,
    clear: cart.clear,
    park: cart.park,
    checkOut: (payment) => cart.checkOut({ storeId: store.id, payment }),
  };
}

/** Returns the summary of this phone's last sale, or null if that was in another store or currency. */
export function useLastSale() {
  const { cart } = useWorkspace();
  const { currencyExponent } = useAccount().organization;
  const { store } = useSelectedStore();
  const lastSale = useStore(cart.store, (state) => state.lastSale);
  return lastSale?.storeId === store.id && lastSale.currencyExponent === currencyExponent ? lastSale : null;
}

/** Returns the parked carts with their figures, oldest first, and the operations on them. */
export function useParkedCarts() {
  const { cart } = useWorkspace();
  const account = useAccount();
  const storedCarts = useStore(cart.store, (state) => state.parkedCarts);
  const parkedCarts = useMemo(
    () => storedCarts.map((storedCart) => priceForAccount(storedCart, account)),
    [account, storedCarts],
  );
  return { parkedCarts, resume: cart.resume, discard: cart.discardParked };
}
