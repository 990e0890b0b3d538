import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, layout, spacing } from '../theme';
import { Decoration } from './Decoration';
import { Footer } from './Footer';
import { Header } from './Header';

/**
 * The frame of a screen: a header, content, and an optional `footer` with the main action.
 * The content scrolls, unless `hasList` says that it holds a List, which scrolls by itself.
 */
export function Screen({ footer, floatingButton, hasList = false, onRefresh, children, ...header }) {
  const { top, bottom } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Decoration />
      <Header {...header} />
      {hasList ? (
        <View style={[styles.content, layout.fill]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          // The footer's inset for the home bar goes behind the keyboard.
          bottomOffset={(footer ? footerHeight - bottom : 0) + spacing.screen}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={layout.fill}
          contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : bottomInset) + 2 * spacing.screen }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {floatingButton}
      {footer && <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.screen },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
});
