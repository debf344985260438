import { extractShareSlug } from '@inkfield/core';
import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import FormikTextField from '../components/FormikTextField';

export default function OpenLinkDialog({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  return (
    <Formik
      initialValues={{ link: '' }}
      onSubmit={({ link }, { setFieldError }) => {
        const shareSlug = extractShareSlug(link);
        if (shareSlug) {
          onClose();
          navigation.navigate('SharedFill', { shareSlug });
        } else {
          setFieldError(
            'link',
            'This is not a form link. Paste the whole link that you were sent.',
          );
        }
      }}
    >
      {({ submitForm }) => (
        <Dialog
          title="Open a form link"
          onClose={onClose}
          actions={<Button label="Open" onPress={() => void submitForm()} />}
        >
          <FormikTextField
            name="link"
            label="Link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
        </Dialog>
      )}
    </Formik>
  );
}
