import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { toastStore } from '../hooks/useToast';
import { colors, layout, radii, shadows, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;

const hideToast = () => toastStore.setState({ toast: null });

/** Shows the toast of useToast at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  return (
    toast && (
      <View style={[styles.container, { top: top + spacing.gap }]}>
        <Animated.View role="status" entering={FadeInUp} style={[styles.toast, toast.isError && styles.error]}>
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color={colors.onPrimary} />
          <Text variant="chip" color={colors.onPrimary}>
            {toast.message}
          </Text>
        </Animated.View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...layout.row,
    ...shadows.card,
    maxWidth: '100%',
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
});
