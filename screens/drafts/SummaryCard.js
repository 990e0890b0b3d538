import { StyleSheet, View } from 'react-native';

import { StatusPill } from './StatusPill';
import { useDocumentStore } from './useDocumentStore';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { layout, spacing } from '../../theme';

/** The card at the top of a receipt or count. `detail` precedes the store's name. */
export function SummaryCard({ document, title, detail, children }) {
  const store = useDocumentStore(document);
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" isSecondary numberOfLines={2}>
            {[detail, store?.name].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <StatusPill status={document.status} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.inline },
});
