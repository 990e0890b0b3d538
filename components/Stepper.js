import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { colors, layout, radii, sizes } from '../theme';
import { Icon } from './Icon';
import { QuantitySheet } from './QuantitySheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { addQuantities, MAX_QUANTITY } from '../utils/quantity';

/** Changes the quantity of the product `name` by one, or by typing after a tap on the number. */
export function Stepper({ name, unit, value, max = MAX_QUANTITY, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [isTyping, setIsTyping] = useState(false);

  function renderStep(icon, label, nextValue) {
    const isDisabled = nextValue === value;
    return (
      <Touchable
        label={label}
        isDisabled={isDisabled}
        onPress={() => onChange(nextValue)}
        hitSlop={4}
        style={styles.step}
      >
        <Icon name={icon} size={18} color={isDisabled ? colors.inputBorder : colors.primaryDark} />
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStep('remove', t('common.decrease', { name }), Math.max(addQuantities(value, -1), 0))}
      <Touchable
        label={t('common.quantityOf', { name, quantity: formatNumber(value) })}
        onPress={() => setIsTyping(true)}
        style={styles.value}
      >
        <Text variant="rowTitle">{formatNumber(value)}</Text>
      </Touchable>
      {renderStep('add', t('common.increase', { name }), Math.min(addQuantities(value, 1), max))}
      {isTyping && (
        <QuantitySheet
          title={name}
          unit={unit}
          initialValue={value}
          max={max}
          onSubmit={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radii.round, backgroundColor: colors.primaryTint },
  // With its hitSlop, a step is as wide as sizes.touchTarget.
  step: { ...layout.center, width: 36, height: sizes.touchTarget },
  value: { ...layout.center, minWidth: 32, height: sizes.touchTarget },
});
