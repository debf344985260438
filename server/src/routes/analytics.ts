import { LIMITS } from '@inkfield/core';
import { createTextField, uuidField } from '@inkfield/core/schemas';
import type { Router } from 'express';
import { listAnswerRows, serializeAnswer } from '../analytics/answerPages';
import { getAnalytics } from '../analytics/overview';
import { getReportFileName, renderReportPdf } from '../analytics/reportPdf';
import { withAnalyticsScope } from '../analytics/scope';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import { getDisplayLocale, localeField } from '../middleware/displayLocale';
import { parseInput } from '../middleware/validation';
import { findOwnedTemplate } from '../policies/templates';
import { createDownloadLink, requireDownloadUser } from '../services/downloads';
import { createQueryField, dateRangeQuerySchema } from '../utils/dateRange';
import { pageQuerySchema } from '../utils/pagination';

const filterSchema = dateRangeQuerySchema.shape({
  filterQuestionId: createQueryField(uuidField),
  filterValue: createQueryField(createTextField(LIMITS.optionLength)),
});

const reportOptionsSchema = filterSchema.shape({ locale: localeField });

export function addAnalyticsRoutes(router: Router, context: AppContext): void {
  router.get('/analytics/:id', async (request, response) => {
    const owner = await requireUser(context, request);
    const template = await findOwnedTemplate(context, owner, request.params.id);
    const filter = parseInput(filterSchema, request.query);
    response.json(
      await withAnalyticsScope(context, template, filter, scope =>
        getAnalytics(context, scope),
      ),
    );
  });

  router.get(
    '/analytics/:id/questions/:questionId/answers',
    async (request, response) => {
      const { id, questionId } = request.params;
      const owner = await requireUser(context, request);
      const template = await findOwnedTemplate(context, owner, id);
      const filter = parseInput(filterSchema, request.query);
      const pageQuery = parseInput(pageQuerySchema, request.query);
      const page = await withAnalyticsScope(context, template, filter, scope =>
        listAnswerRows(scope, questionId, pageQuery),
      );
      response.json({
        ...page,
        items: page.items.map(row => serializeAnswer(context, row)),
      });
    },
  );

  router.post('/analytics/:id/pdf-link', async (request, response) => {
    const owner = await requireUser(context, request);
    const template = await findOwnedTemplate(context, owner, request.params.id);
    response.json(
      createDownloadLink(
        context,
        owner,
        `/analytics/${template.id}/pdf`,
        parseInput(reportOptionsSchema, request.body),
        {
          fileName: getReportFileName(template),
          mimeType: 'application/pdf',
        },
      ),
    );
  });

  router.get('/analytics/:id/pdf', async (request, response) => {
    const owner = await requireDownloadUser(context, request);
    const template = await findOwnedTemplate(context, owner, request.params.id);
    const content = await renderReportPdf(context, {
      owner,
      template,
      filter: parseInput(filterSchema, request.query),
      displayLocale: getDisplayLocale(request),
    });
    response.attachment(getReportFileName(template)).send(content);
  });
}
