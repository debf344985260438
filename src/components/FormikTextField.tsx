import { useField, useFormikContext } from 'formik';
import type { ComponentProps } from 'react';
import TextField from './TextField';

/** A `TextField` bound to the field `name` of the enclosing Formik form. Enter submits the form. */
export default function FormikTextField({
  name,
  onChangeText,
  ...fieldProps
}: ComponentProps<typeof TextField> & { name: string }) {
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  const { submitCount, submitForm } = useFormikContext();
  return (
    <TextField
      value={value}
      onChangeText={text => {
        void setValue(text);
        onChangeText?.(text);
      }}
      onSubmitEditing={
        fieldProps.multiline ? undefined : () => void submitForm()
      }
      error={submitCount > 0 ? error : undefined}
      {...fieldProps}
    />
  );
}
