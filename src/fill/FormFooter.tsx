import { useState } from 'react';
import Button from '../components/Button';
import { submitDraft } from './draftActions';
import { isLongForm } from './formStructure';
import { useEditor, useFillDispatch } from './hooks';
import RespondentCard from './RespondentCard';
import { SaveIndicator } from './SaveStatus';

export default function FormFooter() {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const [isSubmitting, setIsSubmitting] = useState(false);

  const submitForm = (): void => {
    setIsSubmitting(true);
    void dispatch(submitDraft(editor)).finally(() => setIsSubmitting(false));
  };

  return (
    <>
      <RespondentCard />
      <Button
        isLarge
        label="Submit"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {!isLongForm(editor.form) && <SaveIndicator isCentered />}
    </>
  );
}
