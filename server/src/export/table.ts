import path from 'node:path';
import {
  formatRespondent,
  QUESTION_RULES,
  type Question,
} from '@inkfield/core';
import { sanitizeNamePart } from '../services/downloads';
import type { QuestionColumn } from './columns';
import type { Cell } from './csv';
import type { ExportedAnswer, ExportedResponse } from './responseBatches';

export interface MediaFile {
  /** The file's path in the archive, which is also its text in the table. */
  archivePath: string;
  fileKey: string;
}

export interface TableRow {
  cells: Cell[];
  files: MediaFile[];
}

interface ColumnLayout extends Omit<QuestionColumn, 'header'> {
  cellIndex: number;
  fileStem: string;
}

interface Table {
  headers: string[];
  createRow: (response: ExportedResponse) => TableRow;
}

/** Numbers and dates stay unformatted, so that a spreadsheet can calculate with them. */
function formatAnswer(
  question: Question,
  [, textValue, choiceValues, numberValue, dateValue]: ExportedAnswer,
): Cell {
  return (
    numberValue ??
    dateValue ??
    QUESTION_RULES[question.type]
      .formatValue(
        {
          textValue: textValue ?? undefined,
          choiceValues: choiceValues ?? undefined,
        },
        question,
      )
      .join('; ')
  );
}

/** Lays out responses as rows. The files of a question, and their captions, take one line each in their cell. */
export function createTable(
  columns: readonly QuestionColumn[],
  timeZone: string,
): Table {
  // Swedish formats a time as `YYYY-MM-DD HH:mm:ss`, which spreadsheets parse in every locale.
  const timeFormatter = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone,
  });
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
      cellIndex: headers.length,
      fileStem: sanitizeNamePart(`Q${index + 1} ${header}`),
    });
    headers.push(header, ...(hasCaptions ? [`${header} (captions)`] : []));
  }

  function createRow({ response, answers }: ExportedResponse): TableRow {
    const cells: Cell[] = [
      response.id,
      formatRespondent(response.respondentName),
      timeFormatter.format(response.startedAt),
      response.clientSubmittedAt
        ? timeFormatter.format(response.clientSubmittedAt)
        : undefined,
      timeFormatter.format(response.submittedAt),
    ];
    cells.length = headers.length;
    const files: MediaFile[] = [];
    let fileNumber = 0;
    const appendLine = (cellIndex: number, line: string): void => {
      cells[cellIndex] =
        fileNumber === 1 ? line : `${cells[cellIndex]}\n${line}`;
    };

    for (const answer of answers) {
      const [questionId, textValue, , , , fileKey] = answer;
      const layout = layoutsByQuestionId.get(questionId);
      if (!layout) {
        throw new Error(
          `The export has no column for questionId=${questionId}`,
        );
      }
      const { question, cellIndex, fileStem, hasCaptions } = layout;
      if (!fileKey) {
        cells[cellIndex] = formatAnswer(question, answer);
        continue;
      }
      fileNumber = cells[cellIndex] ? fileNumber + 1 : 1;
      const archivePath = `media/${response.id}/${fileStem} - ${fileNumber}${path.extname(fileKey)}`;
      files.push({ archivePath, fileKey });
      appendLine(cellIndex, archivePath);
      if (hasCaptions) {
        appendLine(cellIndex + 1, textValue?.replaceAll('\n', ' ') ?? '');
      }
    }
    return { cells, files };
  }

  return { headers, createRow };
}
