import { LIMITS } from '@inkfield/core';
import { codeSignInSchema } from '@inkfield/core/schemas';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../api/auth';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ErrorBanner from '../components/ErrorBanner';
import FormikTextField from '../components/FormikTextField';
import AuthForm from './AuthForm';

interface CodeFormProps {
  email: string;
  submitLabel: string;
  onVerified?: () => void;
}

/** Takes the code that was mailed to `email`, and signs in with it. */
export default function CodeForm({
  email,
  submitLabel,
  onVerified,
}: CodeFormProps) {
  const [verifyCode] = useVerifyCodeMutation();
  const [requestCode, resendResult] = useRequestCodeMutation();
  const resendCode = (): void => void requestCode({ email });
  return (
    <>
      <Banner
        icon="mail"
        message={`We sent a ${resendResult.isSuccess ? 'new ' : ''}code to ${email}. It works for ${LIMITS.codeLifetimeMinutes} minutes.`}
      />
      <AuthForm
        initialValues={{ email, code: '' }}
        schema={codeSignInSchema}
        submitLabel={submitLabel}
        onSubmit={verifyCode}
        onSignedIn={onVerified}
      >
        <FormikTextField
          name="code"
          label="One-time code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
      </AuthForm>
      <ErrorBanner error={resendResult.error} onRetry={resendCode} />
      <Button
        variant="outlined"
        label="Send a new code"
        isLoading={resendResult.isLoading}
        onPress={resendCode}
      />
    </>
  );
}
