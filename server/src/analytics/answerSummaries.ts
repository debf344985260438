import {
  DEFAULT_RATING_MAX,
  type AnswerSummary,
  type ChoiceCount,
  type Question,
  type SummaryKind,
} from '@inkfield/core';
import type { AnswerAggregate } from './answerAggregates';
import { getOptionAtBit } from './choiceMasks';
import type { QuestionHistory } from './questionHistory';

/** Lists the values of the latest revision, then those that only earlier revisions offered. */
function listChoiceCounts(
  history: QuestionHistory,
  listValues: (question: Question) => string[],
  countsByValue: ReadonlyMap<string | undefined, number>,
): ChoiceCount[] {
  const currentValues = listValues(history.question);
  const allValues = new Set(
    [...history.revisions.values()].flatMap(({ question }) =>
      listValues(question),
    ),
  );
  return [...allValues].map(value => ({
    value,
    responseCount: countsByValue.get(value) ?? 0,
    ...(!currentValues.includes(value) && { isRemoved: true }),
  }));
}

function summarizeChoices(
  { answerCount, bitCounts }: AnswerAggregate,
  history: QuestionHistory,
): AnswerSummary {
  const { revisions } = history;
  // The key of "Other" is undefined, since an option can have any text.
  const countsByOption = new Map<string | undefined, number>();
  for (const [version, bitIndex, count] of bitCounts ?? []) {
    const options = revisions.get(version)?.question.options ?? [];
    const option = getOptionAtBit(options, bitIndex);
    countsByOption.set(option, (countsByOption.get(option) ?? 0) + count);
  }
  const hasOther = [...revisions.values()].some(
    ({ question }) => question.allowOther,
  );
  return {
    answerCount,
    choices: listChoiceCounts(
      history,
      ({ options = [] }) => options,
      countsByOption,
    ),
    ...(hasOther && { otherCount: countsByOption.get(undefined) ?? 0 }),
  };
}

function summarizeStatistics({
  answerCount,
  mean,
  min,
  max,
}: AnswerAggregate): AnswerSummary {
  return { answerCount, mean, min, max };
}

function listRatings({ ratingMax = DEFAULT_RATING_MAX }: Question): string[] {
  return Array.from({ length: ratingMax }, (_, index) => String(index + 1));
}

export const SUMMARIZERS: Record<
  SummaryKind,
  (aggregate: AnswerAggregate, history: QuestionHistory) => AnswerSummary
> = {
  choices: summarizeChoices,
  statistics: summarizeStatistics,
  distribution: (aggregate, history) => ({
    ...summarizeStatistics(aggregate),
    choices: listChoiceCounts(
      history,
      listRatings,
      new Map(
        aggregate.ratingCounts?.map(([rating, count]) => [
          String(rating),
          count,
        ]),
      ),
    ),
  }),
  texts: ({ answerCount }) => ({ answerCount }),
  thumbnails: ({ answerCount, mediaCount = 0 }) => ({
    answerCount,
    mediaCount,
  }),
};
