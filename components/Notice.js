import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** A centered icon tile, title and message: the body of empty states and confirmations. */
export function Notice({ icon, tone, title, message }) {
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} tone={tone} size={58} />
      <Text variant="heading" align="center" role="heading" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text isSecondary align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: spacing.inline, paddingTop: spacing.tight },
  title: { marginTop: spacing.tight },
});
