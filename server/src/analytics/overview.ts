import type { Analytics, QuestionAnalytics } from '@inkfield/core';
import type { AppContext } from '../context';
import { listQuestionAnalytics } from './questionAnalytics';
import { countResponsesPerDay } from './responsesPerDay';
import type { AnalyticsScope } from './scope';

async function countDrafts({ queryRows }: AnalyticsScope): Promise<number> {
  // Unlike `status <> 'submitted'`, a list of statuses is an index condition.
  const [row] = await queryRows<{ count: number }>(`
    SELECT count(*)::integer FROM responses
    WHERE "templateId" = $templateId AND status IN ('draft', 'submitting', 'failed') AND "isViaLink"
      AND "startedAt" >= $startTime AND "startedAt" < $endTime`);
  return row?.count ?? 0;
}

async function summarizeFilterQuestion(
  scope: AnalyticsScope,
): Promise<QuestionAnalytics | undefined> {
  const [filterQuestion] = await listQuestionAnalytics({
    ...scope,
    answerCondition: undefined,
    histories: scope.histories.filter(
      ({ question }) => question.id === scope.filter.filterQuestionId,
    ),
  });
  return filterQuestion;
}

export async function getAnalytics(
  { clock }: AppContext,
  scope: AnalyticsScope,
): Promise<Analytics> {
  const responsesPerDay = await countResponsesPerDay(scope, clock.now());
  const totalResponses = responsesPerDay.reduce(
    (sum, day) => sum + day.responseCount,
    0,
  );
  const figures = {
    title: scope.template.title,
    totalResponses,
    responsesPerDay,
    questions: await listQuestionAnalytics(scope),
  };
  // The server has no answers of drafts, so an answer filter cannot apply to them.
  if (scope.answerCondition) {
    return {
      ...figures,
      draftCount: null,
      completionRate: null,
      filterQuestion: await summarizeFilterQuestion(scope),
    };
  }
  const draftCount = await countDrafts(scope);
  const startedCount = totalResponses + draftCount;
  return {
    ...figures,
    draftCount,
    completionRate: startedCount === 0 ? null : totalResponses / startedCount,
  };
}
