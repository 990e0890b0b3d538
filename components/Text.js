import { memo } from 'react';
import { Text as NativeText } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../theme';

const MAX_FULL_SIZE_DIGITS = 7;
const MIN_FIGURE_FONT_SIZE = 13;
const FIGURE_VARIANTS = ['display', 'title', 'heading', 'subheading', 'button'];

// Sizing by digit count keeps equally long figures equally large. adjustsFontSizeToFit covers what still overflows.
function getFittedFontSize(variant, text) {
  const { fontSize } = typography[variant];
  const digitCount = String(text).replace(/\D/g, '').length;
  return FIGURE_VARIANTS.includes(variant) && digitCount > MAX_FULL_SIZE_DIGITS
    ? Math.max(Math.floor((fontSize * MAX_FULL_SIZE_DIGITS) / digitCount), MIN_FIGURE_FONT_SIZE)
    : fontSize;
}

/** `variant` is a key of `typography`. With `fitsOneLine`, a long figure shrinks and does not wrap. */
export const Text = memo(function Text({ variant = 'body', color, isSecondary, align, fitsOneLine, style, ...props }) {
  const textColor = color ?? (isSecondary ? colors.textSecondary : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(fitsOneLine && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      style={[
        typography[variant],
        { color: textColor, textAlign: align, flexShrink: 1 },
        fitsOneLine && { fontSize: getFittedFontSize(variant, props.children) },
        style,
      ]}
      {...props}
    />
  );
});
