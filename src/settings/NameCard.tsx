import type { User } from '@inkfield/core';
import { profileSchema } from '@inkfield/core/schemas';
import { Formik } from 'formik';
import { useUpdateProfileMutation } from '../api/account';
import FormikTextField from '../components/FormikTextField';
import { useSnackbar } from '../components/Snackbar';
import SettingsCard from './SettingsCard';
import SubmitRow from './SubmitRow';

type Profile = Pick<User, 'displayName'>;

export default function NameCard({ displayName }: Profile) {
  const showSnackbar = useSnackbar();
  const [updateProfile, { error }] = useUpdateProfileMutation();

  const saveProfile = async (profile: Profile): Promise<void> => {
    if ((await updateProfile(profile)).data) {
      showSnackbar({ message: 'Your name has been saved.' });
    }
  };

  return (
    <SettingsCard
      title="Profile"
      description="Your name is shown on the responses that you submit."
    >
      <Formik
        enableReinitialize
        initialValues={{ displayName }}
        validationSchema={profileSchema}
        onSubmit={saveProfile}
      >
        <>
          <FormikTextField
            name="displayName"
            label="Name"
            autoComplete="name"
          />
          <SubmitRow label="Save name" error={error} />
        </>
      </Formik>
    </SettingsCard>
  );
}
