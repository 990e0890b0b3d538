import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { layout, spacing } from '../theme';
import { Stepper } from './Stepper';
import { Text } from './Text';
import { multiplyPrice } from '../utils/pricing';

/** An editable `{ id, name, unit, qty, price }` line. onQuantityChange receives its id and the new quantity. */
export const LineRow = memo(function LineRow({ line, onQuantityChange }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormat();
  const { id, name, unit, qty, price } = line;

  return (
    <View style={styles.row}>
      <View style={styles.product}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" isSecondary>
          {unit === 'pcs' ? t('format.each', { price: formatMoney(price) }) : formatUnitPrice(price, unit)}
        </Text>
      </View>
      <View style={styles.figures}>
        <Stepper name={name} unit={unit} value={qty} onChange={(nextQty) => onQuantityChange(id, nextQty)} />
        <Text variant="rowTitle" align="right" style={styles.total}>
          {formatMoney(multiplyPrice(qty, price))}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Large amounts and narrow screens push the figures onto a second line.
  row: { ...layout.row, flexWrap: 'wrap', paddingVertical: spacing.gap },
  product: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  figures: { ...layout.row, marginLeft: 'auto' },
  total: { minWidth: 56, flexShrink: 0 },
});
