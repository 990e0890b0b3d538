import { useAccount } from '../../hooks/useAccount';

/** Returns the store of a receipt or count, or undefined when the user has just lost access to it. */
export function useDocumentStore({ storeId }) {
  return useAccount().stores.find(({ id }) => id === storeId);
}
