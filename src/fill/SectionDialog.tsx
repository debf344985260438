import { isAnswered, type Question } from '@inkfield/core';
import { StyleSheet, View } from 'react-native';
import AppIcon from '../components/AppIcon';
import Dialog from '../components/Dialog';
import ListRow from '../components/ListRow';
import type { LocalResponse } from '../queue/localResponse';
import { SPACING } from '../theme';
import { editorUpdated } from './editorSlice';
import { useEditor, useFillDispatch, useFillSelector } from './hooks';
import { selectProgress, selectValues } from './selectors';

interface SectionProgress {
  section: Question;
  questionCount: number;
  answeredCount: number;
}

function listSections(
  visibleQuestions: Iterable<Question>,
  values: LocalResponse['values'],
): SectionProgress[] {
  const sections: SectionProgress[] = [];
  for (const question of visibleQuestions) {
    const progress = sections.at(-1);
    if (question.type === 'section') {
      sections.push({ section: question, questionCount: 0, answeredCount: 0 });
    } else if (progress) {
      progress.questionCount += 1;
      progress.answeredCount += Number(isAnswered(values[question.id]));
    }
  }
  return sections;
}

export default function SectionDialog({ onClose }: { onClose: () => void }) {
  const dispatch = useFillDispatch();
  const editor = useEditor();
  const { visibleQuestions, values } = useFillSelector(state => ({
    visibleQuestions: selectProgress(state, editor).visibleQuestions,
    values: selectValues(state, editor),
  }));

  const openSection = (questionId: string): void => {
    onClose();
    const { editorId } = editor;
    dispatch(editorUpdated({ editorId, scrollRequest: { questionId } }));
  };

  return (
    <Dialog title="Go to section" onClose={onClose}>
      <View style={styles.list}>
        {listSections(visibleQuestions, values).map(
          ({ section, questionCount, answeredCount }) => (
            <ListRow
              key={section.id}
              title={section.label}
              subtitle={`${answeredCount} of ${questionCount} answered`}
              onPress={() => openSection(section.id)}
            >
              {answeredCount === questionCount && (
                <AppIcon name="success" color="success" />
              )}
            </ListRow>
          ),
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACING.md } });
