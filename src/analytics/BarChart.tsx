import {
  describePercentBase,
  listChartBars,
  markRemoved,
  type AnswerFilter,
  type ChartBar,
  type QuestionAnalytics,
} from '@inkfield/core';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ChangeFilter } from '../api/analytics';
import AppIcon from '../components/AppIcon';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { defineStyles, RADII, SIZES, SPACING, usePalette } from '../theme';
import { ALL_ANSWERS } from './FilterBar';

const BAR_HEIGHT = 12;
const BAR_RADIUS = 4;

interface BarProps {
  bar: ChartBar;
  isSelected: boolean;
  /** Another bar of the chart is selected. */
  isExcluded: boolean;
  onPress: () => void;
}

function Bar({ bar, isSelected, isExcluded, onPress }: BarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const label = markRemoved(bar);
  return (
    <Touchable
      aria-label={`${label}: ${bar.countText}, ${bar.percentText}${isSelected ? ', filter on' : ''}`}
      onPress={onPress}
      style={[styles.bar, isSelected && styles.selectedBar]}
    >
      <View style={styles.labels}>
        {isSelected && (
          <AppIcon name="filter" color="onPrimaryContainer" size={20} />
        )}
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="strong">{bar.countText}</AppText>
        <AppText color="onSurfaceVariant" style={styles.percent}>
          {bar.percentText}
        </AppText>
      </View>
      <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
        <Rect
          width="100%"
          height={BAR_HEIGHT}
          rx={BAR_RADIUS}
          fill={isSelected ? palette.surface : palette.surfaceVariant}
        />
        <Rect
          width={`${(bar.ratio * 100).toFixed(2)}%`}
          height={BAR_HEIGHT}
          rx={BAR_RADIUS}
          fill={
            isExcluded || (bar.isRemoved && !isSelected)
              ? palette.outline
              : palette.primary
          }
        />
      </Svg>
    </Touchable>
  );
}

interface BarChartProps {
  question: QuestionAnalytics;
  filter: AnswerFilter;
  onChangeFilter: ChangeFilter;
}

/** Pressing a bar filters by it, and pressing it again clears the filter. */
export default function BarChart({
  question,
  filter,
  onChangeFilter,
}: BarChartProps) {
  const styles = useStyles();
  const filterQuestionId = question.questionId;
  const isFilterQuestion = filter.filterQuestionId === filterQuestionId;
  return (
    <>
      <View style={styles.bars}>
        {listChartBars(question).map(bar => {
          const { filterValue } = bar;
          const isSelected =
            isFilterQuestion && filter.filterValue === filterValue;
          return (
            <Bar
              key={filterValue ?? ''}
              bar={bar}
              isSelected={isSelected}
              isExcluded={isFilterQuestion && !isSelected}
              onPress={() =>
                onChangeFilter(
                  isSelected ? ALL_ANSWERS : { filterQuestionId, filterValue },
                )
              }
            />
          );
        })}
      </View>
      {question.answerCount > 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {describePercentBase(question)}
        </AppText>
      )}
    </>
  );
}

const useStyles = defineStyles(palette => ({
  bars: { margin: -SPACING.sm },
  bar: {
    minHeight: SIZES.touchTarget,
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingTop: SPACING.xs,
    borderRadius: RADII.chip,
  },
  selectedBar: { backgroundColor: palette.primaryContainer },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  percent: { minWidth: 44, textAlign: 'right' },
}));
