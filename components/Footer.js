import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '../theme';

/** The panel with a screen's main action. It stays above the home bar and the keyboard. */
export function Footer({ onLayout, children }) {
  const { bottom } = useSafeAreaInsets();
  // iOS reports an open keyboard without height for a focused input that shows none, as for a Bluetooth scanner.
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardStickyView offset={{ opened: Math.min(keyboardHeight, bottom) }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom: bottom + spacing.screen }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...shadows.footer,
    gap: spacing.inline,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
