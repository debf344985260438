import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import {
  CachesDirectoryPath,
  read,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { UPLOAD_STALL_TIMEOUT_MS } from '../../src/platform/mediaFiles';
import { mediaFiles } from '../../src/platform/native/mediaFiles';
import {
  getMediaPath,
  getPosterPath,
  MEDIA_DIRECTORY,
} from '../../src/platform/native/mediaPaths';

const CONTENT = 'first-second-third';

// Replies with the status in the path, and echoes the request body.
const echoServer = createServer(async (request, response) => {
  const body = await buffer(request);
  response.writeHead(Number(request.url.slice(1))).end(body);
});
beforeAll(() => once(echoServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(echoServer.close(), 'close'));
afterEach(() => jest.useRealTimers());

function writeVideo() {
  const media = {
    id: randomUUID(),
    kind: 'video',
    mimeType: 'video/quicktime',
    bytes: CONTENT.length,
    hasPoster: true,
  };
  mkdirSync(MEDIA_DIRECTORY, { recursive: true });
  writeFileSync(getMediaPath(media), CONTENT);
  writeFileSync(getPosterPath(media), 'poster-content');
  return media;
}

function buildUpload({ status = 200, ...overrides } = {}) {
  return {
    url: `http://127.0.0.1:${echoServer.address().port}/${status}`,
    headers: {},
    fields: { kind: 'video' },
    media: writeVideo(),
    byteOffset: 0,
    byteLength: CONTENT.length,
    includePoster: false,
    onProgress: jest.fn(),
    ...overrides,
  };
}

function listParts(multipartBody) {
  return [...multipartBody.matchAll(/ name="(\w+)".*?\r\n\r\n(.*?)\r\n/gs)].map(
    ([, name, value]) => [name, value],
  );
}

test('a chunk sends only its bytes after the fields, reads no more, and leaves no temp file', async () => {
  const upload = buildUpload({ byteOffset: 6, byteLength: 6 });
  const { bodyText } = await mediaFiles.uploadChunk(upload);

  expect(listParts(bodyText)).toEqual([
    ['kind', 'video'],
    ['file', 'second'],
  ]);
  expect(read).toHaveBeenLastCalledWith(
    getMediaPath(upload.media),
    6,
    6,
    'base64',
  );
  expect(upload.onProgress).toHaveBeenLastCalledWith(6);
  expect(readdirSync(CachesDirectoryPath)).toHaveLength(0);
});

test('the poster follows the file', async () => {
  const { bodyText } = await mediaFiles.uploadChunk(
    buildUpload({ includePoster: true }),
  );
  expect(listParts(bodyText).slice(1)).toEqual([
    ['file', CONTENT],
    ['poster', 'poster-content'],
  ]);
});

test.each([409, 503])('status %i resolves with its body', async status => {
  expect(await mediaFiles.uploadChunk(buildUpload({ status }))).toEqual({
    status,
    bodyText: expect.stringContaining(CONTENT),
  });
});

test('a network failure that iOS resolves without a status rejects', async () => {
  uploadFiles.mockReturnValueOnce({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, body: '' }),
  });
  await expect(mediaFiles.uploadChunk(buildUpload())).rejects.toThrow(
    'without a statusCode',
  );
});

test('an upload times out once its own progress stops', async () => {
  jest.useFakeTimers();
  uploadFiles.mockReturnValueOnce({ jobId: 7, promise: new Promise(() => {}) });
  const upload = buildUpload();
  const reply = mediaFiles.uploadChunk(upload);
  const [{ progress }] = uploadFiles.mock.lastCall;

  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS - 1);
  progress({ jobId: 7, totalBytesSent: 3 });
  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS - 1);
  expect(stopUpload).not.toHaveBeenCalled();
  progress({ jobId: 6, totalBytesSent: 9 });
  jest.advanceTimersByTime(1);

  await expect(reply).rejects.toThrow('stalled');
  expect(stopUpload).toHaveBeenCalledWith(7);
  expect(upload.onProgress.mock.calls).toEqual([[3]]);
});

test('media opens as file URIs with the extension of its type, until it is deleted', async () => {
  const media = writeVideo();
  const { uri, posterUri } = await mediaFiles.openMedia(media);
  expect(uri).toMatch(/^file:\/\/\/.*\.mov$/);
  expect(readFileSync(fileURLToPath(posterUri), 'utf8')).toBe('poster-content');

  await mediaFiles.deleteMedia(media);
  await mediaFiles.deleteMedia(media);
  expect(await mediaFiles.hasMedia(media)).toBe(false);
  expect(readdirSync(MEDIA_DIRECTORY).join()).not.toContain(media.id);
  await expect(mediaFiles.openMedia(media)).rejects.toThrow('does not exist');
});
