import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useIsPinRequired } from '../hooks/useCashierSignIn';
import { useWorkspace } from '../hooks/useWorkspace';
import { PinConfirmation } from '../screens/auth/PinConfirmation';

// The server records these actions under the token's member, while a sale names its own cashier.
const TOKEN_ATTRIBUTED_PERMISSIONS = ['refund', 'handOverOrders'];

/**
 * Shows the PIN entry instead of route's screen while the phone holds a colleague's token:
 * at the register between two sales, and on the screens that refund or hand over.
 */
export function PinGate({ route, children }) {
  const isPinRequired = useIsPinRequired();
  const isFocused = useIsFocused();
  const isCartEmpty = useStore(useWorkspace().cart.store, (state) => state.openCart.lines.length === 0);
  const isGuarded =
    route.name === 'Checkout'
      ? isCartEmpty
      : route.permissions?.some((permission) => TOKEN_ATTRIBUTED_PERMISSIONS.includes(permission));

  return isPinRequired && isFocused && isGuarded ? <PinConfirmation /> : children;
}
