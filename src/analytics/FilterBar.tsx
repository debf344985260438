import {
  getBarLabel,
  OTHER_LABEL,
  type AnswerFilter,
  type QuestionAnalytics,
} from '@inkfield/core';
import { ActivityIndicator, View } from 'react-native';
import type { AnalyticsQuery, ChangeFilter } from '../api/analytics';
import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import DateRangeFilter from '../components/DateRangeFilter';
import Row from '../components/Row';
import Touchable from '../components/Touchable';
import { defineStyles, RADII, SIZES, SPACING, usePalette } from '../theme';

export const ALL_ANSWERS: AnswerFilter = {
  filterQuestionId: undefined,
  filterValue: undefined,
};

interface FilterBarProps {
  query: AnalyticsQuery;
  /** Absent while the figures are not loaded. */
  questions?: readonly QuestionAnalytics[];
  isLoading: boolean;
  onChange: ChangeFilter;
}

export default function FilterBar({
  query,
  questions,
  isLoading,
  onChange,
}: FilterBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { filterQuestionId, filterValue } = query;
  const question = questions?.find(
    item => item.questionId === filterQuestionId,
  );
  const questionLabel = question?.label ?? 'Answer';
  const valueLabel = question
    ? getBarLabel(question, filterValue)
    : (filterValue ?? OTHER_LABEL);
  const spinner = isLoading && (
    <ActivityIndicator aria-label="Loading" color={palette.primary} />
  );
  return (
    <Row>
      <DateRangeFilter value={query} onChange={onChange} />
      {filterQuestionId ? (
        <Touchable
          aria-label={`Clear filter: ${questionLabel} ${valueLabel}`}
          onPress={() => onChange(ALL_ANSWERS)}
          style={[styles.answerFilter, styles.activeFilter]}
        >
          <View style={styles.text}>
            <AppText
              variant="caption"
              color="onPrimaryContainer"
              numberOfLines={1}
            >
              {questionLabel}
            </AppText>
            <AppText
              variant="strong"
              color="onPrimaryContainer"
              numberOfLines={1}
            >
              {valueLabel}
            </AppText>
          </View>
          {spinner || (
            <AppIcon name="close" color="onPrimaryContainer" size={20} />
          )}
        </Touchable>
      ) : (
        <View style={styles.answerFilter}>
          {spinner ||
            (questions?.some(item => item.choices && item.answerCount > 0) && (
              <AppText
                variant="hint"
                color="onSurfaceVariant"
                style={styles.text}
              >
                Choose a bar to filter by it.
              </AppText>
            ))}
        </View>
      )}
    </Row>
  );
}

const useStyles = defineStyles(palette => ({
  answerFilter: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    maxWidth: SIZES.narrowColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  activeFilter: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.dialog,
    backgroundColor: palette.primaryContainer,
  },
  text: { flex: 1 },
}));
