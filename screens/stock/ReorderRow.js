import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';

const MAX_URGENT_DAYS = 2;

function getUrgency({ quantity, daysLeft }) {
  if (quantity <= 0) {
    return { textKey: 'soldOut', tone: 'red' };
  }
  if (daysLeft === undefined) {
    return { textKey: 'noSales', tone: 'grey' };
  }
  return { textKey: daysLeft === 0 ? 'runsOutToday' : 'daysLeft', tone: daysLeft <= MAX_URGENT_DAYS ? 'red' : 'amber' };
}

/** A ReorderItem with the qty to order. onQuantityChange receives the item and the new quantity. */
export const ReorderRow = memo(function ReorderRow({ item, qty, onQuantityChange }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { name, unit, quantity, minStock, dailySales, daysLeft } = item;
  const { textKey, tone } = getUrgency(item);

  const details = [
    t('stock.available', { quantity: formatQuantity(quantity, unit) }),
    dailySales > 0
      ? t('stock.reorder.dailySales', { quantity: formatQuantity(Number(dailySales.toPrecision(2)), unit) })
      : t('stock.minimum', { quantity: formatQuantity(minStock, unit) }),
  ];

  return (
    <View style={styles.row}>
      <View>
        <Text variant="rowTitle" isSecondary={qty === 0} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" isSecondary>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={layout.spread}>
        <Pill label={t(`stock.reorder.${textKey}`, { count: daysLeft })} tone={tone} />
        <Stepper name={name} unit={unit} value={qty} onChange={(nextQty) => onQuantityChange(item, nextQty)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.tight, paddingVertical: spacing.gap },
});
