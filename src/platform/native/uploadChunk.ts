import {
  CachesDirectoryPath,
  exists,
  read,
  stopUpload,
  uploadFiles,
  writeFile,
  type UploadFileItemT,
  type UploadResultT,
} from '@dr.pogodin/react-native-fs';
import {
  UPLOAD_STALL_TIMEOUT_MS,
  type ChunkUpload,
  type HttpReply,
} from '../mediaFiles';
import { deleteFile } from './fileSystem';
import { getMediaPath, getPosterPath } from './mediaPaths';

/** `uploadFiles` rejects a status of 400 or more, with the reply in `error.result`. */
function recoverHttpResult(
  error: Error & { result?: UploadResultT },
): UploadResultT {
  if (!error.result) {
    throw error;
  }
  return error.result;
}

async function postFiles(
  { url, headers, fields, byteLength, onProgress }: ChunkUpload,
  files: UploadFileItemT[],
): Promise<HttpReply> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  const { statusCode, body } = await new Promise<Partial<UploadResultT>>(
    (resolve, reject) => {
      const { jobId, promise } = uploadFiles({
        toUrl: url,
        headers,
        fields,
        files,
        // The listener gets the events of every job, and outlives a job that fails.
        progress: event => {
          if (event.jobId === jobId && !isSettled) {
            restartTimer();
            onProgress(Math.min(event.totalBytesSent, byteLength));
          }
        },
      });
      // Android has no timeout and ignores stopUpload, so the timer itself rejects.
      function restartTimer(): void {
        clearTimeout(timer);
        timer = setTimeout(() => {
          stopUpload(jobId);
          reject(new Error(`Upload stalled for ${UPLOAD_STALL_TIMEOUT_MS} ms`));
        }, UPLOAD_STALL_TIMEOUT_MS);
      }
      restartTimer();
      promise.catch(recoverHttpResult).then(resolve, reject);
    },
  ).finally(() => {
    isSettled = true;
    clearTimeout(timer);
  });
  // iOS resolves a network failure without a status.
  if (!statusCode) {
    throw new Error(`Upload to ${url} ended without a statusCode`);
  }
  return { status: statusCode, bodyText: body ?? '' };
}

export async function uploadChunk(upload: ChunkUpload): Promise<HttpReply> {
  const { media, byteOffset, byteLength, includePoster } = upload;
  const mediaPath = getMediaPath(media);
  const posterPath = getPosterPath(media);
  const chunkPath = `${CachesDirectoryPath}/${media.id}.chunk`;
  const isWholeFile = byteOffset === 0 && byteLength >= media.bytes;
  const files: UploadFileItemT[] = [
    {
      name: 'file',
      filename: 'file',
      filepath: isWholeFile ? mediaPath : chunkPath,
      filetype: media.mimeType,
    },
  ];
  if (includePoster && (await exists(posterPath))) {
    files.push({
      name: 'poster',
      filename: 'poster',
      filepath: posterPath,
      filetype: 'image/jpeg',
    });
  }
  if (isWholeFile) {
    return postFiles(upload, files);
  }

  // uploadFiles sends whole files only, and iOS loads each into memory.
  try {
    const chunk = await read(mediaPath, byteLength, byteOffset, 'base64');
    await writeFile(chunkPath, chunk, 'base64');
    return await postFiles(upload, files);
  } finally {
    await deleteFile(chunkPath);
  }
}
