import type { ErrorCode, ErrorDetail } from '@inkfield/core';

interface ApiErrorOptions {
  details?: ErrorDetail[];
  retryAfterSec?: number;
  cause?: unknown;
}

/** A refusal that is sent to the client. `message` is written for users. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly details?: ErrorDetail[];
  readonly retryAfterSec?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    { details, retryAfterSec, cause }: ApiErrorOptions = {},
  ) {
    super(message, { cause });
    this.details = details;
    this.retryAfterSec = retryAfterSec;
  }
}

export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError('not_found', `This ${resourceName} was not found.`);
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('invalid_request', message, {
    details: [{ field, message }],
  });
}

/** For a temporary failure of a dependency; clients retry it. */
export function createUnavailableError(cause: unknown): ApiError {
  return new ApiError(
    'unavailable',
    'The server is unavailable right now. Try again in a moment.',
    {
      cause,
      retryAfterSec: 5,
    },
  );
}
