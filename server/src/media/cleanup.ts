import { LIMITS } from '@inkfield/core';
import type { AppContext } from '../context';
import { addMilliseconds, DAY_MS } from '../utils/time';
import { listObjectKeys } from './chunkStorage';
import { getLogoKey, parseKey, type ParsedKey } from './storageKeys';
import type { MediaState } from './uploadState';

type CleanupContext = Pick<AppContext, 'database' | 'mediaStorage' | 'clock'>;

const BATCH_SIZE = 500;
/** An object is written before the row that references it; no request lasts this long. */
const ORPHAN_MIN_AGE_MS = DAY_MS;

// The lock excludes a concurrent submit, and rechecks `status` against the one that committed first.
const DELETE_EXPIRED_SQL = `
  DELETE FROM media WHERE id = ANY (ARRAY(
    SELECT m.id FROM media m JOIN responses r ON r.id = m."ownerResponseId"
    WHERE r.status <> 'submitted' AND m."updatedAt" <= $cutoff
    LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE OF r SKIP LOCKED
  )) AND "updatedAt" <= $cutoff
  RETURNING *`;

// A response's status and answers are committed together, and never change afterwards.
const DELETE_UNREFERENCED_SQL = `
  DELETE FROM media WHERE id = ANY (ARRAY(
    SELECT m.id FROM media m JOIN responses r ON r.id = m."ownerResponseId"
    WHERE r.status = 'submitted' AND NOT EXISTS (SELECT 1 FROM answers WHERE "mediaId" = m.id)
    LIMIT ${BATCH_SIZE}
  ))
  RETURNING *`;

async function deleteInBatches(
  { database, mediaStorage }: CleanupContext,
  sql: string,
  bind?: Record<string, unknown>,
): Promise<void> {
  let rows: MediaState[];
  do {
    rows = await database.queryRows<MediaState>(sql, bind);
    await mediaStorage.deleteObjects(rows.flatMap(listObjectKeys));
  } while (rows.length === BATCH_SIZE);
}

/** Deletes the media of responses never submitted, and the media that a submitted response left out. */
export async function deleteUnusedMedia(
  context: CleanupContext,
): Promise<void> {
  await deleteInBatches(context, DELETE_EXPIRED_SQL, {
    cutoff: addMilliseconds(
      context.clock.now(),
      -LIMITS.unsubmittedMediaRetentionDays * DAY_MS,
    ).toISOString(),
  });
  await deleteInBatches(context, DELETE_UNREFERENCED_SQL);
}

async function deleteUnreferencedKeys(
  { database, mediaStorage }: CleanupContext,
  parsedKeys: readonly ParsedKey[],
): Promise<void> {
  const owners = await database.User.findAll({
    attributes: ['id', 'logoId'],
    where: { id: [...new Set(parsedKeys.map(({ ownerId }) => ownerId))] },
    raw: true,
  });
  const media = await database.Media.findAll({
    attributes: ['chunkKeys', 'fileKey', 'thumbnailKey'],
    where: { id: parsedKeys.map(({ resourceId }) => resourceId) },
    raw: true,
  });
  const ownerIds = new Set<string>(owners.map(({ id }) => id));
  const referencedKeys = new Set([
    ...media.flatMap(listObjectKeys),
    ...owners.map(({ id, logoId }) => logoId && getLogoKey(id, logoId)),
  ]);
  // Files of an unknown account are kept: a server started on the wrong database must not empty the store.
  await mediaStorage.deleteObjects(
    parsedKeys
      .filter(
        ({ key, ownerId }) => ownerIds.has(ownerId) && !referencedKeys.has(key),
      )
      .map(({ key }) => key),
  );
}

/** Deletes the objects that no row references, which a crash or a store failure leaves behind. */
export async function deleteOrphanedObjects(
  context: CleanupContext,
): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -ORPHAN_MIN_AGE_MS);
  const batch: ParsedKey[] = [];
  for await (const { key, modifiedAt } of context.mediaStorage.listObjects()) {
    const parsedKey = parseKey(key);
    if (parsedKey && modifiedAt <= cutoff) {
      batch.push(parsedKey);
    }
    if (batch.length === BATCH_SIZE) {
      await deleteUnreferencedKeys(context, batch.splice(0));
    }
  }
  await deleteUnreferencedKeys(context, batch);
}
