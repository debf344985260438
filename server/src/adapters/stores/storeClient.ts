import axios, { isAxiosError } from 'axios';
import { createUnavailableError, type ApiError } from '../../errors';
import { createInvalidReceiptError } from '../receiptVerifier';

export const storeClient = axios.create({ timeout: 8000, maxRedirects: 0 });

/** Both stores answer a malformed, unknown or long-expired subscription with one of these. */
const UNKNOWN_SUBSCRIPTION_STATUSES = [400, 404, 410];

/** Every other failure, refused credentials included, says nothing about the subscription. */
export function convertStatusError(error: unknown): ApiError {
  return isAxiosError(error) &&
    UNKNOWN_SUBSCRIPTION_STATUSES.includes(error.response?.status ?? 0)
    ? createInvalidReceiptError(error)
    : createUnavailableError(error);
}
