import type { ResponseFilter } from '@inkfield/core';
import type { AppContext } from '../context';
import {
  queryResponsePage,
  type SummaryColumns,
} from '../services/responseQueries';
import { mapConcurrently } from '../utils/streams';

const PAGE_SIZE = 1000;
/** Bounds the memory of a batch, whether a response has 5,000 answers or very long ones. */
const MAX_BATCH_BYTES = 250_000;
const ESTIMATED_ANSWER_BYTES = 60;
/** PostgreSQL reads the next batches while this process formats one. */
const CONCURRENT_BATCH_COUNT = 3;

/** A tuple, because building and parsing JSON keys would dominate an export's time. */
export type ExportedAnswer = [
  questionId: string,
  textValue: string | null,
  choiceValues: string[] | null,
  numberValue: number | null,
  dateValue: string | null,
  file: [fileKey: string, bytes: number] | null,
];

type PagedResponse = SummaryColumns & {
  clientSubmittedAt: Date | null;
  textBytes: number;
};

export interface ExportedResponse {
  response: PagedResponse;
  answers: ExportedAnswer[];
}

async function loadAnswers(
  { database }: AppContext,
  responses: PagedResponse[],
): Promise<ExportedResponse[]> {
  const rows = await database.queryRows<{ answers: ExportedAnswer[] }>(
    `SELECT to_json(ARRAY(
       SELECT json_build_array("questionId", "textValue", "choiceValues", "numberValue", "dateValue",
                CASE WHEN "mediaId" IS NOT NULL THEN (SELECT json_build_array("fileKey", bytes) FROM media WHERE id = "mediaId") END)
       FROM answers WHERE "responseId" = r.id ORDER BY "order"
     )) AS answers
     FROM unnest($ids::uuid[]) WITH ORDINALITY r(id, index) ORDER BY index`,
    { ids: responses.map(response => response.id) },
  );
  return responses.map((response, index) => ({
    response,
    answers: rows[index]?.answers ?? [],
  }));
}

async function* generateBatches(
  context: AppContext,
  templateId: string,
  filter: ResponseFilter,
  questionCount: number,
): AsyncGenerator<PagedResponse[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await queryResponsePage<PagedResponse>(
      context,
      templateId,
      { ...filter, cursor, limit: PAGE_SIZE },
      '"clientSubmittedAt", coalesce(octet_length("searchText"), 0) AS "textBytes"',
    );
    let batch: PagedResponse[] = [];
    let batchBytes = 0;
    for (const response of items) {
      batch.push(response);
      batchBytes += response.textBytes + questionCount * ESTIMATED_ANSWER_BYTES;
      if (batchBytes >= MAX_BATCH_BYTES || response === items.at(-1)) {
        yield batch;
        batch = [];
        batchBytes = 0;
      }
    }
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

/** Returns the responses that match `filter`, newest first. No connection is held between batches. */
export function readResponseBatches(
  context: AppContext,
  templateId: string,
  filter: ResponseFilter,
  questionCount: number,
): AsyncIterable<ExportedResponse[]> {
  return mapConcurrently(
    generateBatches(context, templateId, filter, questionCount),
    CONCURRENT_BATCH_COUNT,
    batch => loadAnswers(context, batch),
  );
}
