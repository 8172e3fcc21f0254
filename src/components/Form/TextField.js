import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { useFormField } from './useFormField';

/** A labelled Input for the Formik field `name`. */
export function TextField({ name, label, hint, ...inputProps }) {
  const { value, setValue, markTouched, error } = useFormField(name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Input
        label={label}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={setValue}
        onBlur={markTouched}
        {...inputProps}
      />
    </FieldFrame>
  );
}
