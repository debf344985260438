import {
  UPLOAD_STALL_TIMEOUT_MS,
  type ChunkUpload,
  type HttpReply,
  type MediaFiles,
} from '../mediaFiles';
import {
  deleteMediaBlobs,
  readMediaBlobs,
  requireMediaBlobs,
} from './mediaStore';

/** Without progress events the timeout covers a whole chunk. Browsers end a sync event after 3 minutes. */
const SERVICE_WORKER_TIMEOUT_MS = 170_000;

async function uploadChunk({
  url,
  headers,
  fields,
  media,
  byteOffset,
  byteLength,
  includePoster,
  onProgress,
}: ChunkUpload): Promise<HttpReply> {
  const { default: axios } = await import('axios');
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

  // A service worker has only fetch, whose upload progress needs a streamed body and so HTTP/2.
  const hasProgress = 'XMLHttpRequest' in globalThis;
  const controller = new AbortController();
  const startTimer = () =>
    setTimeout(
      () => controller.abort(),
      hasProgress ? UPLOAD_STALL_TIMEOUT_MS : SERVICE_WORKER_TIMEOUT_MS,
    );
  let timer = startTimer();
  try {
    const { status, data } = await axios.post<string>(url, body, {
      headers,
      signal: controller.signal,
      responseType: 'text',
      validateStatus: null,
      transitional: { forcedJSONParsing: false },
      onUploadProgress: hasProgress
        ? ({ loaded }) => {
            clearTimeout(timer);
            timer = startTimer();
            onProgress(Math.min(loaded, byteLength));
          }
        : undefined,
    });
    return { status, bodyText: data };
  } finally {
    clearTimeout(timer);
  }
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
  uploadChunk,
};
