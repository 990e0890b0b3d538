import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SelectField } from '../../components/SelectField';
import { useAccount } from '../../hooks/useAccount';
import { layout, spacing } from '../../theme';

/** Picks `{ fromStoreId, toStoreId }`. Choosing the store of the other side swaps them, so they always differ. */
export function TransferStores({ value, onChange }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { fromStoreId, toStoreId } = value;
  const options = stores.map(({ id, name, city }) => ({ value: id, label: name, detail: city }));

  const swapStores = () => onChange({ fromStoreId: toStoreId, toStoreId: fromStoreId });
  const selectSource = (id) => (id === toStoreId ? swapStores() : onChange({ fromStoreId: id, toStoreId }));
  const selectTarget = (id) => (id === fromStoreId ? swapStores() : onChange({ fromStoreId, toStoreId: id }));

  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <SelectField label={t('stock.transfer.from')} options={options} value={fromStoreId} onChange={selectSource} />
        <SelectField label={t('stock.transfer.to')} options={options} value={toStoreId} onChange={selectTarget} />
      </View>
      <IconButton icon="swap-vertical" variant="tinted" label={t('stock.transfer.swap')} onPress={swapStores} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.gap },
  fields: { ...layout.fill, gap: spacing.inline },
});
