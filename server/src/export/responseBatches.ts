import type { Answer, ResponseFilter } from '@inkfield/core';
import type { AppContext } from '../context';
import {
  queryResponsePage,
  type SummaryColumns,
} from '../services/responseQueries';
import { mapConcurrently } from '../utils/streams';

const PAGE_SIZE = 1000;
/** Bounds the memory of a batch, whether a response has 5,000 answers or very long ones. */
const MAX_BATCH_BYTES = 500_000;
const ESTIMATED_ANSWER_BYTES = 60;
/** PostgreSQL reads the next batches while this process formats one. */
const CONCURRENT_BATCH_COUNT = 3;

export interface ExportedAnswer extends Omit<Answer, 'mediaId'> {
  file?: [fileKey: string, bytes: number];
}

/** Null if no answer has the field, as for most fields of any one question. */
type FieldArray<Value> = (Value | null)[] | null;

/** A batch's answers to one question, as parallel arrays. JSON for each answer would dominate an export's time. */
interface AnswerArrays {
  questionId: string;
  responseIndexes: number[];
  orders: number[];
  textValues: FieldArray<string>;
  choiceLists: FieldArray<string[]>;
  numberValues: FieldArray<number>;
  dateValues: FieldArray<string>;
  files: FieldArray<ExportedAnswer['file']>;
}

function aggregateField(column: string, expression = column): string {
  return `CASE WHEN count(${column}) > 0 THEN json_agg(${expression}) END`;
}

const FILE_SQL = `CASE WHEN "mediaId" IS NOT NULL THEN
  (SELECT json_build_array("fileKey", bytes) FROM media WHERE id = "mediaId") END`;

// `OFFSET 0` keeps an index lookup for each response, which the planner could replace by a table scan.
const ANSWERS_SQL = `
  SELECT "questionId", json_agg(index - 1) AS "responseIndexes", json_agg("order") AS orders,
         ${aggregateField('"textValue"')} AS "textValues",
         ${aggregateField('"choiceValues"')} AS "choiceLists",
         ${aggregateField('"numberValue"')} AS "numberValues",
         ${aggregateField('"dateValue"')} AS "dateValues",
         ${aggregateField('"mediaId"', FILE_SQL)} AS files
  FROM unnest($ids::uuid[]) WITH ORDINALITY r(id, index),
       LATERAL (SELECT * FROM answers WHERE "responseId" = r.id OFFSET 0) a
  GROUP BY 1`;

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
  const rows = await database.queryRows<AnswerArrays>(ANSWERS_SQL, {
    ids: responses.map(response => response.id),
  });
  const answerLists: ExportedAnswer[][] = [];
  for (const row of rows) {
    row.responseIndexes.forEach((responseIndex, index) => {
      (answerLists[responseIndex] ??= [])[row.orders[index] ?? 0] = {
        questionId: row.questionId,
        textValue: row.textValues?.[index] ?? undefined,
        choiceValues: row.choiceLists?.[index] ?? undefined,
        numberValue: row.numberValues?.[index] ?? undefined,
        dateValue: row.dateValues?.[index] ?? undefined,
        file: row.files?.[index] ?? undefined,
      };
    });
  }
  return responses.map((response, index) => ({
    response,
    answers: answerLists[index] ?? [],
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
