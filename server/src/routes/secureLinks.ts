import type { ResponseRecord } from '@inkfield/core';
import type { Router } from 'express';
import { object } from 'yup';
import type { AppContext } from '../context';
import { sendMedia } from '../media/sendMedia';
import { getClientAddress, requireUser } from '../middleware/authentication';
import { getDisplayLocale } from '../middleware/displayLocale';
import { sendPage } from '../middleware/pages';
import { parseInput } from '../middleware/validation';
import { renderRecordPdf } from '../pdf/recordPdf';
import {
  findOwnedRecord,
  findRecordMedia,
  findSharedRecord,
  type RecordAccess,
} from '../policies/responses';
import { serializeRecord, serializeSecureLink } from '../serializers/response';
import {
  ensureSecureToken,
  revokeSecureToken,
} from '../services/responseLifecycle';
import { timeZoneField } from '../utils/dateRange';

const secureLinkSchema = object({ timeZone: timeZoneField });

export function addSecureLinkRoutes(router: Router, context: AppContext): void {
  const getApiUrl = ({ response }: RecordAccess): string =>
    `${context.config.publicUrl}/secure/${response.secureToken}`;

  // Media is addressed under the link's token, so that revoking the link revokes it too.
  const serializeSharedRecord = (
    access: RecordAccess,
  ): Promise<ResponseRecord> =>
    serializeRecord(
      context,
      access,
      (mediaId, variant) =>
        `${getApiUrl(access)}/media/${mediaId}?variant=${variant}`,
    );

  router.post('/responses/:id/secure-link', async (request, response) => {
    const owner = await requireUser(context, request);
    const { timeZone } = parseInput(secureLinkSchema, request.body ?? {});
    const access = await findOwnedRecord(context, owner, request.params.id);
    const secureToken = await ensureSecureToken(context, access, timeZone);
    response.json(serializeSecureLink(context, secureToken));
  });

  router.post('/secure/:token/revoke', async (request, response) => {
    const owner = await requireUser(context, request);
    await revokeSecureToken(context, owner, request.params.token);
    response.status(204).end();
  });

  router.get('/secure/:token', async (request, response) => {
    const access = await findSharedRecord(context, request.params.token);
    response.json(await serializeSharedRecord(access));
  });

  router.get('/secure/:token/pdf', async (request, response) => {
    const access = await findSharedRecord(context, request.params.token);
    const displayLocale = getDisplayLocale(
      request,
      access.response.secureLinkTimeZone,
    );
    await context.rateLimiter.consume(
      'publicPdfPerAddress',
      getClientAddress(request),
    );
    const { fileName, content } = await renderRecordPdf(
      context,
      access,
      displayLocale,
    );
    response.attachment(fileName).send(content);
  });

  router.get('/secure/:token/media/:id', async (request, response) => {
    const access = await findSharedRecord(context, request.params.token);
    const media = await findRecordMedia(context, access, request.params.id);
    await sendMedia(context, request, response, media);
  });

  router.get('/r/:token', async (request, response) => {
    const access = await findSharedRecord(context, request.params.token);
    await sendPage(context, response, {
      name: 'record',
      props: {
        record: await serializeSharedRecord(access),
        pdfUrl: `${getApiUrl(access)}/pdf`,
        displayLocale: getDisplayLocale(
          request,
          access.response.secureLinkTimeZone,
        ),
      },
    });
  });
}
