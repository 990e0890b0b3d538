import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.primary, text: colors.onPrimary, shadow: shadows.button },
  secondary: { fill: colors.card, text: colors.primaryDark, border: colors.primary },
  neutral: { fill: colors.card, text: colors.text, border: colors.inputBorder },
  danger: { fill: colors.danger, text: colors.onPrimary },
  link: { text: colors.primaryDark },
  dangerLink: { text: colors.danger },
};

function getAppearance(variant, isDisabled) {
  const appearance = VARIANTS[variant];
  return isDisabled ? { fill: appearance.fill && colors.disabled, text: tones.grey.text } : appearance;
}

export function Button({ label, onPress, icon, variant = 'primary', isCompact, isDisabled, isBusy, style }) {
  const { fill, text, border = colors.transparent, shadow } = getAppearance(variant, isDisabled);
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        (isCompact || !fill) && styles.compact,
        !fill && styles.link,
        { backgroundColor: fill, borderColor: border },
        shadow,
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={text} /> : icon && <Icon name={icon} color={text} />}
      <Text variant={isCompact ? 'chip' : fill ? 'button' : 'rowTitle'} color={text} align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    paddingHorizontal: 16,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.tight },
});
