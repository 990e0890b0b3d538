import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A bordered surface, optionally with a title and an accessory beside it. With onPress it is a button. */
export function Card({ title, accessory, onPress, label, style, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { onPress, label })} style={[styles.card, style]}>
      {title && (
        <View style={layout.spread}>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
