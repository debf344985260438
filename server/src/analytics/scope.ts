import type { AnalyticsFilter, AnswerFilter } from '@inkfield/core';
import { Transaction } from 'sequelize';
import type { AppContext } from '../context';
import { createFieldError } from '../errors';
import type { TemplateRow } from '../models/Template';
import { getTimeRange } from '../utils/dateRange';
import { getOptionMask, OTHER_MASK } from './choiceMasks';
import { listQuestionHistories, type QuestionHistory } from './questionHistory';

type BindParameters = Record<string, unknown>;

/** The responses that a filter selects, in one database snapshot. */
export interface AnalyticsScope {
  template: TemplateRow;
  filter: AnalyticsFilter;
  histories: QuestionHistory[];
  /** Binds `$templateId`, `$startTime`, `$endTime` and the answer filter besides `bind`. */
  queryRows: <Row extends object>(
    sql: string,
    bind?: BindParameters,
  ) => Promise<Row[]>;
  /** A condition on the answers to `$filterQuestionId`; absent without an answer filter. */
  answerCondition?: string;
}

function compileAnswerFilter(
  histories: readonly QuestionHistory[],
  { filterQuestionId, filterValue }: AnswerFilter,
): { condition?: string; bind?: BindParameters } {
  if (filterQuestionId === undefined && filterValue === undefined) {
    return {};
  }
  const history = histories.find(
    ({ question }) => question.id === filterQuestionId,
  );
  if (history?.summaryKind === 'choices') {
    return {
      condition: `"choiceMask" & ($filterMasks::integer[])[
        array_position($filterVersions::integer[], "templateVersion")] <> 0`,
      bind: {
        filterVersions: [...history.revisions.keys()],
        filterMasks: [...history.revisions.values()].map(({ question }) =>
          filterValue === undefined
            ? OTHER_MASK
            : getOptionMask(question.options ?? [], filterValue),
        ),
      },
    };
  }
  if (history?.summaryKind !== 'distribution') {
    throw createFieldError(
      'filterQuestionId',
      'The filter must name a choice or rating question of this survey.',
    );
  }
  if (!/^\d{1,2}$/.test(filterValue ?? '')) {
    throw createFieldError('filterValue', 'The filter must name a rating.');
  }
  return { condition: '"numberValue" = $filterValue', bind: { filterValue } };
}

/** Returns the SQL condition that keeps the rows of `scope` in `responses` or `answers`. */
export function getScopeCondition(
  { answerCondition }: AnalyticsScope,
  tableName: 'responses' | 'answers',
): string {
  const timeCondition =
    '"submittedAt" >= $startTime AND "submittedAt" < $endTime';
  if (!answerCondition) {
    return timeCondition;
  }
  // `IS TRUE` and the array's fixed row estimate make PostgreSQL hash the IDs once per statement.
  // As a join with a low estimate, it would read each response's answers from the table.
  const responseIdColumn = tableName === 'responses' ? 'id' : '"responseId"';
  return `${timeCondition} AND (${responseIdColumn} IN (
    SELECT unnest(array_agg("responseId")) FROM answers
    WHERE "questionId" = $filterQuestionId AND ${timeCondition} AND ${answerCondition}
  )) IS TRUE`;
}

/** Runs `readScope` in one snapshot, so that its figures agree while responses arrive. */
export function withAnalyticsScope<Result>(
  context: AppContext,
  template: TemplateRow,
  filter: AnalyticsFilter,
  readScope: (scope: AnalyticsScope) => Promise<Result>,
): Promise<Result> {
  const { database } = context;
  return database.sequelize.transaction(
    { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
    async transaction => {
      const histories = await listQuestionHistories(
        context,
        template.id,
        transaction,
      );
      const answerFilter = compileAnswerFilter(histories, filter);
      const scopeBind = {
        templateId: template.id,
        filterQuestionId: filter.filterQuestionId,
        ...getTimeRange(filter),
        ...answerFilter.bind,
      };
      return readScope({
        template,
        filter,
        histories,
        answerCondition: answerFilter.condition,
        queryRows: (sql, bind) =>
          database.queryRows(sql, { ...scopeBind, ...bind }, transaction),
      });
    },
  );
}
