import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { isUuid } from '@inkfield/core';
import { ObjectNotFoundError } from '../adapters/mediaStorage';
import type { AppContext } from '../context';
import { createNotFoundError } from '../errors';
import { discardObjects } from '../media/chunkStorage';
import type { FileContent } from '../media/fileContent';
import { convertLogo } from '../media/processing';
import { getLogoKey } from '../media/storageKeys';
import type { UserRow } from '../models/User';
import { hasBranding } from '../policies/branding';

/** Returns the storage key of the PNG that PDFs show; null unless the plan is premium. */
export function getBrandingLogoKey(
  context: AppContext,
  owner: UserRow,
): string | null {
  return owner.logoId && hasBranding(context, owner)
    ? getLogoKey(owner.id, owner.logoId)
    : null;
}

async function setLogoId(
  context: AppContext,
  owner: UserRow,
  logoId: string | null,
): Promise<UserRow> {
  const previousLogoId = owner.logoId;
  await owner.update({ logoId });
  if (previousLogoId) {
    await discardObjects(context, [getLogoKey(owner.id, previousLogoId)]);
  }
  return owner;
}

export async function replaceLogo(
  context: AppContext,
  owner: UserRow,
  image: FileContent,
): Promise<UserRow> {
  const logoId = randomUUID();
  await context.mediaStorage.putFile(
    getLogoKey(owner.id, logoId),
    await convertLogo(context, image),
  );
  return setLogoId(context, owner, logoId);
}

export function removeLogo(
  context: AppContext,
  owner: UserRow,
): Promise<UserRow> {
  return setLogoId(context, owner, null);
}

export async function readLogo(
  { database, mediaStorage }: AppContext,
  logoId: string,
): Promise<Buffer> {
  const owner =
    isUuid(logoId) && (await database.User.findOne({ where: { logoId } }));
  if (!owner) {
    throw createNotFoundError('logo');
  }
  try {
    return await buffer(
      await mediaStorage.readObject(getLogoKey(owner.id, logoId)),
    );
  } catch (error) {
    throw error instanceof ObjectNotFoundError
      ? createNotFoundError('logo')
      : error;
  }
}
