import { LIMITS } from '@inkfield/core';
import { useState } from 'react';
import FormikTextField from '../components/FormikTextField';
import IconButton from '../components/IconButton';

interface EmailFieldProps {
  hint?: string;
  onChange?: (email: string) => void;
}

export function EmailField({ hint, onChange }: EmailFieldProps) {
  return (
    <FormikTextField
      name="email"
      label="E-mail address"
      hint={hint}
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
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormikTextField
      name={name}
      label={label}
      hint={
        isNew ? `At least ${LIMITS.minPasswordLength} characters.` : undefined
      }
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailingButton={
        <IconButton
          icon={isRevealed ? 'hide' : 'preview'}
          label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
