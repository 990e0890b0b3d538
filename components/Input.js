import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '../theme';
import { Icon } from './Icon';

// Android paints selected text with the opaque selectionColor, while iOS derives a tint from it.
const SELECTION_PROPS = Platform.select({
  android: { selectionColor: colors.primarySoft, cursorColor: colors.primary, selectionHandleColor: colors.primary },
  default: { selectionColor: colors.primary },
});

/** A bordered text input without a visible label. `leading` and `trailing` sit inside the border. */
export function Input({
  label,
  value,
  icon,
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const format = useFormat();
  // Forms prefill numbers with a point, and parse either separator.
  const shownValue = props.inputMode === 'decimal' ? value.replace('.', format.decimalSeparator) : value;
  return (
    <View style={[inputFrameStyle, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon ? <Icon name={icon} color={colors.textSecondary} /> : leading}
      <TextInput
        aria-label={label}
        value={shownValue}
        placeholderTextColor={colors.textSecondary}
        {...SELECTION_PROPS}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export const inputFrameStyle = {
  minHeight: sizes.input,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.inline,
  paddingLeft: 14,
  paddingRight: spacing.tight,
  borderRadius: radii.input,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  backgroundColor: colors.card,
};

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingVertical: 0,
    // Android otherwise adds a theme padding, and Poppins' uneven font padding moves the text off center.
    paddingHorizontal: 0,
    includeFontPadding: false,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.gap, textAlignVertical: 'top' },
});
