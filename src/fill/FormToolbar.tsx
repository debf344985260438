import { lazy, memo, Suspense, useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import ProgressBar from '../components/ProgressBar';
import { defineStyles, RADII, SPACING } from '../theme';
import { importWithRetry } from '../utils/importWithRetry';
import { isLongForm } from './formStructure';
import { useEditor, useFillSelector } from './hooks';
import { SaveFailureBanner, SaveIndicator } from './SaveStatus';
import { selectProgress } from './selectors';

const SectionDialog = lazy(() =>
  importWithRetry(() => import('./SectionDialog')),
);

function AnswerProgress() {
  const styles = useStyles();
  const editor = useEditor();
  const [answeredCount, questionCount] = useFillSelector(state => {
    const progress = selectProgress(state, editor);
    return [progress.answeredCount, progress.questionCount] as const;
  });
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="label">{`${answeredCount} of ${questionCount} answered`}</AppText>
        <SaveIndicator />
      </View>
      <ProgressBar
        label="Questions answered"
        ratio={answeredCount / Math.max(questionCount, 1)}
      />
    </View>
  );
}

export default memo(function FormToolbar() {
  const styles = useStyles();
  const { form } = useEditor();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SaveFailureBanner />
      {isLongForm(form) && (
        <View style={styles.toolbar}>
          <AnswerProgress />
          {form.questions.some(({ type }) => type === 'section') && (
            <Button
              variant="tonal"
              label="Sections"
              onPress={() => setIsDialogOpen(true)}
            />
          )}
        </View>
      )}
      {isDialogOpen && (
        <Suspense>
          <SectionDialog onClose={() => setIsDialogOpen(false)} />
        </Suspense>
      )}
    </>
  );
});

const useStyles = defineStyles(palette => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.outlineVariant,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  progress: { flex: 1, gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
