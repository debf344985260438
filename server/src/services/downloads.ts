import type { RemoteFile } from '@inkfield/core';
import type { Request } from 'express';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import type { UserRow } from '../models/User';
import { createSignedUrl, hasValidSignature } from './signedUrls';

/** Returns a link to `pathname` that acts as `owner`, since a browser's download sends no bearer token. */
export function createDownloadLink(
  context: AppContext,
  owner: UserRow,
  pathname: string,
  query: Readonly<Record<string, string | undefined>>,
  file: Omit<RemoteFile, 'url'>,
): RemoteFile {
  const parameters = Object.entries(query).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return {
    ...file,
    url: createSignedUrl(context, pathname, {
      ...Object.fromEntries(parameters),
      userId: owner.id,
    }),
  };
}

/** Returns the user of a link from `createDownloadLink`, or else of the bearer token. */
export async function requireDownloadUser(
  context: AppContext,
  request: Pick<Request, 'headers' | 'originalUrl' | 'query'>,
): Promise<UserRow> {
  const { userId } = request.query;
  const linkUser =
    typeof userId === 'string' &&
    hasValidSignature(context, request) &&
    (await context.database.User.findByPk(userId));
  return linkUser || requireUser(context, request);
}
