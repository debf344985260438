import {
  DAILY_CHART_TITLE,
  describeAnswerCounts,
  describeAnswerSource,
  describeDailyChart,
  describePercentBase,
  formatDateRange,
  formatZonedDateTime,
  getAnswerListing,
  getAnswerText,
  getBarLabel,
  listAnalyticsSections,
  listChartBars,
  listKeyFigures,
  listStatistics,
  markRemoved,
  type Analytics,
  type AnalyticsAnswer,
  type AnalyticsFilter,
  type DisplayLocale,
  type QuestionAnalytics,
  type ValuesByQuestionId,
} from '@inkfield/core';

const MAX_EXCERPT_LENGTH = 1000;

function createExcerpt(text: string): string {
  const characters = [...text];
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : text;
}

function createQuestionData(
  question: QuestionAnalytics,
  answers: readonly AnalyticsAnswer[],
  displayLocale: DisplayLocale,
): object {
  const listing = getAnswerListing(question, displayLocale);
  return {
    label: markRemoved(question),
    countsText: describeAnswerCounts(question, displayLocale),
    statistics: listStatistics(question, displayLocale),
    bars: listChartBars(question, displayLocale).map(bar => ({
      ...bar,
      label: markRemoved(bar),
    })),
    baseText: describePercentBase(question, displayLocale),
    listing: listing && {
      kind: listing.kind,
      title:
        answers.length < listing.itemCount
          ? `The newest ${answers.length} of ${listing.countText}`
          : listing.countText,
      answers: answers.map(answer => ({
        id: answer.id,
        text: createExcerpt(getAnswerText(question, answer, displayLocale)),
        source: describeAnswerSource(answer, displayLocale),
      })),
    },
  };
}

interface ReportContent {
  analytics: Analytics;
  filter: AnalyticsFilter;
  answersByQuestionId: ValuesByQuestionId<AnalyticsAnswer>;
  createdAt: Date;
}

/** Returns the `data` of templates/report.typ, with every figure formatted. */
export function createReportData(
  { analytics, filter, answersByQuestionId, createdAt }: ReportContent,
  displayLocale: DisplayLocale,
): object {
  const { responsesPerDay, questions, filterQuestion } = analytics;
  return {
    subtitle: `${formatDateRange(filter, displayLocale)} · Report created ${formatZonedDateTime(createdAt.toISOString(), displayLocale)}`,
    answerFilter: filterQuestion
      ? {
          label: filterQuestion.label,
          value: getBarLabel(filterQuestion, filter.filterValue),
        }
      : null,
    keyFigures: listKeyFigures(analytics, displayLocale),
    dailyChart:
      responsesPerDay.length === 0
        ? null
        : {
            ...describeDailyChart(responsesPerDay, displayLocale),
            title: DAILY_CHART_TITLE,
            counts: responsesPerDay.map(day => day.responseCount),
          },
    sections: listAnalyticsSections(questions).map(section => ({
      ...section,
      entries: section.entries.map(({ question, conditionText }) => ({
        conditionText,
        ...createQuestionData(
          question,
          answersByQuestionId[question.questionId] ?? [],
          displayLocale,
        ),
      })),
    })),
  };
}
