import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from './Pill';
import { useFormat } from '../hooks/useFormat';
import { useStockQuantity } from '../hooks/useStockLevels';
import { getStockStatus } from '../utils/stock';

const TONES_BY_STATUS = { normal: 'grey', low: 'amber', negative: 'red' };

/** Shows a product's live quantity in a store. It is absent when the user may not see stock or the product has none. */
export function StockPill({ product, storeId }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const quantity = useStockQuantity(storeId, product.id);

  if (quantity === null || !product.tracksStock) {
    return null;
  }
  const status = getStockStatus(product, quantity);
  const label = t(`common.stockStatus.${status}`, { quantity: formatQuantity(quantity, product.unit) });
  return (
    <View style={styles.frame}>
      <Pill label={label} tone={TONES_BY_STATUS[status]} numberOfLines={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A large quantity wraps, so that it leaves room for the row's title.
  frame: { flexDirection: 'row', maxWidth: '42%' },
});
