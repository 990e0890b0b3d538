import { createStore } from 'zustand';

export const confirmationStore = createStore(() => ({ request: null }));

/**
 * Shows a confirmation sheet, and resolves to whether the user confirmed.
 * @param {{ icon: string, title: string, message?: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} options
 */
export function requestConfirmation(options) {
  confirmationStore.getState().request?.resolve(false);
  return new Promise((resolve) => confirmationStore.setState({ request: { ...options, resolve } }));
}
