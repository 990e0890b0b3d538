import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** Chips that scroll sideways from one edge of the screen to the other. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.inline, paddingHorizontal: spacing.screen },
});
