import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { layout, sizes, spacing, tones } from '../theme';
import { Stepper } from './Stepper';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { multiplyPrice } from '../utils/pricing';

const NARROW_SCREEN_WIDTH = 360;

/**
 * An editable `{ id, name, unit, qty, price }` line, less an optional `discount` in minor units. onQuantityChange
 * receives its id and the new quantity. With onDiscountPress, a tap on the name passes the id to it.
 */
export const LineRow = memo(function LineRow({ line, discount = 0, onQuantityChange, onDiscountPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormat();
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const { id, name, unit, qty, price } = line;
  const ProductContainer = onDiscountPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <ProductContainer
        {...(onDiscountPress && {
          accessibilityHint: t('checkout.discount.lineAction'),
          onPress: () => onDiscountPress(id),
        })}
        style={styles.product}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" isSecondary>
          {unit === 'pcs' ? t('format.each', { price: formatMoney(price) }) : formatUnitPrice(price, unit)}
        </Text>
        {discount > 0 && (
          <Text variant="label" color={tones.green.text}>
            {t('checkout.receipt.lineDiscount', { amount: formatMoney(discount) })}
          </Text>
        )}
      </ProductContainer>
      <View style={isNarrowScreen ? styles.stackedFigures : styles.figures}>
        <Stepper name={name} unit={unit} value={qty} onChange={(nextQty) => onQuantityChange(id, nextQty)} />
        <Text variant="rowTitle" align="right" style={styles.total}>
          {formatMoney(multiplyPrice(qty, price) - discount)}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Large amounts push the figures onto a second line.
  row: { ...layout.row, flexWrap: 'wrap', paddingVertical: spacing.gap },
  product: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minHeight: sizes.touchTarget, justifyContent: 'center' },
  figures: { ...layout.row, marginLeft: 'auto' },
  stackedFigures: { flexDirection: 'column-reverse', alignItems: 'flex-end', marginLeft: 'auto' },
  total: { minWidth: 56, flexShrink: 0 },
});
