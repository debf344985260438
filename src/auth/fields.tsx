import { LIMITS } from '@inkfield/core';
import FormikTextField from '../components/FormikTextField';

export function EmailField({
  onChange,
}: {
  onChange?: (email: string) => void;
}) {
  return (
    <FormikTextField
      name="email"
      label="E-mail address"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChange}
    />
  );
}

interface PasswordFieldProps {
  name?: string;
  label?: string;
  isNew?: boolean;
}

export function PasswordField({
  name = 'password',
  label = 'Password',
  isNew,
}: PasswordFieldProps) {
  return (
    <FormikTextField
      name={name}
      label={label}
      hint={
        isNew ? `At least ${LIMITS.minPasswordLength} characters.` : undefined
      }
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}
