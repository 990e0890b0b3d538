import { useState } from 'react';

import { ProductList } from './ProductList';
import { useProductSearch } from '../hooks/useCatalog';

// A short query matches most of the catalog, so the search stops here until the user scrolls that far.
const FIRST_RESULT_COUNT = 100;

const isActive = (product) => product.active;

/** Lists the products that match query and pass filter, by default those on sale. Keep filter stable. */
export function ProductSearchResults({ query, filter = isActive, ...props }) {
  const [limit, setLimit] = useState(FIRST_RESULT_COUNT);
  const products = useProductSearch(query, { filter, limit });
  const raiseLimit = () => products.length === limit && setLimit(2 * limit);
  return <ProductList products={products} onEndReached={raiseLimit} {...props} />;
}
