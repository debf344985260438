import { useEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import ResponseActions from '../queue/ResponseActions';
import UploadProgress from '../queue/UploadProgress';
import { useResponseStatus } from '../queue/useResponseStatus';
import type { LocalResponse } from '../queue/localResponse';
import { SPACING } from '../theme';
import { openEditor, openNewDraft } from './editorLifecycle';
import { focusQuestion } from './focusQuestion';
import FormTitle, { type FormTitleProps } from './FormTitle';
import { useEditor, useFillDispatch, useFillSelector } from './hooks';
import OtherResponses from './OtherResponses';
import { SaveFailureBanner } from './SaveStatus';
import { selectEditorResponse } from './selectors';

function StatusCard({ response }: { response: LocalResponse }) {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const { title, icon, message, progress, isSaved } =
    useResponseStatus(response);
  return (
    <Card style={styles.card}>
      <EmptyState icon={icon} title={title} message={message}>
        {progress && (
          <View style={styles.progress}>
            <UploadProgress {...progress} />
          </View>
        )}
        {response.status === 'failed' && !progress && (
          <ResponseActions
            response={response}
            onOpen={({ id }) => void dispatch(openEditor(editor, id))}
            style={styles.actions}
          />
        )}
        {isSaved && (
          <Button
            variant={response.status === 'submitted' ? 'filled' : 'outlined'}
            label="Fill in another"
            onPress={() => void dispatch(openNewDraft(editor.editorId))}
          />
        )}
      </EmptyState>
    </Card>
  );
}

/** What follows Submit: progress, then the confirmation or the reason for a delay. */
export default function SubmissionStatus(props: FormTitleProps) {
  const editor = useEditor();
  const response = useFillSelector(state =>
    selectEditorResponse(state, editor),
  );
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  // The Submit button had the focus, and is gone.
  useEffect(() => {
    if (containerRef.current) {
      focusQuestion({ container: containerRef.current, input: null });
    }
  }, []);
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <FormTitle {...props} />
      <SaveFailureBanner />
      {response && <StatusCard response={response} />}
      <OtherResponses />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  card: { padding: 0 },
  progress: { alignSelf: 'stretch' },
  actions: { justifyContent: 'center' },
});
