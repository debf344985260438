import { memo, useState } from 'react';
import Banner from '../components/Banner';
import Button from '../components/Button';
import { waitForPendingMedia } from '../media/pendingMedia';
import { submitDraft } from './draftActions';
import { isLongForm } from './formStructure';
import { useEditor, useFillDispatch } from './hooks';
import RespondentCard from './RespondentCard';
import { SaveIndicator } from './SaveStatus';

export default memo(function FormFooter() {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [hasMediaFailure, setHasMediaFailure] = useState(false);

  const submitForm = async (): Promise<void> => {
    setIsSubmitting(true);
    const isMediaStored = await waitForPendingMedia();
    setHasMediaFailure(!isMediaStored);
    if (isMediaStored) {
      await dispatch(submitDraft(editor));
    }
    setIsSubmitting(false);
  };

  return (
    <>
      <RespondentCard />
      {hasMediaFailure && (
        <Banner
          tone="error"
          message="A photo or video could not be added. Check its question, then submit again."
        />
      )}
      <Button
        isLarge
        label="Submit"
        isLoading={isSubmitting}
        onPress={() => void submitForm()}
      />
      {!isLongForm(editor.form) && <SaveIndicator isCentered />}
    </>
  );
});
