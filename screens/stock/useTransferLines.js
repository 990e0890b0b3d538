import { useCallback, useState } from 'react';

import { addQuantities, MAX_QUANTITY } from '../../utils/quantity';

/**
 * Holds the `{ product, qty }` lines of a transfer, the last added first. A product that is not
 * sold in pieces becomes `productToMeasure` until its quantity is typed.
 */
export function useTransferLines(initialProduct) {
  const isCounted = initialProduct?.unit === 'pcs';
  const [lines, setLines] = useState(isCounted ? [{ product: initialProduct, qty: 1 }] : []);
  const [productToMeasure, setProductToMeasure] = useState(isCounted ? undefined : initialProduct);

  const addQuantity = useCallback((product, qty) => {
    setLines((current) => {
      const previousQty = current.find((line) => line.product.id === product.id)?.qty ?? 0;
      const otherLines = current.filter((line) => line.product.id !== product.id);
      return [{ product, qty: Math.min(addQuantities(previousQty, qty), MAX_QUANTITY) }, ...otherLines];
    });
  }, []);

  const addProduct = useCallback(
    (product) => (product.unit === 'pcs' ? addQuantity(product, 1) : setProductToMeasure(product)),
    [addQuantity],
  );

  /** A qty of 0 removes the line. */
  const setQuantity = useCallback((productId, qty) => {
    setLines((current) =>
      current.map((line) => (line.product.id === productId ? { ...line, qty } : line)).filter((line) => line.qty > 0),
    );
  }, []);

  return {
    lines,
    addProduct,
    setQuantity,
    productToMeasure,
    addMeasuredQuantity: (qty) => qty > 0 && addQuantity(productToMeasure, qty),
    cancelMeasuring: () => setProductToMeasure(undefined),
  };
}
