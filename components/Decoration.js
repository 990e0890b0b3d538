import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

/** The brand's circle in the top right corner. */
export function Decoration() {
  return <View style={styles.circle} />;
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: -120,
    right: -90,
    width: 260,
    height: 260,
    borderRadius: 130,
    opacity: 0.3,
    backgroundColor: colors.decoration,
  },
});
