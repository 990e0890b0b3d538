import { StyleSheet, View } from 'react-native';

import { useEntryDescription } from './useEntryDescription';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, layout, spacing, tones } from '../../theme';

export function EntryRow({ entry, onPress }) {
  const { icon, title, reference, time, amount, changes, reason } = useEntryDescription(entry);
  const caption = [time, reference].filter(Boolean).join(' · ');
  const label = [title, amount, changes, time, reference, reason].filter(Boolean).join(', ');

  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={reason ? 'red' : 'amber'} size={40} />
      <View style={layout.fill}>
        <View style={styles.heading}>
          <Text variant="rowTitle">{title}</Text>
          {amount && <Text variant="rowTitle">{amount}</Text>}
          {changes && <Text variant="chip">{changes}</Text>}
        </View>
        {Boolean(caption) && (
          <Text variant="caption" isSecondary numberOfLines={2}>
            {caption}
          </Text>
        )}
        {reason && (
          <Text variant="label" color={tones.red.text}>
            {reason}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.gap, paddingVertical: spacing.gap },
  heading: { ...layout.spread, flexWrap: 'wrap', rowGap: 0 },
});
