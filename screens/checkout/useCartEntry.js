import { useCallback, useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useCart } from '../../hooks/useCart';
import { useFindByBarcode } from '../../hooks/useCatalog';
import { getTaxRate } from '../../utils/pricing';

/**
 * Turns searches and scans into cart lines. `lastEntry` is the outcome of the latest one:
 * `{ lineId }`, `{ unknownBarcode }` or `{ inactiveProduct }`.
 */
export function useCartEntry() {
  const { organization } = useAccount();
  const { addLine } = useCart();
  const findByBarcode = useFindByBarcode();
  const [query, setQuery] = useState('');
  const [productToMeasure, setProductToMeasure] = useState(null);
  const [lastEntry, setLastEntry] = useState({});

  const addQuantity = useCallback(
    (product, qty) => {
      const { id: productId, name, unit, salePrice: price } = product;
      setLastEntry({
        lineId: addLine({ productId, name, unit, qty, price, taxRate: getTaxRate(product, organization) }),
      });
    },
    [addLine, organization],
  );

  const addProduct = useCallback(
    (product) => {
      setQuery('');
      if (product.unit === 'pcs') {
        addQuantity(product, 1);
      } else {
        setProductToMeasure(product);
      }
    },
    [addQuantity],
  );

  function addBarcode(barcode) {
    const product = findByBarcode(barcode);
    if (product?.active) {
      addProduct(product);
    } else {
      setLastEntry(product ? { inactiveProduct: product } : { unknownBarcode: barcode });
    }
  }

  return {
    query,
    setQuery,
    submitQuery: () => addBarcode(query.trim()),
    addProduct,
    addBarcode,
    lastEntry,
    clearLastEntry: () => setLastEntry({}),
    productToMeasure,
    addMeasuredQuantity: (qty) => qty > 0 && addQuantity(productToMeasure, qty),
    cancelMeasuring: () => setProductToMeasure(null),
  };
}
