import { useCallback, useState } from 'react';

import { useFindByBarcode } from '../../hooks/useCatalog';
import { hasValidCheckDigit } from '../../utils/barcode';

/**
 * Turns scans and searches into addQty edits. A scanned piece adds 1; a measured or searched product asks
 * for its quantity first. `lastEntry` is the outcome of the latest one: `{ productId }`,
 * `{ barcode }` when no product has it, or `{ rejectedProduct }` when acceptsProduct refused it.
 */
export function useDraftEntry({ edit, keepsUnknownBarcodes = false, acceptsProduct = () => true }) {
  const findByBarcode = useFindByBarcode();
  const [query, setQuery] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [productToMeasure, setProductToMeasure] = useState(null);
  const [lastEntry, setLastEntry] = useState({});

  function addQuantity(product, qtyDelta) {
    edit({ type: 'addQty', productId: product.id, qtyDelta });
    setLastEntry({ productId: product.id });
    setQuery('');
  }

  function addBarcode(barcode) {
    const product = findByBarcode(barcode);
    if (!product) {
      setLastEntry({ barcode });
      if (keepsUnknownBarcodes) {
        edit({ type: 'addQty', barcode, qtyDelta: 1 });
      }
    } else if (!acceptsProduct(product)) {
      setLastEntry({ rejectedProduct: product });
    } else if (product.unit === 'pcs') {
      addQuantity(product, 1);
    } else {
      setProductToMeasure(product);
    }
  }

  return {
    query,
    setQuery,
    acceptsProduct,
    addBarcode,
    lastEntry,
    isScanning,
    productToMeasure,
    selectProduct: useCallback((product) => setProductToMeasure(product), []),
    addMeasuredQuantity: (qty) => addQuantity(productToMeasure, qty),
    cancelMeasuring: () => setProductToMeasure(null),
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
      if (product ? acceptsProduct(product) : keepsUnknownBarcodes && hasValidCheckDigit(text)) {
        setQuery('');
        addBarcode(text);
      }
    },
  };
}
