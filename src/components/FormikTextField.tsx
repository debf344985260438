import { useField, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import Field from './Field';

interface FormikTextFieldProps extends AppTextInputProps {
  name: string;
  hint?: string;
  /** An `IconButton` at the end of the input. */
  trailingButton?: ReactElement;
}

/** A text field bound to the field `name` of the enclosing Formik form. Enter submits the form. */
export default function FormikTextField({
  name,
  label,
  hint,
  trailingButton,
  onChangeText,
  ...inputProps
}: FormikTextFieldProps) {
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  const { submitCount, submitForm } = useFormikContext();
  return (
    <Field label={label} hint={hint} error={submitCount > 0 ? error : null}>
      {accessibility => (
        <View style={styles.frame}>
          <AppTextInput
            {...accessibility}
            value={value}
            onChangeText={text => {
              void setValue(text);
              onChangeText?.(text);
            }}
            onSubmitEditing={
              inputProps.multiline ? undefined : () => void submitForm()
            }
            style={!!trailingButton && styles.insetInput}
            {...inputProps}
          />
          {trailingButton && (
            <View style={styles.button}>{trailingButton}</View>
          )}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  insetInput: { paddingRight: SIZES.control },
  button: { position: 'absolute', right: SPACING.xs },
});
