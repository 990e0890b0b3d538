import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../theme';
import { Button } from './Button';

/** A list's main action. A List leaves room for it below its last row. */
export function FloatingButton({ label, onPress, icon = 'add' }) {
  // Clears the tab bar's raised center button.
  const margin = use(BottomTabBarHeightContext) === undefined ? spacing.screen : 28;
  const bottom = useBottomInset() + margin;
  return <Button label={label} icon={icon} onPress={onPress} isCompact style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.screen, minHeight: 50 },
});
