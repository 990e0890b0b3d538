import { useTranslation } from 'react-i18next';

import { ReorderForm } from './ReorderForm';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useReorderList } from '../../hooks/useStockControl';

export function ReorderScreen() {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { store } = useSelectedStore();
  const reorderList = useReorderList(store.id);

  if (reorderList.data?.items.length > 0) {
    return <ReorderForm key={store.id} store={store} items={reorderList.data.items} onRefresh={reorderList.refetch} />;
  }
  return (
    <Screen title={t('destinations.Reorder')} onRefresh={reorderList.refetch}>
      {stores.length > 1 && (
        <ChipRow>
          <StorePicker />
        </ChipRow>
      )}
      <QueryContent query={reorderList} skeletonRowCount={6}>
        {() => (
          <EmptyState
            icon="checkmark-circle-outline"
            tone="green"
            title={t('stock.reorder.empty.title')}
            message={t('stock.reorder.empty.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
