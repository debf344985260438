import {
  foldSearchText,
  LIMITS,
  type Page,
  type ResponseFilter,
} from '@inkfield/core';
import { createTextField } from '@inkfield/core/schemas';
import type { AppContext } from '../context';
import type { SubmittedResponse } from '../policies/responses';
import { dateRangeQuerySchema, getTimeRange } from '../utils/dateRange';
import { createPage, decodeCursor, type PageQuery } from '../utils/pagination';

const PREVIEW_LENGTH = 120;

export const responseFilterSchema = dateRangeQuerySchema.shape({
  search: createTextField(LIMITS.shortTextLength),
});

export type SummaryColumns = Pick<
  SubmittedResponse,
  | 'id'
  | 'templateId'
  | 'respondentUserId'
  | 'respondentName'
  | 'status'
  | 'startedAt'
  | 'submittedAt'
>;

/**
 * Returns the submitted responses that match `query`, newest first. Every word of `search` must
 * occur. `extraColumnsSql` selects the fields of `Extra` from the response `r`.
 */
export async function queryResponsePage<Extra>(
  { database }: AppContext,
  templateId: string,
  query: ResponseFilter & PageQuery,
  extraColumnsSql: string,
): Promise<Page<SummaryColumns & Extra>> {
  const { search = '', cursor, limit } = query;
  const keyset = decodeCursor(cursor);
  const patterns = foldSearchText(search)
    .split(' ')
    .filter(Boolean)
    .map(term => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  const rows = await database.queryRows<SummaryColumns & Extra>(
    `SELECT id, "templateId", "respondentUserId", "respondentName", status, "startedAt", "submittedAt",
            ${extraColumnsSql}
     FROM responses r
     WHERE "templateId" = $templateId AND status = 'submitted'
       AND "submittedAt" >= $startTime AND "submittedAt" < $endTime
       ${keyset ? 'AND "submittedAt" <= $time AND ("submittedAt" < $time OR id < $id)' : ''}
       ${patterns.length > 0 ? 'AND "searchText" LIKE ALL($patterns)' : ''}
     ORDER BY "submittedAt" DESC, id DESC LIMIT $limit`,
    {
      templateId,
      ...getTimeRange(query),
      ...keyset,
      patterns,
      limit: limit + 1,
    },
  );
  return createPage(rows, limit, ({ submittedAt, id }) => ({
    time: submittedAt,
    id,
  }));
}

export type ListedResponse = SummaryColumns & { previewText: string | null };

export function listResponses(
  context: AppContext,
  templateId: string,
  query: ResponseFilter & PageQuery,
): Promise<Page<ListedResponse>> {
  return queryResponsePage(
    context,
    templateId,
    query,
    `(SELECT left(concat_ws(', ', array_to_string("choiceValues", ', '), "textValue"), ${PREVIEW_LENGTH})
      FROM answers WHERE "responseId" = r.id AND num_nonnulls("choiceValues", "textValue") > 0
      ORDER BY "order" LIMIT 1) AS "previewText"`,
  );
}
