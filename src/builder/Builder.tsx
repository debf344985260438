import type { Template } from '@inkfield/core';
import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import UpgradePrompt from '../billing/UpgradePrompt';
import Banner from '../components/Banner';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import Screen from '../components/Screen';
import { SPACING } from '../theme';
import { useIsWide } from '../theme/useIsWide';
import AddQuestionButton from './AddQuestionButton';
import BuilderStatus from './BuilderStatus';
import LeaveGuard from './LeaveGuard';
import QuestionList from './list/QuestionList';
import { PreviewModal, PreviewPanel } from './preview/PreviewPanel';
import PublishButton from './PublishButton';
import SaveFailureNotice from './SaveFailureNotice';
import {
  builderActions,
  useBuilderSelector,
  useBuilderStore,
} from './state/builderStore';
import { copySavedTemplate } from './state/initialCopy';
import {
  EditCommandsContext,
  useCreateEditCommands,
} from './state/useEditCommands';
import { useTemplateSaving } from './state/useTemplateSaving';
import { useWorkingCopyStorage } from './state/useWorkingCopyStorage';

/** Fits "New survey" at full size beside Back, Undo, Preview and Save. */
const FULL_HEADER_MIN_WIDTH = 390;

interface BuilderProps {
  userId: string;
  workingCopyId: string;
  /** The server's version as last seen, which may come from the device cache. */
  savedTemplate?: Template;
}

export default function Builder({
  userId,
  workingCopyId,
  savedTemplate,
}: BuilderProps) {
  const store = useBuilderStore();
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const commands = useCreateEditCommands(savedTemplate);
  const saving = useTemplateSaving();
  const hasStorageFailed = useWorkingCopyStorage(userId, workingCopyId);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const title = useBuilderSelector(
    ({ base, template }) => `${base ? 'Edit' : 'New'} ${template.kind}`,
  );
  const canUndo = useBuilderSelector(state => state.undoStack.length > 0);
  const upgradeFeature = useBuilderSelector(state => state.upgradeFeature);

  // A newer version replaces a stale one unless there are edits, which meet it on Save.
  useEffect(() => {
    const { base, isDirty } = store.getState();
    if (
      !isDirty &&
      base &&
      savedTemplate?.id === base.templateId &&
      savedTemplate.version > base.version
    ) {
      store.dispatch(
        builderActions.versionLoaded(copySavedTemplate(savedTemplate)),
      );
    }
  }, [savedTemplate, store]);

  const saveEdits = (): Promise<boolean> => saving.saveTemplate('save');
  const publishButton = (
    <PublishButton
      status={savedTemplate?.status ?? 'draft'}
      saving={saving}
      style={isWide && styles.headerButton}
    />
  );
  const actions = (
    <>
      {canUndo && (
        <IconButton
          icon="undo"
          label="Undo last change"
          onPress={commands.undoEdit}
        />
      )}
      {!isWide && (
        <IconButton
          icon="preview"
          label="Preview"
          onPress={() => setIsPreviewOpen(true)}
        />
      )}
      <Button
        variant={isWide ? 'outlined' : 'text'}
        label="Save"
        isLoading={saving.pendingIntent === 'save'}
        onPress={() => void saveEdits()}
      />
      {isWide && publishButton}
    </>
  );

  return (
    <EditCommandsContext value={commands}>
      <Screen
        title={title}
        isCompact={width < FULL_HEADER_MIN_WIDTH * fontScale}
        actions={actions}
        width={isWide ? 'wideColumn' : 'column'}
        isScrollable={false}
      >
        <GestureHandlerRootView style={styles.columns}>
          <View style={styles.editorColumn}>
            <QuestionList />
            <View style={styles.footer}>
              {hasStorageFailed && (
                <Banner
                  tone="error"
                  message="This device could not keep a copy of your edits. Save before you leave."
                />
              )}
              <SaveFailureNotice
                saving={saving}
                onDiscardEdits={() =>
                  savedTemplate &&
                  store.dispatch(
                    builderActions.versionLoaded(
                      copySavedTemplate(savedTemplate),
                    ),
                  )
                }
              />
              <BuilderStatus />
              <Row>
                <AddQuestionButton />
                {!isWide && publishButton}
              </Row>
            </View>
          </View>
          {isWide && <PreviewPanel />}
        </GestureHandlerRootView>
      </Screen>
      {isPreviewOpen && !isWide && (
        <PreviewModal onClose={() => setIsPreviewOpen(false)} />
      )}
      {upgradeFeature && (
        <UpgradePrompt
          feature={upgradeFeature}
          onClose={() =>
            store.dispatch(builderActions.upgradePromptToggled(null))
          }
        />
      )}
      <LeaveGuard isStoredOnDevice={!hasStorageFailed} onSave={saveEdits} />
    </EditCommandsContext>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  editorColumn: { flex: 1 },
  headerButton: { marginHorizontal: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
