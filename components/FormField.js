import { Field } from './Field';

/** A Field bound to the value `name` of a form from useForm. */
export function FormField({ form, name, ...props }) {
  return (
    <Field
      value={form.values[name]}
      error={form.getError(name)}
      onChangeText={(text) => form.setFieldValue(name, text)}
      // Leaving an empty field is no mistake yet; submitting the form reports it.
      onBlur={() => form.values[name] !== '' && form.setFieldTouched(name)}
      {...props}
    />
  );
}
