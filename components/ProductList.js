import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { List } from './List';
import { ProductRow } from './ProductRow';
import { Skeleton } from './Skeleton';
import { useCatalogStatus, useRefreshCatalog } from '../hooks/useCatalog';

// FlashList computes a layout for every item, also off screen, so a long list grows as the user scrolls.
const PAGE_SIZE = 500;

/** Lists products with the states of the catalog's first download. Keep onSelect stable, so that rows stay memoized. */
export function ProductList({ products, storeId, onSelect, emptyState, ...props }) {
  const { t } = useTranslation();
  const { isLoading, error } = useCatalogStatus();
  const refreshCatalog = useRefreshCatalog();
  const [listedCount, setListedCount] = useState(PAGE_SIZE);
  const listedProducts = useMemo(() => products.slice(0, listedCount), [listedCount, products]);
  const renderProduct = useCallback(
    (product) => <ProductRow product={product} storeId={storeId} onPress={onSelect} />,
    [onSelect, storeId],
  );

  if (error) {
    return <ErrorState error={error} onRetry={refreshCatalog} />;
  }
  if (isLoading) {
    return <Skeleton rowCount={6} />;
  }
  const noResults = (
    <EmptyState
      icon="search-outline"
      tone="grey"
      title={t('states.noResults.title')}
      message={t('states.noResults.message')}
    />
  );
  return (
    <List
      items={listedProducts}
      renderItem={renderProduct}
      onEndReached={() => listedCount < products.length && setListedCount(listedCount + PAGE_SIZE)}
      onRefresh={refreshCatalog}
      emptyState={emptyState || noResults}
      {...props}
    />
  );
}
