import { LIMITS } from '@inkfield/core';
import type { Request } from 'express';
import type { AppContext } from '../context';
import { ApiError, createFieldError } from '../errors';
import type { UserRow } from '../models/User';
import { findSession, type Session } from '../services/sessions';
import { hashText } from '../utils/tokens';

type RequestHeaders = Pick<Request, 'headers'>;

export async function requireSession(
  context: AppContext,
  { headers }: RequestHeaders,
): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const session = token && (await findSession(context, token));
  if (!session) {
    throw new ApiError('unauthenticated', 'Sign in to continue.');
  }
  return session;
}

export async function requireUser(
  context: AppContext,
  request: RequestHeaders,
): Promise<UserRow> {
  return (await requireSession(context, request)).user;
}

/** Returns null for a guest. An expired token is refused, and never treated as a guest. */
export async function findOptionalSession(
  context: AppContext,
  request: RequestHeaders,
): Promise<Session | null> {
  return request.headers.authorization === undefined
    ? null
    : requireSession(context, request);
}

export async function findOptionalUser(
  context: AppContext,
  request: RequestHeaders,
): Promise<UserRow | null> {
  return (await findOptionalSession(context, request))?.user ?? null;
}

export function requireResponseTokenHash({ headers }: RequestHeaders): string {
  const token = headers['x-response-token'];
  if (
    typeof token !== 'string' ||
    token.length !== LIMITS.responseTokenLength
  ) {
    throw createFieldError(
      'X-Response-Token',
      `X-Response-Token must have ${LIMITS.responseTokenLength} characters.`,
    );
  }
  return hashText(token);
}

/** Returns the key of the per-address rate limits. */
export function getClientAddress({ ip }: Pick<Request, 'ip'>): string {
  return ip ?? 'disconnected';
}
