import { signUpSchema } from '@inkfield/core/schemas';
import { StackActions, useLinkProps } from '@react-navigation/native';
import { useSignUpMutation } from '../api/auth';
import AuthForm from '../auth/AuthForm';
import AuthLayout from '../auth/AuthLayout';
import { EmailField, PasswordField } from '../auth/fields';
import Button from '../components/Button';
import FormikTextField from '../components/FormikTextField';

export default function SignUpScreen() {
  const [signUp] = useSignUpMutation();
  const signInLink = useLinkProps({
    screen: 'SignIn',
    action: StackActions.popTo('SignIn'),
  });
  return (
    <AuthLayout subtitle="Create your free account.">
      <AuthForm
        initialValues={{ displayName: '', email: '', password: '' }}
        schema={signUpSchema}
        submitLabel="Sign up"
        onSubmit={signUp}
      >
        <FormikTextField
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField />
        <PasswordField isNew />
      </AuthForm>
      <Button
        variant="text"
        label="I already have an account"
        {...signInLink}
      />
    </AuthLayout>
  );
}
