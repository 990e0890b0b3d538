import { Text as NativeText } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../theme';

/** `variant` is a key of `typography`. With `fitsOneLine`, a long figure shrinks and does not wrap. */
export function Text({ variant = 'body', color, isSecondary, align, fitsOneLine, style, ...props }) {
  const textColor = color ?? (isSecondary ? colors.textSecondary : colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(fitsOneLine && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      style={[typography[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
