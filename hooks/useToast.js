import { useMemo } from 'react';
import { createStore } from 'zustand';

import { useErrorMessage } from './useErrorMessage';
import { useServices } from './useServices';

export const toastStore = createStore(() => ({ toast: null }));

/** Returns functions that confirm a result with a toast and a haptic. */
export function useToast() {
  const { device, reportError } = useServices();
  const getErrorMessage = useErrorMessage();

  return useMemo(() => {
    function showSuccess(message) {
      device.haptics.signalSuccess();
      toastStore.setState({ toast: { message, isError: false } });
    }
    function showFailure(message) {
      device.haptics.signalError();
      toastStore.setState({ toast: { message, isError: true } });
    }
    function showError(error) {
      reportError(error);
      showFailure(getErrorMessage(error));
    }
    return { showSuccess, showFailure, showError };
  }, [device, getErrorMessage, reportError]);
}
