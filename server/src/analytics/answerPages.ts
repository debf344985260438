import type { AnalyticsAnswer, Page } from '@inkfield/core';
import type { InferAttributes } from 'sequelize';
import type { AppContext } from '../context';
import { createNotFoundError } from '../errors';
import type { AnswerRow } from '../models/Answer';
import type { MediaRow } from '../models/Media';
import {
  createSignedMediaUrlFactory,
  serializeMedia,
} from '../serializers/media';
import { createPage, decodeCursor, type PageQuery } from '../utils/pagination';
import { OTHER_MASK } from './choiceMasks';
import { getScopeCondition, type AnalyticsScope } from './scope';

export interface AnswerPageRow extends InferAttributes<AnswerRow> {
  respondentName: string | null;
  media: InferAttributes<MediaRow> | null;
}

export function serializeAnswer(
  context: AppContext,
  row: AnswerPageRow,
): AnalyticsAnswer {
  return {
    id: row.id,
    responseId: row.responseId,
    questionId: row.questionId,
    respondentName: row.respondentName,
    submittedAt: row.submittedAt.toISOString(),
    textValue: row.textValue ?? undefined,
    numberValue: row.numberValue ?? undefined,
    dateValue: row.dateValue ?? undefined,
    ...(row.media && {
      mediaId: row.media.id,
      media: serializeMedia(row.media, createSignedMediaUrlFactory(context)),
    }),
  };
}

const AFTER_CURSOR_CONDITION = `
  ("submittedAt", "responseId") <= ($cursorTime, $cursorResponseId)
  AND ("responseId" <> $cursorResponseId OR "order" > $cursorOrder)`;

/** Returns the answers to `questionId`, newest first; for a choice question, those with "Other". */
export async function listAnswerRows(
  scope: AnalyticsScope,
  questionId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AnswerPageRow>> {
  const history = scope.histories.find(
    ({ question }) => question.id === questionId.toLowerCase(),
  );
  if (!history) {
    throw createNotFoundError('question');
  }
  // A page can end between two photos of a response, so the cursor ends with the answer's order.
  const [, responseCursor = cursor, cursorOrder = 0] =
    /^(.+)_(\d{1,9})$/.exec(cursor ?? '') ?? [];
  const keyset = decodeCursor(responseCursor);
  const conditions = [
    '"questionId" = $questionId',
    getScopeCondition(scope),
    history.summaryKind === 'choices' && `"choiceMask" & ${OTHER_MASK} <> 0`,
    keyset && AFTER_CURSOR_CONDITION,
  ].filter(Boolean);
  const rows = await scope.queryRows<AnswerPageRow>(
    `SELECT a.*, r."respondentName", to_json(m) AS media
     FROM (
       SELECT "responseId", "order" FROM answers WHERE ${conditions.join(' AND ')}
       ORDER BY "submittedAt" DESC, "responseId" DESC, "order" LIMIT $rowLimit
     ) page
     JOIN answers a USING ("responseId", "order")
     JOIN responses r ON r.id = a."responseId"
     LEFT JOIN media m ON m.id = a."mediaId"
     ORDER BY a."submittedAt" DESC, a."responseId" DESC, a."order"`,
    {
      questionId,
      rowLimit: limit + 1,
      cursorTime: keyset?.time,
      cursorResponseId: keyset?.id,
      cursorOrder,
    },
  );
  return createPage(rows, limit, row => ({
    time: row.submittedAt,
    id: `${row.responseId}_${row.order}`,
  }));
}
