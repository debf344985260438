import { LIMITS, type SummaryKind } from '@inkfield/core';
import { getScopeCondition, type AnalyticsScope } from './scope';

/** A row of the query for one `SummaryKind`; each query sets only the fields that it needs. */
export interface AnswerAggregate {
  answerCount: number;
  bitCounts?: [version: number, bitIndex: number, count: number][];
  ratingCounts?: [rating: number, count: number][];
  mean?: number;
  min?: number;
  max?: number;
  mediaCount?: number;
}

/** Larger numbers are summed as `numeric`, which is slower but cannot overflow or absorb small terms. */
const MAX_FLOAT_TERM = 1e15;

/** Each query returns a row per question with answers; `source` is its `FROM` and `WHERE` clauses. */
const AGGREGATE_QUERIES: Record<SummaryKind, (source: string) => string> = {
  choices: source => `
    SELECT "questionId", sum("versionCount") FILTER (WHERE "bitIndex" = 0)::integer AS "answerCount",
           json_agg(json_build_array("templateVersion", "bitIndex", "bitCount"))
             FILTER (WHERE "bitCount" > 0) AS "bitCounts"
    FROM (
      SELECT "questionId", "templateVersion", "bitIndex", sum(count) AS "versionCount",
             sum(count) FILTER (WHERE "choiceMask" & (1 << "bitIndex") <> 0) AS "bitCount"
      FROM (SELECT "questionId", "templateVersion", "choiceMask", count(*) ${source} GROUP BY 1, 2, 3) masks,
           generate_series(0, ${LIMITS.maxOptionCount}) "bitIndex"
      GROUP BY 1, 2, 3
    ) bits GROUP BY 1`,
  distribution: source => `
    SELECT "questionId", sum(count)::integer AS "answerCount", min(rating), max(rating),
           sum(rating::numeric * count) / sum(count) AS mean,
           json_agg(json_build_array(rating, count)) AS "ratingCounts"
    FROM (SELECT "questionId", "numberValue" AS rating, count(*) ${source} GROUP BY 1, 2) ratings
    GROUP BY 1`,
  // A direct cast to `numeric` would round to 15 digits.
  statistics: source => `
    SELECT "questionId", count(*)::integer AS "answerCount", min("numberValue"), max("numberValue"), (
      coalesce(sum("numberValue") FILTER (WHERE abs("numberValue") <= ${MAX_FLOAT_TERM}), 0)::text::numeric +
      coalesce(sum("numberValue"::text::numeric) FILTER (WHERE abs("numberValue") > ${MAX_FLOAT_TERM}), 0)
    ) / count(*) AS mean ${source} GROUP BY 1`,
  texts: source => `
    SELECT "questionId", count(*)::integer AS "answerCount" ${source} GROUP BY 1`,
  thumbnails: source => `
    SELECT "questionId", count(DISTINCT "responseId")::integer AS "answerCount",
           count(*)::integer AS "mediaCount" ${source} GROUP BY 1`,
};

/** By default PostgreSQL runs a statement in two workers and their leader. */
const PROCESS_COUNT = 3;

/** Groups the questions of `scope` by query. A group has at most 1 / `PROCESS_COUNT` of them, rounded up. */
function groupQuestionIds({
  histories,
}: AnalyticsScope): [SummaryKind, string[]][] {
  const maxGroupSize = Math.ceil(histories.length / PROCESS_COUNT);
  const groups: [SummaryKind, string[]][] = [];
  for (const { summaryKind, question } of histories) {
    const group = groups.find(
      ([kind, ids]) => kind === summaryKind && ids.length < maxGroupSize,
    );
    if (group) {
      group[1].push(question.id);
    } else {
      groups.push([summaryKind, [question.id]]);
    }
  }
  return groups;
}

/** Returns the aggregates of each of `scopes` by question ID; a question without answers is absent. */
export async function aggregateAnswers(
  scopes: readonly [AnalyticsScope, ...AnalyticsScope[]],
): Promise<Map<string, AnswerAggregate>[]> {
  const bind: Record<string, string[]> = {};
  const queries = scopes.flatMap((scope, scopeIndex) =>
    groupQuestionIds(scope).map(([summaryKind, questionIds], groupIndex) => {
      const parameterName = `questionIds${scopeIndex}_${groupIndex}`;
      bind[parameterName] = questionIds;
      const source = `FROM answers
        WHERE "questionId" = ANY($${parameterName}::uuid[]) AND ${getScopeCondition(scope)}`;
      return `SELECT ${scopeIndex} AS "scopeIndex", "questionId", to_json(a) AS aggregate
        FROM (${AGGREGATE_QUERIES[summaryKind](source)}) a`;
    }),
  );
  const rows =
    queries.length === 0
      ? []
      : await scopes[0].queryRows<{
          scopeIndex: number;
          questionId: string;
          aggregate: AnswerAggregate;
        }>(queries.join(' UNION ALL '), bind);
  return scopes.map(
    (_, scopeIndex) =>
      new Map(
        rows
          .filter(row => row.scopeIndex === scopeIndex)
          .map(row => [row.questionId, row.aggregate]),
      ),
  );
}
