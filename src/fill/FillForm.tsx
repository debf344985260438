import type { FormDefinition, ResponseTarget } from '@inkfield/core';
import {
  useEffect,
  useEffectEvent,
  useId,
  useMemo,
  type ComponentType,
} from 'react';
import { selectIsReady } from '../queue/selectors';
import { openEditor, openNewDraft, releaseEditor } from './editorLifecycle';
import FormFooter from './FormFooter';
import FormHeader from './FormHeader';
import FormToolbar from './FormToolbar';
import { EditorContext, useFillDispatch, useFillSelector } from './hooks';
import { selectEditorResponse } from './selectors';
import SubmissionStatus from './SubmissionStatus';
import type { FormLayoutProps } from './types';

interface FillFormProps {
  target: ResponseTarget;
  /** The latest version; a restored draft keeps its own. */
  form: FormDefinition;
  Layout: ComponentType<FormLayoutProps>;
  /** False while another screen covers this one, which may then open or delete the draft. */
  isFocused?: boolean;
  /** Returns the response that this tab or screen showed last. */
  getResponseId: () => string | undefined;
  onResponseChange: (responseId: string | undefined) => void;
}

/** A form from its first answer to its confirmation, in the app and on the fill page. */
export default function FillForm({
  target,
  form: latestForm,
  Layout,
  isFocused = true,
  getResponseId,
  onResponseChange,
}: FillFormProps) {
  const dispatch = useFillDispatch();
  const editorId = useId();
  const { isLoaded, userId, isReady, isEditing, generation, storedId, form } =
    useFillSelector(state => {
      const editorState = state.editors[editorId];
      const draftForm = selectEditorResponse(state, { editorId })?.form;
      return {
        isLoaded: selectIsReady(state),
        userId: state.session.current?.userId,
        isReady: !!editorState,
        isEditing: editorState?.isEditing ?? true,
        generation: editorState?.generation ?? 0,
        storedId:
          editorState && state.queue.responses[editorState.responseId]?.id,
        form:
          draftForm && draftForm.version !== latestForm.version
            ? draftForm
            : latestForm,
      };
    });
  const editor = useMemo(
    () => ({ editorId, generation, target, form }),
    [editorId, generation, target, form],
  );

  const restoreResponse = useEffectEvent(
    () => void dispatch(openEditor(editor, getResponseId())),
  );
  useEffect(() => {
    if (isLoaded && isFocused) {
      restoreResponse();
      return () => void dispatch(releaseEditor(editorId));
    }
  }, [dispatch, editorId, isLoaded, isFocused, userId]);

  const reportResponse = useEffectEvent(onResponseChange);
  useEffect(() => {
    if (isReady) {
      reportResponse(storedId);
    }
  }, [isReady, storedId]);

  const isDeleted = !isEditing && !storedId;
  useEffect(() => {
    if (isDeleted) {
      void dispatch(openNewDraft(editorId));
    }
  }, [dispatch, editorId, isDeleted]);

  const { logoUrl } = latestForm;
  return (
    <EditorContext value={editor}>
      {isEditing ? (
        <Layout
          key={generation}
          isReady={isReady}
          header={
            <FormHeader
              logoUrl={logoUrl}
              isOutdated={form.version < latestForm.version}
            />
          }
          questions={form.questions}
          footer={<FormFooter />}
          toolbar={<FormToolbar />}
        />
      ) : (
        <Layout
          key="status"
          isReady
          header={<SubmissionStatus logoUrl={logoUrl} />}
          questions={[]}
        />
      )}
    </EditorContext>
  );
}
