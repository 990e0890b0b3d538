import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Notice } from './Notice';

/** Says why there is nothing to show. Its children are the next actions, as compact buttons. */
export function EmptyState({ children, ...notice }) {
  return (
    <Card style={styles.card}>
      <Notice {...notice} />
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 24 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.inline },
});
