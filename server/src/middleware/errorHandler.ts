import {
  formatBytes,
  HTTP_STATUS_BY_ERROR_CODE,
  LIMITS,
  type ErrorCode,
} from '@inkfield/core';
import type { ErrorRequestHandler } from 'express';
import { ConnectionError, DatabaseError } from 'sequelize';
import { ValidationError } from 'yup';
import type { AppContext } from '../context';
import { ApiError, createFieldError, createUnavailableError } from '../errors';
import { sendPage } from './pages';

/**
 * SQLSTATE classes for a lost connection, a rollback, exhausted resources, a shutdown and I/O errors;
 * a read-only standby; and a foreign key whose row was deleted concurrently, where the retry gets the specific refusal.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(?:08|40|53|57|58|25006|23503)/;

function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof ConnectionError) {
    return true;
  }
  if (!(error instanceof DatabaseError)) {
    return false;
  }
  // An error without `severity` came from the socket, not from PostgreSQL.
  const { parent } = error;
  return (
    !('severity' in parent && 'code' in parent) ||
    TRANSIENT_SQLSTATE_PATTERN.test(String(parent.code))
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (ValidationError.isError(error)) {
    const details = (error.inner.length > 0 ? error.inner : [error]).map(
      ({ path, message }) => ({ field: path, message }),
    );
    return new ApiError(
      'invalid_request',
      details[0]?.message ?? error.message,
      { details },
    );
  }
  if (isTransientDatabaseError(error)) {
    return createUnavailableError(error);
  }
  // Express and its body parser set `status` on the errors that a client causes.
  const status =
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    error.status;
  if (status === 413) {
    return new ApiError(
      'payload_too_large',
      `This is too large to send. The limit is ${formatBytes(LIMITS.jsonBodyBytes)}.`,
    );
  }
  if (typeof status === 'number' && status >= 400 && status < 500) {
    return createFieldError(
      'body',
      'The request has a malformed URL, header or JSON body.',
    );
  }
  return new ApiError(
    'internal_error',
    'Something went wrong on the server. Try again.',
    { cause: error },
  );
}

const PAGE_PATH_PATTERN = /^\/[fr]\//;

const NOTICE_TITLES: Partial<Record<ErrorCode, string>> = {
  not_found: 'Not found',
  template_closed: 'Closed',
};

/** Answers a browser navigation with a page, and every other request with JSON. */
export function createErrorHandler(context: AppContext): ErrorRequestHandler {
  return async (error: unknown, request, response, _next) => {
    const { code, message, details, retryAfterSec, cause } =
      convertToApiError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      context.logger.error(
        { error: cause, requestId: response.getHeader('X-Request-Id') },
        'Request failed',
      );
    }
    if (response.headersSent) {
      // Closing the connection tells the client that the streamed body is incomplete.
      response.destroy();
      return;
    }
    for (const header of [
      'Content-Type',
      'Content-Length',
      'Content-Range',
      'Content-Disposition',
      'ETag',
    ]) {
      response.removeHeader(header);
    }
    if (retryAfterSec !== undefined) {
      response.setHeader('Retry-After', retryAfterSec);
    }
    response.status(status).set('Cache-Control', 'no-store');
    if (
      request.method === 'GET' &&
      (PAGE_PATH_PATTERN.test(request.path) ||
        request.accepts('json', 'html') === 'html')
    ) {
      const title = NOTICE_TITLES[code] ?? 'Something went wrong';
      await sendPage(context, response, {
        name: 'notice',
        props: { title, message },
      });
    } else {
      response.json({ code, message, details });
    }
  };
}
