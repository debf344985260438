export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_code: 401,
  unauthenticated: 401,
  question_limit: 403,
  premium_required: 403,
  template_closed: 403,
  email_unverified: 403,
  not_found: 404,
  email_taken: 409,
  version_conflict: 409,
  response_conflict: 409,
  media_incomplete: 409,
  offset_mismatch: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  invalid_answers: 422,
  invalid_media: 422,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export interface ErrorDetail {
  /** Path of the offending request field, such as `questions[2].label`. */
  field?: string;
  questionId?: string;
  message: string;
}

/** `message` is written for users; clients branch on `code`. */
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: ErrorDetail[];
}

export const TEMPLATE_CLOSED_MESSAGE =
  'This form is no longer accepting responses.';

/** Distinguishes an error of this API from the reply of a proxy or captive portal. */
export function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, body.code) &&
    'message' in body &&
    typeof body.message === 'string'
  );
}
