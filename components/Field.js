import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

export function Field({ label, error, hint, style, ...props }) {
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Input label={label} hasError={Boolean(error)} {...props} />
    </FieldFrame>
  );
}
