import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/shallow';

import { ProductList } from './ProductList';
import { useProductSearch } from '../hooks/useCatalog';

// A short query matches most of the catalog, so the search stops here until the user scrolls that far.
const FIRST_RESULT_COUNT = 100;

const isActive = (product) => product.active;

/** Lists the products that match query and pass filter, by default those on sale. Keep filter stable. */
export function ProductSearchResults({ query, filter = isActive, ...props }) {
  const [limit, setLimit] = useState(FIRST_RESULT_COUNT);
  const matches = useProductSearch(query, { filter, limit });
  // Completing a word often leaves the matches as they are, and then the list need not render.
  const selectProducts = useShallow(() => matches);
  const products = selectProducts();
  const raiseLimit = useCallback(() => products.length === limit && setLimit(2 * limit), [limit, products.length]);
  return <ProductList products={products} onEndReached={raiseLimit} {...props} />;
}
