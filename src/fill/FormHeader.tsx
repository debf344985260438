import { memo } from 'react';
import AppText from '../components/AppText';
import DraftNotice, { type DraftNoticeProps } from './DraftNotice';
import FormTitle, { type FormTitleProps } from './FormTitle';
import { useEditor } from './hooks';
import OtherResponses from './OtherResponses';

export default memo(function FormHeader({
  logoUrl,
  isOutdated,
}: FormTitleProps & DraftNoticeProps) {
  const { form } = useEditor();
  return (
    <>
      <FormTitle logoUrl={logoUrl} />
      {!!form.description && (
        <AppText color="onSurfaceVariant">{form.description}</AppText>
      )}
      <DraftNotice isOutdated={isOutdated} />
      <OtherResponses />
    </>
  );
});
