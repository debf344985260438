import type { QuestionAnalytics } from '@inkfield/core';
import { aggregateAnswers } from './answerAggregates';
import { SUMMARIZERS } from './answerSummaries';
import type { QuestionHistory } from './questionHistory';
import { getScopeCondition, type AnalyticsScope } from './scope';

interface VersionCount {
  templateVersion: number;
  responseCount: number;
  /** By question index, the responses in which a condition hid that question. */
  hiddenCounts: Record<number, number> | null;
}

function countResponsesByVersion(
  scope: AnalyticsScope,
): Promise<VersionCount[]> {
  return scope.queryRows(`
    WITH patterns AS (
      SELECT "templateVersion", "hiddenQuestionIndexes", count(*) FROM responses
      WHERE "templateId" = $templateId AND status = 'submitted'
        AND ${getScopeCondition(scope, 'responses')}
      GROUP BY 1, 2
    ), totals AS (
      SELECT "templateVersion", sum(count)::integer AS "responseCount" FROM patterns GROUP BY 1
    ), hidden AS (
      SELECT "templateVersion", json_object_agg("questionIndex", sum) AS "hiddenCounts" FROM (
        SELECT "templateVersion", "questionIndex", sum(count)
        FROM patterns, unnest("hiddenQuestionIndexes") "questionIndex" GROUP BY 1, 2
      ) counts GROUP BY 1
    )
    SELECT * FROM totals LEFT JOIN hidden USING ("templateVersion")`);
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

export async function listQuestionAnalytics(
  scope: AnalyticsScope,
): Promise<QuestionAnalytics[]> {
  const versionCounts = await countResponsesByVersion(scope);
  const aggregates = await aggregateAnswers(scope);
  return scope.histories.map(history => {
    const { question, summaryKind, isRemoved, section } = history;
    const aggregate = aggregates.get(question.id) ?? { answerCount: 0 };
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
