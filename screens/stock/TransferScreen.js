import { useTranslation } from 'react-i18next';

import { TransferForm } from './TransferForm';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpen } from '../../hooks/useCanOpen';
import { useProduct } from '../../hooks/useCatalog';
import { useSelectedStore } from '../../hooks/useSelectedStore';

/** The optional params are the source `storeId`, and the `productId` of a first line. */
export function TransferScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { store } = useSelectedStore();
  const canOpen = useCanOpen();
  const { productId, storeId = store.id } = route.params ?? {};
  const product = useProduct(productId);

  if (stores.length > 1) {
    return <TransferForm initialStoreId={storeId} initialProduct={product} onSaved={navigation.goBack} />;
  }
  const canAddStore = canOpen('Stores');
  return (
    <Screen title={t('destinations.Transfer')}>
      <EmptyState
        icon="swap-horizontal-outline"
        title={t('stock.transfer.oneStore.title')}
        message={t(canAddStore ? 'stock.transfer.oneStore.message' : 'stock.transfer.oneStore.staffMessage')}
      >
        {canAddStore && (
          <Button label={t('stock.transfer.oneStore.action')} isCompact onPress={() => navigation.navigate('Stores')} />
        )}
      </EmptyState>
    </Screen>
  );
}
