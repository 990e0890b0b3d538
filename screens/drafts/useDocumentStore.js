import { useAccount } from '../../hooks/useAccount';

export function useStoreName(storeId) {
  return useAccount().stores.find(({ id }) => id === storeId)?.name;
}
