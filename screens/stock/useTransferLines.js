import { useCallback, useState } from 'react';

import { addQuantities, MAX_QUANTITY } from '../../utils/quantity';

/** Holds the `{ product, qty }` lines of a transfer, the last added first. firstProduct starts with one piece. */
export function useTransferLines(firstProduct) {
  const [lines, setLines] = useState(firstProduct ? [{ product: firstProduct, qty: 1 }] : []);

  function addQuantity(product, qty) {
    setLines((current) => {
      const previousQty = current.find((line) => line.product.id === product.id)?.qty ?? 0;
      const otherLines = current.filter((line) => line.product.id !== product.id);
      const line = { product, qty: Math.min(addQuantities(previousQty, qty), MAX_QUANTITY) };
      return line.qty > 0 ? [line, ...otherLines] : otherLines;
    });
  }

  /** A qty of 0 removes the line. */
  const setQuantity = useCallback((productId, qty) => {
    setLines((current) =>
      current.map((line) => (line.product.id === productId ? { ...line, qty } : line)).filter((line) => line.qty > 0),
    );
  }, []);

  return { lines, addQuantity, setQuantity };
}
