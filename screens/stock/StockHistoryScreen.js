import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingProductScreen } from './MissingProductScreen';
import { MovementRow } from './MovementRow';
import { StockActions } from './StockActions';
import { StockLevelCard } from './StockLevelCard';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useProduct } from '../../hooks/useCatalog';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useStockMovements } from '../../hooks/useStockControl';

const getMovementKey = (movement) => String(movement.id);

export function StockHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can, stores } = useAccount();
  const { store: selectedStore } = useSelectedStore();
  const { productId, storeId } = route.params;
  const store = stores.find(({ id }) => id === storeId) ?? selectedStore;
  const product = useProduct(productId);
  const movements = useStockMovements(store.id, productId);

  if (!product) {
    return <MissingProductScreen title={t('stock.history.title')} />;
  }

  const emptyState = (
    <QueryContent query={movements}>
      {() => (
        <EmptyState
          icon="time-outline"
          title={t('stock.history.empty.title')}
          message={t('stock.history.empty.message')}
        />
      )}
    </QueryContent>
  );
  const nextPageState = movements.isFetchNextPageError ? (
    <ErrorState error={movements.error} onRetry={movements.fetchNextPage} />
  ) : (
    <Skeleton rowCount={1} />
  );
  const canManage = can('manageStock') && product.tracksStock;

  return (
    <Screen
      title={t('stock.history.title')}
      hasList
      footer={canManage && <StockActions productId={productId} storeId={store.id} />}
    >
      {stores.length > 1 && (
        <ChipRow>
          {stores.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === store.id}
              onPress={() => navigation.setParams({ storeId: id })}
              style={styles.chip}
            />
          ))}
        </ChipRow>
      )}
      <List
        key={store.id}
        items={movements.data ?? []}
        getKey={getMovementKey}
        renderItem={(movement) => <MovementRow movement={movement} unit={product.unit} timeZone={store.timeZone} />}
        header={<StockLevelCard product={product} store={store} />}
        footer={movements.isFetchingNextPage || movements.isFetchNextPageError ? nextPageState : undefined}
        emptyState={emptyState}
        onEndReached={movements.loadMore}
        onRefresh={movements.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 180 },
});
