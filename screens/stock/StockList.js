import { useCallback } from 'react';

import { StockEmptyState } from './StockEmptyState';
import { StockRow } from './StockRow';
import { ErrorState } from '../../components/ErrorState';
import { List } from '../../components/List';
import { Skeleton } from '../../components/Skeleton';
import { useCatalogStatus, useRefreshCatalog } from '../../hooks/useCatalog';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useStockDownload } from '../../hooks/useStockLevels';

const getEntryKey = ({ product, storeId }) => `${product.id}/${storeId}`;

/** Lists `{ product, storeId? }` entries, with the states of the first download. Keep onSelect stable. */
export function StockList({ entries, emptyCause, header, onSelect }) {
  const { filteredStores } = useSelectedStore();
  const catalog = useCatalogStatus();
  const stock = useStockDownload(filteredStores);
  const refresh = useRefreshCatalog();
  const renderEntry = useCallback(
    ({ product, storeId }) => <StockRow product={product} storeId={storeId} onPress={onSelect} />,
    [onSelect],
  );

  if (catalog.error || stock.error) {
    return <ErrorState error={catalog.error ?? stock.error} onRetry={refresh} />;
  }
  if (catalog.isLoading || stock.isLoading) {
    return <Skeleton rowCount={6} />;
  }
  return (
    <List
      items={entries}
      getKey={getEntryKey}
      renderItem={renderEntry}
      header={header}
      emptyState={<StockEmptyState cause={emptyCause} />}
      onRefresh={refresh}
    />
  );
}
