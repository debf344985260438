import path from 'node:path';
import {
  formatRespondent,
  QUESTION_RULES,
  type QuestionType,
} from '@inkfield/core';
import { sanitizeNamePart } from '../utils/fileNames';
import type { QuestionColumn } from './columns';
import type { Cell } from './csv';
import type { ExportedAnswer, ExportedResponse } from './responseBatches';
import { createTimeFormatter } from './timeFormatter';

export interface MediaFile {
  /** The file's path in the archive, which is also its text in the table. */
  archivePath: string;
  fileKey: string;
  bytes: number;
}

export interface TableRow {
  cells: Cell[];
  files: MediaFile[];
}

interface ColumnLayout extends Omit<QuestionColumn, 'header'> {
  rules: (typeof QUESTION_RULES)[QuestionType];
  cellIndex: number;
  fileStem: string;
}

interface Table {
  headers: string[];
  createRow: (response: ExportedResponse) => TableRow;
}

/** Numbers and dates stay unformatted, so that a spreadsheet can calculate with them. */
function formatAnswer(
  { question, rules }: ColumnLayout,
  answer: ExportedAnswer,
): Cell {
  return (
    answer.numberValue ??
    answer.dateValue ??
    rules.formatValue(answer, question).join('; ')
  );
}

function appendLine(cells: Cell[], cellIndex: number, line: string): void {
  cells[cellIndex] = cells[cellIndex] ? `${cells[cellIndex]}\n${line}` : line;
}

/** Lays out responses as rows. A question's files take a line each in its cell, and a caption starts with its file's number. */
export function createTable(
  columns: readonly QuestionColumn[],
  timeZone: string,
): Table {
  const formatTime = createTimeFormatter(timeZone);
  const headers = [
    'Response ID',
    'Submitted by',
    `Started (${timeZone})`,
    `Completed on device (${timeZone})`,
    `Submitted (${timeZone})`,
  ];
  const layoutsByQuestionId = new Map<string, ColumnLayout>();
  for (const [index, { question, header, hasCaptions }] of columns.entries()) {
    layoutsByQuestionId.set(question.id, {
      question,
      hasCaptions,
      rules: QUESTION_RULES[question.type],
      cellIndex: headers.length,
      fileStem: sanitizeNamePart(`Q${index + 1} ${header}`),
    });
    headers.push(header, ...(hasCaptions ? [`${header} (captions)`] : []));
  }

  function createRow({ response, answers }: ExportedResponse): TableRow {
    const cells: Cell[] = [
      response.id,
      formatRespondent(response.respondentName),
      formatTime(response.startedAt),
      response.clientSubmittedAt
        ? formatTime(response.clientSubmittedAt)
        : undefined,
      formatTime(response.submittedAt),
    ];
    cells.length = headers.length;
    const files: MediaFile[] = [];
    let fileNumber = 0;
    for (const answer of answers) {
      const { questionId, textValue, file } = answer;
      const layout = layoutsByQuestionId.get(questionId);
      if (!layout) {
        throw new Error(
          `The export has no column for questionId=${questionId}`,
        );
      }
      const { cellIndex, fileStem, hasCaptions } = layout;
      if (!file) {
        cells[cellIndex] = formatAnswer(layout, answer);
        continue;
      }
      const [fileKey, bytes] = file;
      fileNumber = cells[cellIndex] ? fileNumber + 1 : 1;
      const archivePath = `media/${response.id}/${fileStem} - ${fileNumber}${path.extname(fileKey)}`;
      files.push({ archivePath, fileKey, bytes });
      appendLine(cells, cellIndex, archivePath);
      if (hasCaptions && textValue) {
        appendLine(cells, cellIndex + 1, `${fileNumber}: ${textValue}`);
      }
    }
    return { cells, files };
  }

  return { headers, createRow };
}
