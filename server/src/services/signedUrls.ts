import type { Request } from 'express';
import type { AppContext } from '../context';
import type { Database } from '../database';
import { HOUR_MS } from '../utils/time';
import { generateToken, isSameSecret, signText } from '../utils/tokens';

const SIGNING_KEY_NAME = 'signingKey';

/** Returns the key that all instances share, generating it on the first start. */
export async function loadSigningKey(database: Database): Promise<string> {
  await database.Secret.bulkCreate(
    [{ name: SIGNING_KEY_NAME, value: generateToken(64) }],
    { ignoreDuplicates: true },
  );
  return (
    await database.Secret.findByPk(SIGNING_KEY_NAME, { rejectOnEmpty: true })
  ).value;
}

/** Returns an absolute URL that grants `GET` on `pathname` with exactly `query` for one hour. */
export function createSignedUrl(
  { config, clock, signingKey }: AppContext,
  pathname: string,
  query: Record<string, string> = {},
): string {
  const parameters = new URLSearchParams({
    ...query,
    expires: String(clock.now().getTime() + HOUR_MS),
  });
  const target = `${pathname}?${parameters.toString()}`;
  return `${config.publicUrl}${target}&signature=${signText(signingKey, target)}`;
}

export function hasValidSignature(
  { clock, signingKey }: AppContext,
  request: Pick<Request, 'originalUrl' | 'query'>,
): boolean {
  const [, target = '', signature = ''] =
    /^(.+)&signature=([\w-]+)$/.exec(request.originalUrl) ?? [];
  return (
    isSameSecret(signature, signText(signingKey, target)) &&
    Number(request.query.expires) > clock.now().getTime()
  );
}
