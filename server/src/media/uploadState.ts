import type { MediaKind } from '@inkfield/core';
import type { Attributes } from 'sequelize';
import type { AppContext } from '../context';
import type { MediaRow } from '../models/Media';
import { prepareStatement } from '../preparedStatements';
import type { ResponseScope } from './storageKeys';

export type MediaState = Omit<Attributes<MediaRow>, 'updatedAt'>;

export interface UploadDeclaration {
  id: string;
  questionId: string;
  kind: MediaKind;
  totalBytes: number;
}

/** Returns the state of an upload of which nothing is stored. */
export function createInitialState(
  { ownerId, responseId }: ResponseScope,
  { id, questionId, kind, totalBytes }: UploadDeclaration,
): MediaState {
  return {
    id,
    ownerId,
    ownerResponseId: responseId,
    questionId,
    kind,
    publicId: `${responseId}/${id}`,
    uploadState: 'pending',
    totalBytes,
    receivedBytes: 0,
    chunkKeys: [],
    bytes: 0,
    mimeType: 'application/octet-stream',
    width: null,
    height: null,
    durationSec: null,
    fileKey: null,
    thumbnailKey: null,
    thumbnailBytes: null,
  };
}

/**
 * One statement holds no lock across a round trip. It locks the response, the usage row and
 * the media row in that order, and writes only if the row still has the chunks that were read.
 */
const SAVE_STATE_STATEMENT = prepareStatement(`
  WITH open_response AS (
    SELECT id FROM responses WHERE id = $responseId AND status <> 'submitted' FOR NO KEY UPDATE
  ), within_quota AS (
    SELECT 1 FROM media_usage
    WHERE "ownerId" = $ownerId AND EXISTS (SELECT 1 FROM open_response)
      AND ($addedBytes::bigint <= 0 OR bytes + $addedBytes <= $quotaBytes)
    FOR NO KEY UPDATE
  ), saved AS (
    INSERT INTO media SELECT state.* FROM json_populate_record(NULL::media, $state) state, within_quota
    ON CONFLICT (id) DO UPDATE SET
      "uploadState" = excluded."uploadState", "receivedBytes" = excluded."receivedBytes",
      "chunkKeys" = excluded."chunkKeys", bytes = excluded.bytes, "mimeType" = excluded."mimeType",
      width = excluded.width, height = excluded.height, "durationSec" = excluded."durationSec",
      "fileKey" = excluded."fileKey", "thumbnailKey" = excluded."thumbnailKey",
      "thumbnailBytes" = excluded."thumbnailBytes", "updatedAt" = excluded."updatedAt"
    WHERE media."uploadState" <> 'uploaded' AND media."chunkKeys" = $previousChunkKeys
      AND (media."ownerResponseId", media."questionId", media.kind, media."totalBytes")
        = (excluded."ownerResponseId", excluded."questionId", excluded.kind, excluded."totalBytes")
    RETURNING id
  ), updated_response AS (
    UPDATE responses SET status = $responseStatus
    WHERE id = $responseId AND status <> $responseStatus AND EXISTS (SELECT 1 FROM saved)
  )
  SELECT id FROM saved`);

export function getStoredBytes({ bytes, thumbnailBytes }: MediaState): number {
  return bytes + (thumbnailBytes ?? 0);
}

/**
 * Replaces `previousState` with `nextState`, and sets the response's status to match. Returns false
 * if another request changed the upload first, the response is no longer open, or the quota is full.
 */
export async function saveState(
  { database, clock }: AppContext,
  previousState: MediaState,
  nextState: MediaState,
  quotaBytes: number,
): Promise<boolean> {
  const rows = await database.queryPrepared(SAVE_STATE_STATEMENT, {
    responseId: nextState.ownerResponseId,
    ownerId: nextState.ownerId,
    addedBytes: getStoredBytes(nextState) - getStoredBytes(previousState),
    quotaBytes,
    state: JSON.stringify({ ...nextState, updatedAt: clock.now() }),
    previousChunkKeys: previousState.chunkKeys,
    responseStatus:
      nextState.uploadState === 'failed' ? 'failed' : 'submitting',
  });
  return rows.length > 0;
}
