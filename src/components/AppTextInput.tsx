import type { ComponentRef, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../theme';
import type { InputAccessibility } from './Field';
import { useInputStyles } from './inputStyles';

export interface AppTextInputProps extends TextInputProps, InputAccessibility {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A text input whose label is rendered by the caller; `TextField` includes one. */
export default function AppTextInput({
  label,
  describedBy,
  isInvalid,
  isRequired,
  style,
  ...inputProps
}: AppTextInputProps) {
  const styles = useInputStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      aria-describedby={describedBy}
      aria-invalid={isInvalid}
      aria-required={isRequired}
      placeholderTextColor={
        inputProps.placeholder ? palette.onSurfaceVariant : undefined
      }
      {...inputProps}
      style={[
        styles.frame,
        styles.text,
        inputProps.multiline && styles.multiline,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}
