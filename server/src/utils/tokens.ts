import { createHmac, hash, randomInt, timingSafeEqual } from 'node:crypto';

/** Letters and digits only: chat apps drop a trailing `-` or `_` from a link. */
const TOKEN_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function generateToken(
  length: number,
  alphabet = TOKEN_ALPHABET,
): string {
  return Array.from({ length }, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');
}

export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function signText(signingKey: string, text: string): string {
  return createHmac('sha256', signingKey).update(text).digest('base64url');
}

export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(
    hash('sha256', actual, 'buffer'),
    hash('sha256', expected, 'buffer'),
  );
}
