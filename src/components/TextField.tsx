import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import Field, { type FieldProps } from './Field';

export default function TextField({
  label,
  hint,
  error,
  containerStyle,
  ...inputProps
}: FieldProps & AppTextInputProps) {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      containerStyle={containerStyle}
    >
      {accessibility => <AppTextInput {...accessibility} {...inputProps} />}
    </Field>
  );
}
