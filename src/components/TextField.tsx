import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import Field, { type FieldProps } from './Field';

export default function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & AppTextInputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      {accessibility => <AppTextInput {...accessibility} {...inputProps} />}
    </Field>
  );
}
