import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

/** A few rows on one card, under an optional title. It renders nothing without rows. Use List for many. */
export function RowGroup({ title, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      {title && (
        <Text variant="label" isSecondary role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.inline },
  title: { marginTop: spacing.tight, marginLeft: spacing.tight },
  card: { gap: 0, paddingVertical: spacing.tight },
});
