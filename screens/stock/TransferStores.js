import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { StoreField } from '../../components/StoreField';
import { layout, spacing } from '../../theme';

/** Picks `{ fromStoreId, toStoreId }`. Choosing the store of the other side swaps them, so they always differ. */
export function TransferStores({ value, onChange }) {
  const { t } = useTranslation();
  const { fromStoreId, toStoreId } = value;

  const swapStores = () => onChange({ fromStoreId: toStoreId, toStoreId: fromStoreId });
  const selectSource = (id) => (id === toStoreId ? swapStores() : onChange({ fromStoreId: id, toStoreId }));
  const selectTarget = (id) => (id === fromStoreId ? swapStores() : onChange({ fromStoreId, toStoreId: id }));

  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <StoreField label={t('stock.transfer.from')} value={fromStoreId} onChange={selectSource} />
        <StoreField label={t('stock.transfer.to')} value={toStoreId} onChange={selectTarget} />
      </View>
      <IconButton icon="swap-vertical" variant="tinted" label={t('stock.transfer.swap')} onPress={swapStores} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.gap },
  fields: { ...layout.fill, gap: spacing.inline },
});
