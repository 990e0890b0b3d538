import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing, tones } from '../../theme';

/** A labelled amount in the payment sheet: outlined for the one being typed, or filled with `tone` for a result. */
export function AmountBox({ label, amount, tone }) {
  const { formatMoney } = useFormat();
  const { fill, text } = tones[tone] ?? {};
  return (
    <View accessible aria-live={tone && 'polite'} style={[styles.box, tone ? { backgroundColor: fill } : styles.typed]}>
      <Text variant="caption" color={text} isSecondary>
        {label}
      </Text>
      <Text variant="heading" color={text} fitsOneLine>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.inline,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  typed: { borderColor: colors.primary },
});
