import { useCallback, useState } from 'react';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { MAX_QUANTITY } from '../../utils/quantity';

/**
 * Holds the quantities to order for storeId, and keeps those of other stores. It asks before
 * the screen closes with a supplier's edits for which markUsed has not been called.
 */
export function useReorderQuantities(storeId) {
  const [quantitiesByKey, setQuantitiesByKey] = useState({});
  const [unusedGroupKeys, setUnusedGroupKeys] = useState([]);
  useDiscardGuard(unusedGroupKeys.length > 0);

  const setQty = useCallback(
    ({ productId, supplier }, qty) => {
      setQuantitiesByKey((current) => ({ ...current, [`${storeId}/${productId}`]: qty }));
      setUnusedGroupKeys((current) => [...new Set(current).add(`${storeId}/${supplier}`)]);
    },
    [storeId],
  );

  return {
    getQty: (item) => quantitiesByKey[`${storeId}/${item.productId}`] ?? Math.min(item.suggestedQty, MAX_QUANTITY),
    setQty,
    markUsed: (supplier) => setUnusedGroupKeys((current) => current.filter((key) => key !== `${storeId}/${supplier}`)),
  };
}
