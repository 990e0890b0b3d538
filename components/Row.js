import { StyleSheet, View } from 'react-native';

import { colors, layout, spacing } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One line of a RowGroup or List: an icon tile or `leading`, a title with a subtitle, then `value` or
 * `trailing`. With onPress it is a button, and shows a chevron unless `trailing` is given.
 */
export function Row({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleColor,
  maxSubtitleLines,
  value,
  trailing,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { onPress })} style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} size={40} /> : leading}
      <View style={layout.fill}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant={subtitleColor ? 'chip' : 'caption'}
            color={subtitleColor}
            isSecondary
            numberOfLines={maxSubtitleLines}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="rowTitle" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {onPress && trailing === undefined && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.gap },
  value: { flexShrink: 0, maxWidth: '55%' },
});
