import { memo } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { defineStyles, RADII, SPACING } from '../../theme';
import QuestionEditor from '../editors/QuestionEditor';
import { validateEditableQuestion } from '../model/validation';
import {
  builderActions,
  useBuilderSelector,
  useBuilderStore,
} from '../state/builderStore';
import { selectQuestion } from '../state/selectors';
import DragHandle from './DragHandle';
import QuestionSummary from './QuestionSummary';

interface QuestionListItemProps {
  questionKey: number;
  onMeasure: (key: number, event: LayoutChangeEvent) => void;
}

/** Subscribes to its own question, so that a keystroke renders no other card. */
export default memo(function QuestionListItem({
  questionKey: key,
  onMeasure,
}: QuestionListItemProps) {
  const styles = useStyles();
  const store = useBuilderStore();
  const question = useBuilderSelector(state => selectQuestion(state, key));
  const source = useBuilderSelector(state =>
    selectQuestion(state, question?.condition?.sourceKey),
  );
  const isExpanded = useBuilderSelector(state => state.selection?.key === key);
  const wasRefused = useBuilderSelector(
    state => !!state.invalidKeys?.includes(key),
  );
  if (!question) {
    return null;
  }
  const errors = wasRefused ? validateEditableQuestion(question, source) : {};
  const [errorMessage] = Object.values(errors);
  return (
    <View style={styles.row} onLayout={event => onMeasure(key, event)}>
      <View
        style={[
          styles.card,
          question.type === 'section' && styles.sectionCard,
          isExpanded && styles.expandedCard,
          !!errorMessage && styles.invalidCard,
        ]}
      >
        <View style={styles.header}>
          <DragHandle />
          <QuestionSummary
            question={question}
            source={source}
            // In a tall card, any field but the label may be out of view.
            errorMessage={isExpanded && errors.label ? undefined : errorMessage}
            isExpanded={isExpanded}
            onPress={() =>
              store.dispatch(
                builderActions.selectionChanged(isExpanded ? null : { key }),
              )
            }
          />
        </View>
        {isExpanded && (
          <QuestionEditor question={question} source={source} errors={errors} />
        )}
      </View>
    </View>
  );
});

const useStyles = defineStyles(palette => ({
  row: { paddingVertical: SPACING.xs },
  card: {
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
  },
  sectionCard: {
    borderColor: palette.primaryContainer,
    backgroundColor: palette.primaryContainer,
  },
  expandedCard: {
    borderColor: palette.primary,
    backgroundColor: palette.surface,
  },
  invalidCard: { borderColor: palette.error },
  header: { flexDirection: 'row' },
}));
