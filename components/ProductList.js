import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { List } from './List';
import { ProductRow } from './ProductRow';
import { Skeleton } from './Skeleton';
import { useCatalogStatus, useRefreshCatalog } from '../hooks/useCatalog';

/** Lists products with the states of the catalog's first download. Keep onSelect stable, so that rows stay memoized. */
export const ProductList = memo(function ProductList({ products, storeId, onSelect, emptyState, ...props }) {
  const { t } = useTranslation();
  const { isLoading, error } = useCatalogStatus();
  const refreshCatalog = useRefreshCatalog();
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
      items={products}
      renderItem={renderProduct}
      onRefresh={refreshCatalog}
      emptyState={emptyState || noResults}
      {...props}
    />
  );
});
