import { colors, radii, sizes, spacing, typography } from '../../theme';

function DatePicker({ label, value, maxDate, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      max={maxDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={style}
    />
  );
}

export const datePicker = { DatePicker };

const style = {
  ...typography.input,
  height: sizes.input,
  paddingInline: spacing.card,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.input,
};
