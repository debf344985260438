import {
  UPLOAD_STALL_TIMEOUT_MS,
  type ChunkUpload,
  type HttpReply,
  type MediaFiles,
} from '../mediaFiles';
import {
  deleteMediaBlobs,
  listFiles,
  readMediaBlobs,
  requireMediaBlobs,
} from './mediaStore';

export async function createChunkBody({
  fields,
  media,
  byteOffset,
  byteLength,
  includePoster,
}: ChunkUpload): Promise<FormData> {
  const { file, poster } = await requireMediaBlobs(media.id);
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append(
    'file',
    file.slice(byteOffset, byteOffset + byteLength, media.mimeType),
  );
  if (includePoster && poster) {
    body.append('poster', poster);
  }
  return body;
}

/** Uses XMLHttpRequest directly: fetch reports no upload progress, and the fill page has not loaded axios. */
async function uploadChunk(upload: ChunkUpload): Promise<HttpReply> {
  const { url, headers, byteLength, onProgress } = upload;
  const body = await createChunkBody(upload);
  const request = new XMLHttpRequest();
  const startTimer = () =>
    setTimeout(() => request.abort(), UPLOAD_STALL_TIMEOUT_MS);
  let timer = startTimer();
  return new Promise((resolve, reject) => {
    request.upload.onprogress = ({ loaded }) => {
      clearTimeout(timer);
      timer = startTimer();
      onProgress(Math.min(loaded, byteLength));
    };
    request.onloadend = () => {
      clearTimeout(timer);
      if (request.status) {
        resolve({ status: request.status, bodyText: request.responseText });
      } else {
        reject(new Error(`Upload to ${url} ended without a status`));
      }
    };
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.send(body);
  });
}

export const mediaFiles: MediaFiles = {
  hasMedia: async ({ id }) => (await readMediaBlobs(id)) !== undefined,

  async openMedia({ id }) {
    const { file, poster } = await requireMediaBlobs(id);
    const uri = URL.createObjectURL(file);
    const posterUri = poster && URL.createObjectURL(poster);
    return {
      uri,
      posterUri,
      release() {
        URL.revokeObjectURL(uri);
        if (posterUri) {
          URL.revokeObjectURL(posterUri);
        }
      },
    };
  },

  deleteMedia: ({ id }) => deleteMediaBlobs(id),
  listFiles,
  uploadChunk,
};
