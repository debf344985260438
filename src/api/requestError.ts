import { isErrorBody, type ErrorBody, type ErrorCode } from '@inkfield/core';
import type { HttpReply } from '../platform/mediaFiles';

/** A refusal by the server, or a failure to get an answer from it. `message` is written for users. */
export interface RequestError extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | 'network_error' | 'timeout' | 'unexpected_reply';
}

export type RequestResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestError };

export const NETWORK_ERROR: RequestError = {
  code: 'network_error',
  message: 'The server could not be reached. Check your connection.',
};

export const TIMEOUT_ERROR: RequestError = {
  code: 'timeout',
  message: 'The server took too long to answer.',
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function describeUnexpectedReply(status: number): string {
  if (status === 413) {
    return 'The network refused this as too large (error 413).';
  }
  return status < 400
    ? 'The network answered instead of the server. You may need to sign in to this Wi-Fi.'
    : `The server is not answering properly (error ${status}).`;
}

/** Converts `reply` to a result. A page from a proxy or captive portal is an error, whatever its status. */
export function interpretReply<Data>({
  status,
  bodyText,
}: HttpReply): RequestResult<Data> {
  const body =
    bodyText === '' && (status === 202 || status === 204)
      ? null
      : parseJson(bodyText);
  if (status >= 200 && status < 300 && typeof body === 'object') {
    return { data: body as Data };
  }
  return {
    error: isErrorBody(body)
      ? body
      : { code: 'unexpected_reply', message: describeUnexpectedReply(status) },
  };
}
