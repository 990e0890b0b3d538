import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone = 'grey', icon, numberOfLines = 1 }) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="pill" color={text} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: 10,
    paddingVertical: spacing.tight,
    borderRadius: radii.round,
  },
});
