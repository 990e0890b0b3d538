import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout, sizes } from '../../theme';

/** A name and its figure above a bar, where `fraction` is the figure relative to the list's largest. */
export function RankedRow({ rank, name, detail, value, fraction, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible {...(onPress && { onPress })} style={styles.row}>
      {rank && (
        <Text variant="chip" isSecondary style={styles.rank}>
          {rank}
        </Text>
      )}
      <View style={styles.body}>
        <View style={layout.spread}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="rowTitle" style={styles.value}>
            {value}
          </Text>
        </View>
        <ProgressBar fraction={fraction} height={6} />
        {detail && (
          <Text variant="caption" isSecondary>
            {detail}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.touchTarget, paddingVertical: 6 },
  rank: { flexShrink: 0, minWidth: 18 },
  body: { flex: 1, gap: 5 },
  value: { flexShrink: 0 },
});
