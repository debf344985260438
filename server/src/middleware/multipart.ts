import { randomUUID } from 'node:crypto';
import { formatBytes } from '@inkfield/core';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';
import { ApiError, createFieldError, createUnavailableError } from '../errors';
import type { TemporaryFile } from '../media/temporaryFiles';
import { isSystemError } from '../utils/systemErrors';

interface MultipartOptions {
  directory: string;
  /** The file fields; each takes one file. */
  fieldNames: readonly string[];
  maxFileBytes: number;
}

function convertMultipartError(error: unknown, maxFileBytes: number): ApiError {
  if (isSystemError(error)) {
    return createUnavailableError(error);
  }
  if (!(error instanceof MulterError)) {
    return createFieldError(
      'body',
      'The multipart body is malformed or incomplete.',
    );
  }
  const field = error.field ?? 'body';
  if (error.code !== 'LIMIT_FILE_SIZE') {
    return createFieldError(field, `${error.message}: ${field}.`);
  }
  const message = `This file is too large to send. The limit is ${formatBytes(maxFileBytes)}.`;
  return new ApiError('payload_too_large', message, {
    details: [{ field, message }],
  });
}

/** Streams the files of a multipart request into `directory`, and its text fields into `request.body`. */
export async function receiveFiles(
  request: Request,
  response: Response,
  { directory, fieldNames, maxFileBytes }: MultipartOptions,
): Promise<Partial<Record<string, TemporaryFile>>> {
  const parseBody = multer({
    storage: diskStorage({
      destination: (_request, _file, callback) => callback(null, directory),
      filename: (_request, _file, callback) => callback(null, randomUUID()),
    }),
    limits: {
      fileSize: maxFileBytes,
      fields: 16,
      fieldSize: 1024,
      fieldNestingDepth: 0,
      parts: 32,
    },
  }).fields(fieldNames.map(name => ({ name, maxCount: 1 })));
  // Multer waits for events that a request aborted before this call has already emitted.
  const error = request.readableAborted
    ? new Error('The request was aborted')
    : await new Promise<unknown>(
        resolve => void parseBody(request, response, resolve),
      );
  if (error) {
    throw convertMultipartError(error, maxFileBytes);
  }
  const { files } = request;
  if (!files || Array.isArray(files)) {
    throw createFieldError(
      'body',
      'The request body must be multipart/form-data.',
    );
  }
  return Object.fromEntries(fieldNames.map(name => [name, files[name]?.[0]]));
}
