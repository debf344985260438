import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import { saveResponse } from '../queue/persistence';
import { SPACING, TYPOGRAPHY } from '../theme';
import { useEditor, useFillDispatch, useFillSelector } from './hooks';
import { selectEditorResponse } from './selectors';

export function SaveIndicator({ isCentered }: { isCentered?: boolean }) {
  const editor = useEditor();
  const saveState = useFillSelector(state => {
    const response = selectEditorResponse(state, editor);
    return response && (state.queue.saveStates[response.id] ?? 'saved');
  });
  // A write takes milliseconds, so the text does not change during one.
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      isCentered={isCentered}
      aria-busy={saveState === 'saving'}
      style={styles.indicator}
    >
      {saveState && saveState !== 'failed' ? 'Saved on this device' : ''}
    </AppText>
  );
}

export function SaveFailureBanner() {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const unsavedId = useFillSelector(state => {
    const id = selectEditorResponse(state, editor)?.id;
    return id && state.queue.saveStates[id] === 'failed' ? id : null;
  });
  return unsavedId ? (
    <Banner
      tone="error"
      message="Your latest answers are not saved: this device’s storage is full or blocked. Free some space, or stay here until they are submitted."
      style={styles.banner}
    >
      <Button
        variant="destructiveText"
        label="Save again"
        onPress={() => void dispatch(saveResponse(unsavedId))}
      />
    </Banner>
  ) : null;
}

const styles = StyleSheet.create({
  indicator: { minHeight: TYPOGRAPHY.caption.lineHeight },
  banner: { margin: SPACING.sm },
});
