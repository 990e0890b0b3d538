import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small action, or one choice of several when `isSelected` is given. */
export function Chip({ label, onPress, isSelected, icon, trailingIcon, style }) {
  const isChoice = isSelected !== undefined;
  const textColor = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      {...(isChoice && { role: 'radio', 'aria-checked': isSelected })}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={17} color={isChoice ? textColor : colors.primary} />}
      <Text variant="chip" color={textColor} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
