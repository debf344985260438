import {
  codeRequestSchema,
  passwordSignInSchema,
} from '@inkfield/core/schemas';
import { useLinkProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  useRequestCodeMutation,
  useSignInWithPasswordMutation,
} from '../api/auth';
import AuthForm from '../auth/AuthForm';
import AuthLayout from '../auth/AuthLayout';
import CodeForm from '../auth/CodeForm';
import { EmailField, PasswordField } from '../auth/fields';
import OpenLinkDialog from '../auth/OpenLinkDialog';
import Banner from '../components/Banner';
import Button from '../components/Button';
import SegmentedControl from '../components/SegmentedControl';
import { useUnsentLink } from '../navigation/useUnsentLink';
import { useAppSelector } from '../store/hooks';

const METHOD_OPTIONS = [
  { value: 'password', label: 'Password' },
  { value: 'code', label: 'Code' },
] as const;

export default function SignInScreen() {
  const isExpired = useAppSelector(state => state.session.isExpired);
  const signUpLink = useLinkProps({ screen: 'SignUp' });
  const { unsentCount, unsentLink } = useUnsentLink();
  const [method, setMethod] = useState<'password' | 'code'>('password');
  const [email, setEmail] = useState('');
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  const [signInWithPassword] = useSignInWithPasswordMutation();
  const [requestCode, codeRequest] = useRequestCodeMutation();
  const step =
    method === 'code' && codeRequest.isSuccess ? 'verification' : method;

  return (
    <AuthLayout subtitle="Forms and surveys, without the clipboard.">
      {isExpired && (
        <Banner message="Your session has ended. Sign in again; your unsent work is still here." />
      )}
      <SegmentedControl
        label="Sign in with"
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      {step === 'password' && (
        <AuthForm
          initialValues={{ email, password: '' }}
          schema={passwordSignInSchema}
          submitLabel="Sign in"
          onSubmit={signInWithPassword}
        >
          <EmailField onChange={setEmail} />
          <PasswordField />
        </AuthForm>
      )}
      {step === 'code' && (
        <AuthForm
          initialValues={{ email }}
          schema={codeRequestSchema}
          submitLabel="Send code"
          onSubmit={requestCode}
        >
          <EmailField
            hint="We send a code that signs you in. You can then set a new password in Settings."
            onChange={setEmail}
          />
        </AuthForm>
      )}
      {step === 'verification' && (
        <CodeForm email={email.trim()} submitLabel="Sign in" />
      )}
      <View>
        {step === 'password' && (
          <Button
            variant="text"
            label="Forgot your password?"
            onPress={() => setMethod('code')}
          />
        )}
        {step === 'verification' && (
          <Button
            variant="text"
            label="Use another address"
            onPress={codeRequest.reset}
          />
        )}
        <Button variant="text" label="Create an account" {...signUpLink} />
        <Button
          variant="text"
          icon="link"
          label="Open a form link"
          onPress={() => setIsLinkDialogOpen(true)}
        />
        {unsentCount > 0 && (
          <Button
            variant="text"
            icon="upload"
            label={`Unsent (${unsentCount})`}
            {...unsentLink}
          />
        )}
      </View>
      {isLinkDialogOpen && (
        <OpenLinkDialog onClose={() => setIsLinkDialogOpen(false)} />
      )}
    </AuthLayout>
  );
}
