import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout, spacing } from '../theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { inputFrameStyle } from './Input';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that picks one of `{ value, label, detail? }` options in a sheet. */
export function SelectField({ label, options, value, onChange, error, hint, isDisabled }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        label={`${label}: ${selectedLabel}`}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[inputFrameStyle, styles.control]}
      >
        <Text variant="input" isSecondary={isDisabled} numberOfLines={1} style={layout.fill}>
          {selectedLabel}
        </Text>
        <Icon name={isDisabled ? 'lock-closed-outline' : 'chevron-down'} size={18} color={colors.textSecondary} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { paddingRight: spacing.card },
});
