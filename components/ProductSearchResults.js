import { useMemo } from 'react';

import { ProductList } from './ProductList';
import { useProductSearch } from '../hooks/useCatalog';

/** Lists the products on sale that match query. */
export function ProductSearchResults({ query, ...props }) {
  const matches = useProductSearch(query);
  const products = useMemo(() => matches.filter((product) => product.active), [matches]);
  return <ProductList products={products} {...props} />;
}
