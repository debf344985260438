import { LIMITS, type SummaryKind } from '@inkfield/core';
import { getScopeCondition, type AnalyticsScope } from './scope';

/** A row of the query for one `SummaryKind`; each query sets only the fields that it needs. */
export interface AnswerAggregate {
  answerCount: number;
  bitCounts?: [version: number, bitIndex: number, count: number][] | null;
  ratingCounts?: [rating: number, count: number][] | null;
  /** A PostgreSQL `numeric`. */
  mean?: string | null;
  min?: number | null;
  max?: number | null;
  mediaCount?: number;
}

/** Larger numbers are summed as `numeric`, which is slower but cannot overflow or absorb small terms. */
const MAX_FLOAT_TERM = 1e15;

/** Each query returns one row; `source` is the `FROM` and `WHERE` clauses of one question's answers. */
const AGGREGATE_QUERIES: Record<SummaryKind, (source: string) => string> = {
  choices: source => `
    WITH masks AS (SELECT "templateVersion", "choiceMask", count(*) ${source} GROUP BY 1, 2),
    bits AS (
      SELECT json_build_array("templateVersion", "bitIndex", sum(count)) AS entry
      FROM masks, generate_series(0, ${LIMITS.maxOptionCount}) "bitIndex"
      WHERE "choiceMask" & (1 << "bitIndex") <> 0 GROUP BY "templateVersion", "bitIndex"
    )
    SELECT coalesce(sum(count), 0)::integer AS "answerCount",
           (SELECT json_agg(entry) FROM bits) AS "bitCounts"
    FROM masks`,
  distribution: source => `
    SELECT coalesce(sum(count), 0)::integer AS "answerCount", min(rating), max(rating),
           sum(rating::numeric * count) / sum(count) AS mean,
           json_agg(json_build_array(rating, count)) AS "ratingCounts"
    FROM (SELECT "numberValue" AS rating, count(*) ${source} GROUP BY 1) ratings`,
  statistics: source => `
    SELECT count(*)::integer AS "answerCount", min("numberValue"), max("numberValue"), (
      coalesce(sum("numberValue") FILTER (WHERE abs("numberValue") <= ${MAX_FLOAT_TERM}), 0)::text::numeric +
      coalesce(sum("numberValue"::text::numeric) FILTER (WHERE abs("numberValue") > ${MAX_FLOAT_TERM}), 0)
    ) / nullif(count(*), 0) AS mean ${source}`,
  texts: source => `SELECT count(*)::integer AS "answerCount" ${source}`,
  thumbnails: source => `
    SELECT count(DISTINCT "responseId")::integer AS "answerCount",
           count(*)::integer AS "mediaCount" ${source}`,
};

/** Returns the aggregate of each question of `scope` by its ID, with one index range scan each. */
export async function aggregateAnswers(
  scope: AnalyticsScope,
): Promise<Map<string, AnswerAggregate>> {
  const source = `FROM answers
    WHERE "questionId" = question.id AND ${getScopeCondition(scope, 'answers')}`;
  const aggregates = new Map<string, AnswerAggregate>();
  for (const [summaryKind, buildQuery] of Object.entries(AGGREGATE_QUERIES)) {
    const questionIds = scope.histories
      .filter(history => history.summaryKind === summaryKind)
      .map(history => history.question.id);
    if (questionIds.length > 0) {
      const rows = await scope.queryRows<AnswerAggregate & { id: string }>(
        `SELECT * FROM unnest($questionIds::uuid[]) question (id), LATERAL (${buildQuery(source)}) summary`,
        { questionIds },
      );
      rows.forEach(row => aggregates.set(row.id, row));
    }
  }
  return aggregates;
}
