import {
  getAnswerListing,
  groupAnswers,
  type AnalyticsFilter,
  type DisplayLocale,
  type QuestionAnalytics,
} from '@inkfield/core';
import type { AppContext } from '../context';
import { getThumbnailSourceKey } from '../media/storageKeys';
import type { TemplateRow } from '../models/Template';
import type { UserRow } from '../models/User';
import { renderPdf } from '../pdf/renderPdf';
import { createFileName } from '../utils/fileNames';
import {
  listAnswerRows,
  serializeAnswer,
  type AnswerPageRow,
} from './answerPages';
import { getAnalytics } from './overview';
import { createReportData } from './reportData';
import { withAnalyticsScope, type AnalyticsScope } from './scope';

// The report lists the newest answers; a long survey gets fewer per question.
const MAX_ANSWERS_PER_QUESTION = 15;
const MAX_ANSWERS_PER_REPORT = 600;

async function listNewestAnswerRows(
  scope: AnalyticsScope,
  questions: readonly QuestionAnalytics[],
): Promise<AnswerPageRow[]> {
  const listedQuestions = questions.filter(question =>
    getAnswerListing(question),
  );
  const limit = Math.min(
    MAX_ANSWERS_PER_QUESTION,
    Math.ceil(MAX_ANSWERS_PER_REPORT / listedQuestions.length),
  );
  const rows: AnswerPageRow[] = [];
  for (const { questionId } of listedQuestions) {
    rows.push(...(await listAnswerRows(scope, questionId, { limit })).items);
  }
  return rows;
}

export function getReportFileName({ title }: TemplateRow): string {
  return createFileName([title, 'Report'], 'pdf');
}

interface ReportRequest {
  owner: UserRow;
  template: TemplateRow;
  filter: AnalyticsFilter;
  displayLocale: DisplayLocale;
}

export async function renderReportPdf(
  context: AppContext,
  { owner, template, filter, displayLocale }: ReportRequest,
): Promise<Buffer> {
  const { analytics, rows } = await withAnalyticsScope(
    context,
    template,
    filter,
    async scope => {
      const analytics = await getAnalytics(context, scope);
      return {
        analytics,
        rows: await listNewestAnswerRows(scope, analytics.questions),
      };
    },
  );
  const answersByQuestionId = groupAnswers(
    rows.map(row => serializeAnswer(context, row)),
  );
  return renderPdf(context, {
    templateName: 'report',
    title: template.title,
    owner,
    displayLocale,
    data: createReportData(
      {
        analytics,
        filter,
        answersByQuestionId,
        createdAt: context.clock.now(),
      },
      displayLocale,
    ),
    images: rows.flatMap(({ id, media }) => {
      const storageKey = media && getThumbnailSourceKey(media);
      return storageKey ? { name: id, storageKey, isThumbnail: true } : [];
    }),
  });
}
