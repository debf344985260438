import { formatBytes, MEGABYTE } from '@inkfield/core';
import type { Request, Response } from 'express';
import multer, { diskStorage, memoryStorage, MulterError } from 'multer';
import { ApiError, createFieldError, createUnavailableError } from '../errors';
import type { FileContent } from '../media/fileContent';
import { withTemporaryDirectory } from '../media/temporaryFiles';
import { isSystemError } from '../utils/systemErrors';

/** Holds a typical photo. A larger request is streamed to disk, so that slow uploads keep memory flat. */
const MAX_BUFFERED_REQUEST_BYTES = MEGABYTE;

type ReceivedFiles = Partial<Record<string, FileContent>>;

interface MultipartOptions {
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

/** Writes the files to `directory`, or without one to memory. */
async function receiveFiles(
  request: Request,
  response: Response,
  { fieldNames, maxFileBytes }: MultipartOptions,
  directory?: string,
): Promise<ReceivedFiles> {
  const parseBody = multer({
    storage: directory
      ? diskStorage({
          destination: (_request, _file, callback) => callback(null, directory),
        })
      : memoryStorage(),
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
  return Object.fromEntries(
    Object.values(files)
      .flat()
      .map(({ fieldname, path, size, buffer }) => [
        fieldname,
        directory ? { path, byteLength: size } : buffer,
      ]),
  );
}

/** Calls `run` with the files of a multipart request, whose text fields are then in `request.body`. */
export function withReceivedFiles<Result>(
  request: Request,
  response: Response,
  options: MultipartOptions,
  run: (files: ReceivedFiles) => Promise<Result>,
): Promise<Result> {
  const receiveAndRun = (directory?: string): Promise<Result> =>
    receiveFiles(request, response, options, directory).then(run);
  return Number(request.get('Content-Length')) <= MAX_BUFFERED_REQUEST_BYTES
    ? receiveAndRun()
    : withTemporaryDirectory(receiveAndRun);
}
