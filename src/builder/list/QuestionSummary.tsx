import { StyleSheet, View } from 'react-native';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { QUESTION_VIEWS } from '../../questions/registry';
import { RADII, SPACING } from '../../theme';
import { describeQuestionCondition } from '../model/conditions';
import { getDisplayLabel } from '../model/conversion';
import type { EditableQuestion } from '../model/editableTemplate';

interface QuestionSummaryProps {
  question: EditableQuestion;
  source?: EditableQuestion;
  errorMessage?: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** The header of a question card, which expands and collapses it. */
export default function QuestionSummary({
  question,
  source,
  errorMessage,
  isExpanded,
  onPress,
}: QuestionSummaryProps) {
  const { icon, title } = QUESTION_VIEWS[question.type];
  const isSection = question.type === 'section';
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.text}>
        <AppText
          variant={isSection ? 'section' : 'strong'}
          color={isSection ? 'onPrimaryContainer' : 'onSurface'}
          numberOfLines={isExpanded ? 1 : 2}
        >
          {getDisplayLabel(question)}
        </AppText>
        <View style={styles.detail}>
          <AppIcon name={icon} size={16} />
          <AppText variant="hint" color="onSurfaceVariant" style={styles.text}>
            {question.required ? `${title} · Required` : title}
          </AppText>
        </View>
        {source && (
          <View style={styles.detail}>
            <AppIcon name="condition" color="primary" size={16} />
            <AppText
              variant="hint"
              color="primary"
              numberOfLines={3}
              style={styles.text}
            >
              {describeQuestionCondition(question, source)}
            </AppText>
          </View>
        )}
        {!!errorMessage && (
          <AppText variant="hint" color="error">
            {errorMessage}
          </AppText>
        )}
      </View>
      <AppIcon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: -SPACING.sm,
    paddingVertical: 12,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { flex: 1, gap: 2 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
