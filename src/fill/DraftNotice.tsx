import { formatDateTime } from '@inkfield/core';
import Banner from '../components/Banner';
import Button from '../components/Button';
import { openNewDraft } from './editorLifecycle';
import { useEditor, useFillDispatch, useFillSelector } from './hooks';
import { selectEditorResponse } from './selectors';

export interface DraftNoticeProps {
  /** True if the owner edited the form after the draft was started. */
  isOutdated: boolean;
}

/** Says why the form opened with, or without, earlier answers. */
export default function DraftNotice({ isOutdated }: DraftNoticeProps) {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const { notice, startedAt, failure } = useFillSelector(state => {
    const response = selectEditorResponse(state, editor);
    return {
      notice: state.editors[editor.editorId]?.notice,
      startedAt: response?.startedAt,
      failure: response?.failure,
    };
  });
  if (failure) {
    return (
      <Banner
        tone="error"
        message={`This response was not accepted. ${failure.message}`}
      />
    );
  }
  if (notice === 'restored' && startedAt) {
    return (
      <Banner
        message={`Continuing your draft from ${formatDateTime(startedAt)}.${isOutdated ? ' The form has changed since; your draft keeps the earlier questions.' : ''}`}
      >
        <Button
          variant="text"
          label="Start new"
          onPress={() => void dispatch(openNewDraft(editor.editorId))}
        />
      </Banner>
    );
  }
  if (notice === 'signedOut') {
    return (
      <Banner
        tone="error"
        message="You were signed out before your response was sent. Your answers are kept on this device until you sign in again."
      >
        <Button
          variant="destructiveText"
          role="link"
          href="/app/sign-in"
          label="Sign in"
        />
      </Banner>
    );
  }
  return notice === 'locked' ? (
    <Banner message="That draft is open in another tab, so this is a new response." />
  ) : null;
}
