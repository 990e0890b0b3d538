import { Icon } from './Icon';
import { Row } from './Row';
import { colors } from '../theme';

/** A Row that is one of several exclusive choices. */
export function RadioRow({ isSelected, ...props }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
      }
      {...props}
    />
  );
}
