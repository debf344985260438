import type { UploadState } from '@inkfield/core';
import type { MediaFiles } from '../platform/mediaFiles';
import type { Upload } from './localResponse';
import {
  SendError,
  UNCONFIRMED_ERROR,
  type ResponseClient,
} from './responseClient';

interface UploadContext {
  client: ResponseClient;
  mediaFiles: MediaFiles;
  /** `sentBytes` covers all files, including what earlier attempts sent. */
  onProgress: (sentBytes: number) => void;
  onStateChange: (upload: Upload, uploadState: UploadState) => void;
}

async function uploadFile(
  { client, mediaFiles }: UploadContext,
  upload: Upload,
  receivedBytes: number,
  onProgress: (sentBytes: number) => void,
): Promise<void> {
  if (!(await mediaFiles.hasMedia(upload.localMedia))) {
    throw new SendError({
      code: 'invalid_media',
      message: 'This file is no longer on the device. Add it again.',
    });
  }
  let byteOffset = receivedBytes;
  for (;;) {
    const chunkOffset = byteOffset;
    onProgress(chunkOffset);
    const status = await client.uploadChunk(upload, chunkOffset, sentBytes =>
      onProgress(chunkOffset + sentBytes),
    );
    if (status.uploadState === 'uploaded') {
      return;
    }
    byteOffset = status.receivedBytes;
    if (byteOffset <= chunkOffset) {
      throw new SendError(UNCONFIRMED_ERROR);
    }
  }
}

/** Ties the refusal of a file to its question, and names the photo if there are several. */
function locateRefusal(
  { failure }: SendError,
  upload: Upload,
  uploads: readonly Upload[],
): SendError {
  const { questionId } = upload;
  const siblings = uploads.filter(item => item.questionId === questionId);
  const message =
    siblings.length > 1
      ? `Photo ${siblings.indexOf(upload) + 1}: ${failure.message}`
      : failure.message;
  return new SendError({ ...failure, details: [{ questionId, message }] });
}

/** Uploads what the server lacks of `uploads`, one chunk at a time. */
export async function uploadMedia(
  context: UploadContext,
  uploads: readonly Upload[],
): Promise<void> {
  const { status, media } = await context.client.resumeResponse();
  if (status === 'submitted') {
    return;
  }
  const serverStatuses = new Map(media.map(item => [item.id, item]));
  let completedBytes = 0;
  for (const upload of uploads) {
    const { uploadState, receivedBytes = 0 } =
      serverStatuses.get(upload.mediaId) ?? {};
    try {
      if (uploadState !== 'uploaded') {
        await uploadFile(context, upload, receivedBytes, sentBytes =>
          context.onProgress(completedBytes + sentBytes),
        );
      }
    } catch (error) {
      context.onStateChange(upload, 'failed');
      throw error instanceof SendError &&
        ['invalid_media', 'payload_too_large'].includes(error.failure.code)
        ? locateRefusal(error, upload, uploads)
        : error;
    }
    context.onStateChange(upload, 'uploaded');
    completedBytes += upload.localMedia.bytes;
  }
  context.onProgress(completedBytes);
}
