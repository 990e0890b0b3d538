import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../theme';
import { Chip } from './Chip';

/** A choice between a few `{ value, label, icon? }` options that share the full width. */
export function Segments({ options, value, onChange }) {
  return (
    <View role="radiogroup" style={layout.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.inline },
});
