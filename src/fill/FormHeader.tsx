import AppText from '../components/AppText';
import DraftNotice from './DraftNotice';
import FormTitle, { type FormTitleProps } from './FormTitle';
import { useEditor } from './hooks';
import OtherResponses from './OtherResponses';

export default function FormHeader(props: FormTitleProps) {
  const { form } = useEditor();
  return (
    <>
      <FormTitle {...props} />
      {!!form.description && (
        <AppText color="onSurfaceVariant">{form.description}</AppText>
      )}
      <DraftNotice />
      <OtherResponses />
    </>
  );
}
