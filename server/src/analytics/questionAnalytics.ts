import type { Analytics, QuestionAnalytics } from '@inkfield/core';
import { aggregateAnswers, type AnswerAggregate } from './answerAggregates';
import { SUMMARIZERS } from './answerSummaries';
import type { QuestionHistory } from './questionHistory';
import {
  getMatchCondition,
  getTimeCondition,
  type AnalyticsScope,
} from './scope';

interface VersionCount {
  templateVersion: number;
  /** Whether these responses match the answer filter. */
  isMatch: boolean;
  responseCount: number;
  /** By question index, the responses in which a condition hid that question. */
  hiddenCounts: Record<number, number> | null;
}

function countResponsesByVersion(
  scope: AnalyticsScope,
): Promise<VersionCount[]> {
  return scope.queryRows(`
    WITH patterns AS (
      SELECT "templateVersion", ${getMatchCondition(scope, 'id')} AS "isMatch", "hiddenQuestionIndexes", count(*)
      FROM responses WHERE "templateId" = $templateId AND status = 'submitted' AND ${getTimeCondition(scope)}
      GROUP BY 1, 2, 3
    ), totals AS (
      SELECT "templateVersion", "isMatch", sum(count)::integer AS "responseCount" FROM patterns GROUP BY 1, 2
    ), hidden AS (
      SELECT "templateVersion", "isMatch", json_object_agg("questionIndex", sum) AS "hiddenCounts" FROM (
        SELECT "templateVersion", "isMatch", "questionIndex", sum(count)
        FROM patterns, unnest("hiddenQuestionIndexes") "questionIndex" GROUP BY 1, 2, 3
      ) counts GROUP BY 1, 2
    )
    SELECT * FROM totals LEFT JOIN hidden USING ("templateVersion", "isMatch")`);
}

function countExposure(
  { revisions }: QuestionHistory,
  versionCounts: readonly VersionCount[],
): { askedCount: number; notAskedCount: number } {
  const exposure = { askedCount: 0, notAskedCount: 0 };
  for (const versionCount of versionCounts) {
    const { templateVersion, responseCount, hiddenCounts } = versionCount;
    const revision = revisions.get(templateVersion);
    const notAskedCount = revision
      ? (hiddenCounts?.[revision.index] ?? 0)
      : responseCount;
    exposure.askedCount += responseCount - notAskedCount;
    exposure.notAskedCount += notAskedCount;
  }
  return exposure;
}

function listQuestionAnalytics(
  scope: AnalyticsScope,
  versionCounts: readonly VersionCount[],
  aggregates?: Map<string, AnswerAggregate>,
): QuestionAnalytics[] {
  return scope.histories.map(history => {
    const { question, summaryKind, isRemoved, section } = history;
    const aggregate = aggregates?.get(question.id) ?? { answerCount: 0 };
    const { askedCount, notAskedCount } = countExposure(history, versionCounts);
    return {
      questionId: question.id,
      type: question.type,
      label: question.label,
      isRemoved,
      section: section && {
        id: section.id,
        label: section.label,
        visibilityCondition: section.visibilityCondition,
      },
      visibilityCondition: question.visibilityCondition,
      ...SUMMARIZERS[summaryKind](aggregate, history),
      skippedCount: askedCount - aggregate.answerCount,
      notAskedCount,
    };
  });
}

/** The question of an answer filter is also summarized without that filter, so that its other bars remain. */
export async function summarizeQuestions(
  scope: AnalyticsScope,
): Promise<Pick<Analytics, 'questions' | 'filterQuestion'>> {
  const filterQuestionScope = {
    ...scope,
    answerCondition: undefined,
    histories: scope.histories.filter(
      ({ question }) => question.id === scope.filter.filterQuestionId,
    ),
  };
  const versionCounts = await countResponsesByVersion(scope);
  const [aggregates, filterQuestionAggregates] = await aggregateAnswers([
    scope,
    filterQuestionScope,
  ]);
  return {
    questions: listQuestionAnalytics(
      scope,
      versionCounts.filter(count => count.isMatch),
      aggregates,
    ),
    filterQuestion: listQuestionAnalytics(
      filterQuestionScope,
      versionCounts,
      filterQuestionAggregates,
    )[0],
  };
}
