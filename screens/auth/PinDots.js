import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { MIN_PIN_LENGTH } from '../../utils/pin';

export function PinDots({ digitCount }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('auth.cashier.digitCount', { count: digitCount })} style={styles.dots}>
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filled]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.screen },
  dot: { width: 18, height: 18, borderRadius: radii.round, borderWidth: 2, borderColor: colors.textSecondary },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
});
