import {
  formatDuration,
  formatRespondent,
  listRecordEntries,
  listRecordMetadata,
  QUESTION_RULES,
  type DisplayLocale,
  type MediaKind,
  type RecordAnswer,
  type RecordEntry,
} from '@inkfield/core';
import type { AppContext } from '../context';
import type { RecordAccess } from '../policies/responses';
import { serializeRecord } from '../serializers/response';
import { getTemplateVersion } from '../services/templateVersions';
import { createFileName } from '../utils/fileNames';
import { getZonedCalendarDate } from '../utils/timeZones';
import { renderPdf, type PdfImage } from './renderPdf';

/** An entry of templates/record.typ. */
interface PdfEntry {
  label: string;
  helpText: string | null;
  isSection: boolean;
  placeholder: string | null;
  lines: string[];
  figures: { imageName: string; kind: MediaKind; caption: string }[];
}

function createPdfEntry(
  { question, answers, placeholder }: RecordEntry,
  displayLocale: DisplayLocale,
): PdfEntry {
  const rules = QUESTION_RULES[question.type];
  const formatAnswer = (answer: RecordAnswer): string[] =>
    rules.formatValue(answer, question, displayLocale);
  return {
    label: question.label,
    helpText: question.helpText ?? null,
    isSection: rules.valueFields.length === 0,
    placeholder,
    lines: answers.filter(answer => !answer.media).flatMap(formatAnswer),
    figures: answers.flatMap(answer => {
      if (!answer.media) {
        return [];
      }
      const { id, kind, durationSec } = answer.media;
      const durationTexts =
        durationSec === null ? [] : [`Video, ${formatDuration(durationSec)}`];
      return {
        imageName: id,
        kind,
        caption: [...durationTexts, ...formatAnswer(answer)].join(' · '),
      };
    }),
  };
}

async function listAnswerImages(
  { database }: AppContext,
  answers: RecordAnswer[],
): Promise<PdfImage[]> {
  const mediaRows = await database.Media.findAll({
    where: { id: answers.flatMap(answer => answer.mediaId ?? []) },
    raw: true,
  });
  return mediaRows.flatMap(({ id, kind, fileKey, thumbnailKey }) => {
    const storageKey = kind === 'video' ? thumbnailKey : fileKey;
    return storageKey ? { name: id, storageKey } : [];
  });
}

export async function getRecordFileName(
  context: AppContext,
  { response }: RecordAccess,
  { timeZone = 'UTC' }: DisplayLocale,
): Promise<string> {
  const { title } = await getTemplateVersion(
    context,
    response.templateId,
    response.templateVersion,
  );
  return createFileName(
    [
      title,
      formatRespondent(response.respondentName),
      getZonedCalendarDate(response.submittedAt, timeZone),
    ],
    'pdf',
  );
}

export async function renderRecordPdf(
  context: AppContext,
  access: RecordAccess,
  displayLocale: DisplayLocale,
): Promise<{ fileName: string; content: Buffer }> {
  const record = await serializeRecord(context, access);
  return {
    fileName: await getRecordFileName(context, access, displayLocale),
    content: await renderPdf(context, {
      templateName: 'record',
      title: record.title,
      owner: access.owner,
      displayLocale,
      images: await listAnswerImages(context, record.answers),
      data: {
        description: record.description,
        metadata: listRecordMetadata(record, displayLocale),
        entries: listRecordEntries(record).map(entry =>
          createPdfEntry(entry, displayLocale),
        ),
      },
    }),
  };
}
