import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { stringField } from '@inkfield/core/schemas';
import type { Request, Response } from 'express';
import type { Attributes } from 'sequelize';
import { object } from 'yup';
import {
  ObjectNotFoundError,
  throwUnavailableError,
  type ByteRange,
} from '../adapters/mediaStorage';
import type { AppContext } from '../context';
import { createNotFoundError } from '../errors';
import { parseInput } from '../middleware/validation';
import type { MediaRow } from '../models/Media';
import { MEDIA_VARIANTS } from '../serializers/media';
import { hashText } from '../utils/tokens';
import { sendStream } from '../utils/streams';
import { encodeThumbnail, openStoredImage } from './imageEncoding';
import { getThumbnailSourceKey } from './storageKeys';

const querySchema = object({
  variant: stringField.oneOf(MEDIA_VARIANTS).default('file'),
});

/** RFC 9110 lets a server answer a malformed or multiple range with the whole file. */
function selectRange(
  request: Request,
  bytes: number,
  entityTag: string,
): ByteRange | 'unsatisfiable' | undefined {
  if ((request.get('If-Range') ?? entityTag) !== entityTag) {
    return undefined;
  }
  const ranges = request.range(bytes, { combine: true });
  if (ranges === -1) {
    return 'unsatisfiable';
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

interface MediaSource {
  bytes: number;
  openStream: (range?: ByteRange) => Readable | Promise<Readable>;
}

function readMediaObject(
  { mediaStorage, logger }: AppContext,
  key: string,
  range?: ByteRange,
): Promise<Readable> {
  return mediaStorage.readObject(key, range).catch((error: unknown) => {
    if (!(error instanceof ObjectNotFoundError)) {
      throw error;
    }
    logger.error({ error }, 'Media object is missing');
    throw createNotFoundError('file');
  });
}

async function reducePhoto(
  context: AppContext,
  key: string,
): Promise<MediaSource> {
  const photo = await buffer(await readMediaObject(context, key)).catch(
    throwUnavailableError,
  );
  const content = await encodeThumbnail(openStoredImage(photo));
  return {
    bytes: content.length,
    openStream: range =>
      Readable.from(
        range ? content.subarray(range.start, range.end + 1) : content,
      ),
  };
}

/** Sends the file or thumbnail of `media`, as the query's `variant` selects. The caller authorizes the request. */
export async function sendMedia(
  context: AppContext,
  request: Request,
  response: Response,
  media: Attributes<MediaRow>,
): Promise<void> {
  const [key, storedBytes, mimeType] =
    parseInput(querySchema, request.query).variant === 'file'
      ? [media.fileKey, media.bytes, media.mimeType]
      : [getThumbnailSourceKey(media), media.thumbnailBytes, 'image/jpeg'];
  if (!key) {
    throw createNotFoundError('file');
  }

  const entityTag = `"${hashText(key)}"`;
  response.set({
    'Accept-Ranges': 'bytes',
    'Content-Security-Policy':
      "default-src 'none'; img-src 'self'; media-src 'self'; style-src 'unsafe-inline'; sandbox allow-same-origin allow-downloads",
    ETag: entityTag,
  });
  if (request.fresh) {
    response.status(304).end();
    return;
  }
  const { bytes, openStream }: MediaSource =
    storedBytes === null
      ? await reducePhoto(context, key)
      : {
          bytes: storedBytes,
          openStream: range => readMediaObject(context, key, range),
        };
  const range = selectRange(request, bytes, entityTag);
  if (range === 'unsatisfiable') {
    response.status(416).set('Content-Range', `bytes */${bytes}`).end();
    return;
  }

  const content = await openStream(range);
  response.set({
    'Content-Type': mimeType,
    'Content-Length': range ? range.end - range.start + 1 : bytes,
    'Content-Disposition': `inline; filename="${media.id}${path.extname(key)}"`,
  });
  if (range) {
    response
      .status(206)
      .set('Content-Range', `bytes ${range.start}-${range.end}/${bytes}`);
  }
  if (request.method === 'HEAD' || response.destroyed) {
    content.destroy();
    response.end();
    return;
  }
  await sendStream(content, response);
}
