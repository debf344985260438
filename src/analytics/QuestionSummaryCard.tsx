import {
  describeAnswerCounts,
  getAnswerListing,
  markRemoved,
  type QuestionAnalytics,
} from '@inkfield/core';
import { StyleSheet, View } from 'react-native';
import type { AnalyticsQuery, ChangeFilter } from '../api/analytics';
import AppText from '../components/AppText';
import Card from '../components/Card';
import { SPACING } from '../theme';
import AnswerList from './AnswerList';
import BarChart from './BarChart';
import { ALL_ANSWERS } from './FilterBar';
import Statistics from './Statistics';

interface QuestionSummaryCardProps {
  question: QuestionAnalytics;
  conditionText: string | null;
  query: AnalyticsQuery;
  onChangeFilter: ChangeFilter;
}

export default function QuestionSummaryCard({
  question,
  conditionText,
  query,
  onChangeFilter,
}: QuestionSummaryCardProps) {
  const label = markRemoved(question);
  const listing = getAnswerListing(question);
  const isFilterQuestion = question.questionId === query.filterQuestionId;
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="section" headingLevel={3}>
          {label}
        </AppText>
        {!!conditionText && (
          <AppText variant="hint" color="onSurfaceVariant">
            {conditionText}
          </AppText>
        )}
        <AppText variant="hint" color="onSurfaceVariant">
          {describeAnswerCounts(question)}
        </AppText>
      </View>
      <Statistics question={question} />
      {question.choices && (
        <BarChart
          question={question}
          filter={query}
          onChangeFilter={onChangeFilter}
        />
      )}
      {listing && (
        <AnswerList
          question={question}
          listing={listing}
          query={isFilterQuestion ? { ...query, ...ALL_ANSWERS } : query}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { gap: SPACING.xs },
});
