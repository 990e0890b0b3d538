import { StyleSheet, View } from 'react-native';

import { layout } from '../theme';
import { Text } from './Text';

/** A label with its figure on the right. `isTotal` makes it the large closing line. */
export function FigureRow({ label, value, color, isTotal = false }) {
  return (
    <View accessible style={layout.spread}>
      <Text isSecondary>{label}</Text>
      <Text variant={isTotal ? 'title' : 'rowTitle'} color={color} fitsOneLine style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, maxWidth: '80%' },
});
