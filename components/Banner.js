import { StyleSheet, View } from 'react-native';

import { layout, radii, sizes, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A status line. With onPress the whole banner is a button, named by actionLabel. */
export function Banner({ message, tone = 'amber', icon = 'alert-circle-outline', actionLabel, onPress }) {
  const { fill, text } = tones[tone];
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress ? { onPress } : { role: 'alert' })} style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <Text variant="caption" color={text} style={layout.fill}>
        {message}
      </Text>
      {actionLabel && (
        <Text variant="chip" color={text}>
          {actionLabel}
        </Text>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.inline,
    borderRadius: radii.tile,
  },
});
