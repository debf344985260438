import { EXPORT_FORMATS } from '@inkfield/core';
import { stringField } from '@inkfield/core/schemas';
import type { Router } from 'express';
import type { AppContext } from '../context';
import { describeExportFile, writeExport } from '../export/writeExport';
import { requireUser } from '../middleware/authentication';
import {
  displayLocaleSchema,
  getDisplayLocale,
  localeField,
} from '../middleware/displayLocale';
import { parseInput } from '../middleware/validation';
import { getRecordFileName, renderRecordPdf } from '../pdf/recordPdf';
import { findOwnedRecord } from '../policies/responses';
import { findOwnedTemplate } from '../policies/templates';
import { createDownloadLink, requireDownloadUser } from '../services/downloads';
import { responseFilterSchema } from '../services/responseQueries';

const exportOptionsSchema = responseFilterSchema.shape({
  format: stringField.oneOf(EXPORT_FORMATS).default('csv'),
  locale: localeField,
});

export function addExportRoutes(router: Router, context: AppContext): void {
  router.post('/responses/:id/pdf-link', async (request, response) => {
    const owner = await requireUser(context, request);
    const displayLocale = parseInput(displayLocaleSchema, request.body);
    const access = await findOwnedRecord(context, owner, request.params.id);
    const pathname = `/responses/${access.response.id}/pdf`;
    response.json(
      createDownloadLink(context, owner, pathname, displayLocale, {
        fileName: await getRecordFileName(context, access, displayLocale),
        mimeType: 'application/pdf',
      }),
    );
  });

  router.get('/responses/:id/pdf', async (request, response) => {
    const owner = await requireDownloadUser(context, request);
    const access = await findOwnedRecord(context, owner, request.params.id);
    const { fileName, content } = await renderRecordPdf(
      context,
      access,
      getDisplayLocale(request),
    );
    response.attachment(fileName).send(content);
  });

  router.post('/templates/:id/export-link', async (request, response) => {
    const owner = await requireUser(context, request);
    const options = parseInput(exportOptionsSchema, request.body);
    const template = await findOwnedTemplate(context, owner, request.params.id);
    const pathname = `/templates/${template.id}/export`;
    const file = describeExportFile(context, template, options);
    response.json(createDownloadLink(context, owner, pathname, options, file));
  });

  router.get('/templates/:id/export', async (request, response) => {
    const owner = await requireDownloadUser(context, request);
    const options = parseInput(exportOptionsSchema, request.query);
    const template = await findOwnedTemplate(context, owner, request.params.id);
    response.attachment(
      describeExportFile(context, template, options).fileName,
    );
    await writeExport(context, template, options, response);
  });
}
