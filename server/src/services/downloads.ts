import type { RemoteFile } from '@inkfield/core';
import type { Request } from 'express';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import type { UserRow } from '../models/User';
import { createSignedUrl, hasValidSignature } from './signedUrls';

/** File systems allow 255 bytes in a name, and Windows 260 characters in a path. */
const MAX_NAME_PART_BYTES = 80;

export function sanitizeNamePart(text: string): string {
  const safeText = text
    .replace(/[^\p{L}\p{M}\p{N}(),'’&+_–-]+/gu, ' ')
    .trimStart();
  const { read: length } = new TextEncoder().encodeInto(
    safeText,
    new Uint8Array(MAX_NAME_PART_BYTES),
  );
  return safeText.slice(0, length).trimEnd();
}

/** Joins up to three `parts` of users' text into a name that every file system and `file://` URL accepts. */
export function createFileName(
  parts: readonly string[],
  extension: string,
): string {
  return `${parts.map(sanitizeNamePart).filter(Boolean).join(' - ')}.${extension}`;
}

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
