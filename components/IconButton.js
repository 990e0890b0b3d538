import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout, radii, shadows, sizes, tones } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  raised: { color: colors.text, style: { backgroundColor: colors.card, ...shadows.card } },
  tinted: { color: tones.violet.text, style: { backgroundColor: tones.violet.fill } },
  onDark: { color: colors.onPrimary, style: { backgroundColor: colors.onPrimaryOverlay } },
  plain: { color: colors.textSecondary },
  primary: {
    color: colors.onPrimary,
    style: { width: sizes.input, height: sizes.input, borderRadius: radii.input, backgroundColor: colors.primary },
  },
};

export const IconButton = memo(function IconButton({ icon, label, onPress, variant = 'raised', isDisabled }) {
  const { color, style } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.button, style, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { ...layout.center, width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.round },
  disabled: { opacity: 0.4 },
});
