import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReorderForm } from './ReorderForm';
import { useReorderQuantities } from './useReorderQuantities';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useReorderList } from '../../hooks/useStockControl';
import { layout } from '../../theme';

export function ReorderScreen() {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { store } = useSelectedStore();
  const reorderList = useReorderList(store.id);
  const quantities = useReorderQuantities(store.id);

  const storePicker = stores.length > 1 && (
    <View style={layout.row}>
      <StorePicker />
    </View>
  );

  if (reorderList.data?.items.length > 0) {
    return (
      <ReorderForm
        key={store.id}
        store={store}
        items={reorderList.data.items}
        quantities={quantities}
        storePicker={storePicker}
        onRefresh={reorderList.refetch}
      />
    );
  }
  return (
    <Screen title={t('destinations.Reorder')} onRefresh={reorderList.refetch}>
      {storePicker}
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
