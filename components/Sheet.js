import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, spacing } from '../theme';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTER_DURATION_MS = 220;
const BACKDROP_ENTRANCE = FadeIn.duration(ENTER_DURATION_MS);
// SlideInDown ends at the position measured on mount, which is behind the keyboard that an autofocused field opens.
const SHEET_ENTRANCE = FadeInDown.duration(ENTER_DURATION_MS);

/**
 * A bottom sheet, open while it is mounted. Its content scrolls when it overflows and `footer` stays
 * in view. With `isFullHeight` the content does not scroll, so that it can hold a List.
 */
export function Sheet({ title, accessory, footer, isFullHeight = false, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  return (
    <Overlay onClose={onClose}>
      <Animated.View entering={BACKDROP_ENTRANCE} style={styles.backdrop}>
        <Pressable role="button" aria-label={t('common.close')} onPress={() => onClose()} style={layout.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home bar, so the sheet's inset for it goes behind the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + spacing.gap }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          entering={SHEET_ENTRANCE}
          style={[styles.sheet, isFullHeight ? layout.fill : { paddingBottom: insets.bottom + spacing.screen }]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {title && (
                <View style={layout.spread}>
                  <Text variant="heading" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {accessory}
                </View>
              )}
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[styles.content, layout.fill]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.gap, paddingHorizontal: spacing.screen, paddingTop: 10, paddingBottom: spacing.gap },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  footer: { gap: spacing.inline, paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
});
