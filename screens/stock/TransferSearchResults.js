import { useMemo } from 'react';

import { ProductList } from '../../components/ProductList';
import { useProductSearch } from '../../hooks/useCatalog';

/** Lists the products that match query and track stock. Inactive ones are included, because their stock can move. */
export function TransferSearchResults({ query, ...props }) {
  const matches = useProductSearch(query);
  const products = useMemo(() => matches.filter((product) => product.tracksStock), [matches]);
  return <ProductList products={products} {...props} />;
}
