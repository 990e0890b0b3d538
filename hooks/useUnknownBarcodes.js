import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from './useWorkspace';

export const UNKNOWN_BARCODES_KEY = ['sales', 'unknownBarcodes'];

/** Returns the barcodes that were sold and still have no product. */
export function useUnknownBarcodes() {
  const { api } = useWorkspace();
  return useQuery({ queryKey: UNKNOWN_BARCODES_KEY, queryFn: api.listUnknownBarcodes });
}
