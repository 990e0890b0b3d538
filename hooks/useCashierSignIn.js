import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useCountdown } from './useCountdown';
import { useServices } from './useServices';

const REFUSAL_CODES = ['invalid_pin', 'unknown_pin', 'locked'];

/** Returns the store code of this phone's latest cashier sign-in: '' without one, and null while it loads. */
export function useRememberedStoreCode() {
  const { reportError, session } = useServices();
  const [storeCode, setStoreCode] = useState(null);

  useEffect(() => {
    session.knownCashiers
      .readRoster()
      .catch(reportError)
      .then((roster) => setStoreCode(roster?.storeCode ?? ''));
  }, [reportError, session]);

  return storeCode;
}

export function useIsPinRequired() {
  return useStore(useServices().session.store, (state) => state.isPinRequired);
}

/** `submitPin` resolves to the cashier's membership, or to null after a refusal, which the other values describe. */
export function useCashierSignIn(storeCode) {
  const { session } = useServices();
  const [refusal, setRefusal] = useState(null);
  const [lockedSeconds, startLockCountdown] = useCountdown();

  async function submitPin(pin) {
    try {
      return await session.signInCashier({ storeCode, pin });
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) {
        throw error;
      }
      const { attemptsLeft, retryAfterSeconds = 0 } = error.details;
      setRefusal(attemptsLeft > 0 ? { code: error.code, attemptsLeft } : null);
      startLockCountdown(retryAfterSeconds);
      return null;
    }
  }

  return { submitPin, refusal, lockedSeconds };
}
