import type { User } from '@inkfield/core';
import { passwordChangeSchema } from '@inkfield/core/schemas';
import { Formik, type FormikHelpers } from 'formik';
import { useState } from 'react';
import {
  useChangePasswordMutation,
  useGetPasswordPolicyQuery,
} from '../api/account';
import { PasswordField } from '../auth/fields';
import { useCodeDialog } from '../auth/useCodeDialog';
import Button from '../components/Button';
import { useSnackbar } from '../components/Snackbar';
import { useSession } from '../store/hooks';
import SettingsCard from './SettingsCard';
import SubmitRow from './SubmitRow';

const EMPTY_PASSWORDS = { currentPassword: '', newPassword: '' };
type Passwords = typeof EMPTY_PASSWORDS;

export default function PasswordCard({
  user: { email, hasPassword },
}: {
  user: User;
}) {
  const showSnackbar = useSnackbar();
  const codeDialog = useCodeDialog(email);
  const { data: policy } = useGetPasswordPolicyQuery(useSession()?.token);
  const requiresCurrentPassword =
    policy?.requiresCurrentPassword ?? hasPassword;
  const [changePassword] = useChangePasswordMutation();
  const [requestError, setRequestError] = useState<{ message?: string }>();

  const savePassword = async (
    passwords: Passwords,
    { resetForm, setFieldError }: FormikHelpers<Passwords>,
  ): Promise<void> => {
    setRequestError(undefined);
    const { error } = await changePassword(passwords);
    const detail = error && 'details' in error ? error.details?.[0] : undefined;
    if (detail?.field) {
      setFieldError(detail.field, detail.message);
    } else if (error) {
      setRequestError(error);
    } else {
      resetForm();
      showSnackbar({ message: 'Your password has been saved.' });
    }
  };

  return (
    <SettingsCard
      title="Password"
      description={`${hasPassword ? 'Changing your' : 'You sign in with codes. Setting a'} password signs you out on your other devices.`}
    >
      {codeDialog.element}
      <Formik
        initialValues={EMPTY_PASSWORDS}
        validationSchema={passwordChangeSchema}
        onSubmit={savePassword}
      >
        <>
          {requiresCurrentPassword && (
            <PasswordField name="currentPassword" label="Current password" />
          )}
          <PasswordField name="newPassword" label="New password" isNew />
          <SubmitRow
            label={hasPassword ? 'Change password' : 'Set password'}
            error={requestError}
          >
            {requiresCurrentPassword && (
              <Button
                variant="text"
                label="Forgot your password?"
                {...codeDialog.buttonProps}
              />
            )}
          </SubmitRow>
        </>
      </Formik>
    </SettingsCard>
  );
}
