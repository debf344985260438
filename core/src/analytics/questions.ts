import { describeCondition } from '../conditions';
import {
  formatCount,
  formatDateTime,
  formatMean,
  formatNumber,
  formatPercent,
  formatRespondent,
  type DisplayLocale,
  type LabeledValue,
} from '../format';
import { OTHER_LABEL } from '../questions/choice';
import { QUESTION_RULES } from '../questions/registry';
import type { AnalyticsAnswer, QuestionAnalytics } from '../types/analytics';
import type { VisibilityCondition } from '../types/template';

export interface AnalyticsSection {
  id: string;
  /** Null for the questions before the first section. */
  title: string | null;
  conditionText: string | null;
  entries: { question: QuestionAnalytics; conditionText: string | null }[];
}

/** Groups `questions` by section; removed questions are a section of their own. */
export function listAnalyticsSections(
  questions: readonly QuestionAnalytics[],
): AnalyticsSection[] {
  const questionsById = new Map(questions.map(item => [item.questionId, item]));
  const getConditionText = (condition?: VisibilityCondition): string | null => {
    const source = condition && questionsById.get(condition.questionId);
    return source
      ? describeCondition(condition, { ...source, required: false })
      : null;
  };
  const sections = new Map<string, AnalyticsSection>();
  for (const question of questions) {
    const { section: heading, isRemoved, visibilityCondition } = question;
    const id = isRemoved ? 'removed' : (heading?.id ?? 'first');
    const section = sections.get(id) ?? {
      id,
      title: isRemoved ? 'Removed questions' : (heading?.label ?? null),
      conditionText: getConditionText(heading?.visibilityCondition),
      entries: [],
    };
    section.entries.push({
      question,
      conditionText: getConditionText(visibilityCondition),
    });
    sections.set(id, section);
  }
  return [...sections.values()];
}

/** Returns a line such as "854 answered · 186 skipped". */
export function describeAnswerCounts(
  { answerCount, skippedCount, notAskedCount }: QuestionAnalytics,
  displayLocale?: DisplayLocale,
): string {
  return [
    `${formatNumber(answerCount, displayLocale)} answered`,
    `${formatNumber(skippedCount, displayLocale)} skipped`,
    notAskedCount > 0 &&
      `${formatNumber(notAskedCount, displayLocale)} not asked`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export interface ChartBar {
  /** Undefined for "Other". */
  filterValue?: string;
  label: string;
  isRemoved: boolean;
  /** The share of those who answered, from 0 to 1. */
  ratio: number;
  countText: string;
  percentText: string;
}

/** Rounding must not show a few as none, or most as all. */
function formatShare(ratio: number, displayLocale?: DisplayLocale): string {
  if (ratio > 0 && ratio < 0.005) {
    return `<${formatPercent(0.01, displayLocale)}`;
  }
  return ratio >= 0.995 && ratio < 1
    ? `>${formatPercent(0.99, displayLocale)}`
    : formatPercent(ratio, displayLocale);
}

export function getBarLabel(
  { type, choices }: QuestionAnalytics,
  filterValue: string | undefined,
): string {
  if (filterValue === undefined) {
    return choices?.some(choice => choice.value === OTHER_LABEL)
      ? `${OTHER_LABEL} (own words)`
      : OTHER_LABEL;
  }
  return QUESTION_RULES[type].summaryKind === 'distribution'
    ? `Rated ${filterValue}`
    : filterValue;
}

export function listChartBars(
  question: QuestionAnalytics,
  displayLocale?: DisplayLocale,
): ChartBar[] {
  const { choices = [], otherCount, answerCount } = question;
  const createBar = (
    count: number,
    filterValue?: string,
    isRemoved = false,
  ): ChartBar => {
    const ratio = count / Math.max(answerCount, 1);
    return {
      filterValue,
      label: getBarLabel(question, filterValue),
      isRemoved,
      ratio,
      countText: formatNumber(count, displayLocale),
      percentText: formatShare(ratio, displayLocale),
    };
  };
  const bars = choices.map(({ responseCount, value, isRemoved }) =>
    createBar(responseCount, value, isRemoved),
  );
  return otherCount === undefined ? bars : [...bars, createBar(otherCount)];
}

export function markRemoved({
  label,
  isRemoved,
}: Pick<ChartBar, 'label' | 'isRemoved'>): string {
  return isRemoved ? `${label} (removed)` : label;
}

export function describePercentBase(
  { choices = [], otherCount = 0, answerCount }: QuestionAnalytics,
  displayLocale?: DisplayLocale,
): string {
  const selectionCount = choices.reduce(
    (sum, choice) => sum + choice.responseCount,
    otherCount,
  );
  const base = `Percentages are of the ${formatNumber(answerCount, displayLocale)} who answered.`;
  return selectionCount > answerCount
    ? `${base} Some chose more than one.`
    : base;
}

/** Returns the mean, minimum and maximum, or nothing if `question` has none. */
export function listStatistics(
  { mean, min, max }: QuestionAnalytics,
  displayLocale?: DisplayLocale,
): LabeledValue[] {
  if (mean === undefined || min === undefined || max === undefined) {
    return [];
  }
  // Written in full, a number outside these bounds can have hundreds of digits.
  const formatStatistic = (value: number, format = formatNumber): string =>
    value !== 0 && (Math.abs(value) >= 1e15 || Math.abs(value) < 1e-15)
      ? Number(value.toPrecision(6)).toExponential()
      : format(value, displayLocale);
  return [
    { label: 'Mean', value: formatStatistic(mean, formatMean) },
    { label: 'Minimum', value: formatStatistic(min) },
    { label: 'Maximum', value: formatStatistic(max) },
  ];
}

export interface AnswerListing {
  kind: 'texts' | 'otherTexts' | 'thumbnails';
  itemCount: number;
  /** Such as "12 photos". */
  countText: string;
}

/** Describes the individual answers that are listed under `question`; null if there are none. */
export function getAnswerListing(
  { type, answerCount, otherCount, mediaCount }: QuestionAnalytics,
  displayLocale?: DisplayLocale,
): AnswerListing | null {
  const { summaryKind, mediaKinds: [mediaKind] = [] } = QUESTION_RULES[type];
  const createListing = (
    kind: AnswerListing['kind'],
    noun: string,
    itemCount = 0,
  ): AnswerListing | null =>
    itemCount === 0
      ? null
      : {
          kind,
          itemCount,
          countText: formatCount(itemCount, noun, displayLocale),
        };
  if (summaryKind === 'thumbnails') {
    return createListing(summaryKind, mediaKind ?? 'file', mediaCount);
  }
  return summaryKind === 'texts'
    ? createListing(summaryKind, 'answer', answerCount)
    : createListing('otherTexts', `“${OTHER_LABEL}” answer`, otherCount);
}

/** Of a choice question, only the text of "Other" is listed. */
export function getAnswerText(
  { type }: QuestionAnalytics,
  answer: AnalyticsAnswer,
  displayLocale?: DisplayLocale,
): string {
  const rules = QUESTION_RULES[type];
  return rules.summaryKind === 'choices'
    ? (answer.textValue ?? '')
    : rules.formatValue(answer, {}, displayLocale).join('\n');
}

export function describeAnswerSource(
  { respondentName, submittedAt }: AnalyticsAnswer,
  displayLocale?: DisplayLocale,
): string {
  return `${formatRespondent(respondentName)} · ${formatDateTime(submittedAt, displayLocale)}`;
}
