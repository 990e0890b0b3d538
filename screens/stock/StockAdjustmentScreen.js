import { useTranslation } from 'react-i18next';

import { AdjustmentForm } from './AdjustmentForm';
import { MissingProductScreen } from './MissingProductScreen';
import { useProduct } from '../../hooks/useCatalog';
import { useSelectedStore } from '../../hooks/useSelectedStore';

export function StockAdjustmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { store } = useSelectedStore();
  const { productId, storeId = store.id } = route.params;
  const product = useProduct(productId);

  return product ? (
    <AdjustmentForm product={product} initialStoreId={storeId} onSaved={navigation.goBack} />
  ) : (
    <MissingProductScreen title={t('stock.adjustment.title')} />
  );
}
