import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** `fraction` runs from 0 to 1. The figure that it illustrates must also appear as text. */
export function ProgressBar({ fraction, color = colors.primary, height = 8 }) {
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.bar, { width, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colors.primaryTint },
  bar: { height: '100%', borderRadius: radii.round },
});
