import { useRef, useState } from 'react';

import { useToast } from './useToast';

/**
 * Returns `[run, isRunning]` for an async action behind a button. A call during a run is
 * ignored, so a double tap acts once, and a failure is shown as a toast.
 */
export function useAction(action) {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
