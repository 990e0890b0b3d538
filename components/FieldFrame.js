import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { Text } from './Text';

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <Text variant="label" isSecondary style={styles.text}>
        {label}
      </Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text
          variant="caption"
          isSecondary
          {...(error && { color: colors.danger, role: 'alert', 'aria-live': 'polite' })}
          style={styles.text}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.tight },
  text: { marginHorizontal: spacing.tight },
});
