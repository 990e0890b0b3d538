import { useState } from 'react';

import { useFindByBarcode } from '../../hooks/useCatalog';
import { hasValidCheckDigit } from '../../utils/barcode';

/**
 * Turns scans and searches into calls of onAdd(product, qty). A scanned piece adds 1; a measured or selected
 * product is `productToMeasure` until its quantity is typed. `lastEntry` is the outcome of the latest one:
 * `{ productId }`, `{ barcode }` when no product has it, or `{ rejectedProduct }` when acceptsProduct refused it.
 */
export function useLineEntry({ onAdd, onUnknownBarcode, acceptsProduct = () => true, initialProductToMeasure }) {
  const findByBarcode = useFindByBarcode();
  const [query, setQuery] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [productToMeasure, setProductToMeasure] = useState(initialProductToMeasure);
  const [lastEntry, setLastEntry] = useState({});

  function addQuantity(product, qty) {
    onAdd(product, qty);
    setLastEntry({ productId: product.id });
    setQuery('');
  }

  function addProduct(product) {
    if (product.unit === 'pcs') {
      addQuantity(product, 1);
    } else {
      setProductToMeasure(product);
    }
  }

  function addBarcode(barcode) {
    const product = findByBarcode(barcode);
    if (!product) {
      setLastEntry({ barcode });
      onUnknownBarcode?.(barcode);
    } else if (!acceptsProduct(product)) {
      setLastEntry({ rejectedProduct: product });
    } else {
      addProduct(product);
    }
  }

  return {
    query,
    setQuery,
    acceptsProduct,
    addBarcode,
    addProduct,
    lastEntry,
    isScanning,
    productToMeasure,
    selectProduct: setProductToMeasure,
    addMeasuredQuantity: (qty) => addQuantity(productToMeasure, qty),
    cancelMeasuring: () => setProductToMeasure(undefined),
    clearLastEntry: () => setLastEntry({}),
    stopScanning: () => setIsScanning(false),

    startScanning() {
      setLastEntry({});
      setIsScanning(true);
    },

    /** A hardware scanner types a barcode into the search box and presses Enter. Other text stays a search. */
    submitQuery() {
      const text = query.trim();
      const product = findByBarcode(text);
      if (product ? acceptsProduct(product) : onUnknownBarcode && hasValidCheckDigit(text)) {
        setQuery('');
        addBarcode(text);
      }
    },
  };
}
