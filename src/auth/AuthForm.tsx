import type { AuthSession } from '@inkfield/core';
import { Formik, type FormikValues } from 'formik';
import { useState, type ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import { useAppDispatch } from '../store/hooks';
import { startSession } from '../store/sessionSlice';

interface AuthResult {
  data?: AuthSession | null;
  error?: { message?: string };
}

interface AuthFormProps<Values> {
  initialValues: Values;
  schema: AnyObjectSchema;
  submitLabel: string;
  /** The user is signed in if the result has a session. */
  onSubmit: (values: Values) => Promise<AuthResult>;
  onSignedIn?: () => void;
  children: ReactNode;
}

export default function AuthForm<Values extends FormikValues>({
  initialValues,
  schema,
  submitLabel,
  onSubmit,
  onSignedIn,
  children,
}: AuthFormProps<Values>) {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<AuthResult['error']>();

  const submitValues = async (values: Values): Promise<void> => {
    setError(undefined);
    const result = await onSubmit(values);
    setError(result.error);
    if (result.data) {
      await dispatch(startSession(result.data)).then(onSignedIn, () =>
        setError({
          message:
            'Your sign-in could not be saved on this device. Free some storage.',
        }),
      );
    }
  };

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={submitValues}
    >
      {({ submitForm, isSubmitting }) => (
        <>
          {children}
          <ErrorBanner error={error} onRetry={submitForm} />
          <Button
            isLarge
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      )}
    </Formik>
  );
}
