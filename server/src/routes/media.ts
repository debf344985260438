import { LIMITS, MEDIA_KINDS } from '@inkfield/core';
import {
  createFormatField,
  stringField,
  uuidField,
} from '@inkfield/core/schemas';
import type { Router } from 'express';
import { object } from 'yup';
import type { AppContext } from '../context';
import { createFieldError } from '../errors';
import { storeChunk } from '../media/chunkUpload';
import { sendMedia } from '../media/sendMedia';
import {
  findOptionalUser,
  requireResponseTokenHash,
  requireUser,
} from '../middleware/authentication';
import { withReceivedFiles } from '../middleware/multipart';
import { parseInput } from '../middleware/validation';
import { findReadableMedia } from '../policies/media';
import { hasValidSignature } from '../services/signedUrls';

const byteCountField = createFormatField('a whole number of bytes', value =>
  /^\d{1,15}$/.test(value),
).required();

const chunkSchema = object({
  id: uuidField.required(),
  responseId: uuidField.required(),
  questionId: uuidField.required(),
  kind: stringField.oneOf(MEDIA_KINDS).required(),
  byteOffset: byteCountField,
  totalBytes: byteCountField,
});

export function addMediaRoutes(router: Router, context: AppContext): void {
  router.post('/media', async (request, response) => {
    await findOptionalUser(context, request);
    const tokenHash = requireResponseTokenHash(request);
    const uploadStatus = await withReceivedFiles(
      request,
      response,
      { fieldNames: ['file', 'poster'], maxFileBytes: LIMITS.uploadChunkBytes },
      ({ file, poster }) => {
        const body = parseInput(chunkSchema, request.body);
        if (!file) {
          throw createFieldError('file', 'file is a required field.');
        }
        return storeChunk(context, {
          ...body,
          byteOffset: Number(body.byteOffset),
          totalBytes: Number(body.totalBytes),
          tokenHash,
          file,
          poster,
        });
      },
    );
    response.json(uploadStatus);
  });

  router.get('/media/:id', async (request, response) => {
    const ownerId = hasValidSignature(context, request)
      ? null
      : (await requireUser(context, request)).id;
    const media = await findReadableMedia(context, request.params.id, ownerId);
    // A browser revalidates each use, so that an expired or deleted file stops at once.
    response.set('Cache-Control', 'private, no-cache');
    await sendMedia(context, request, response, media);
  });
}
