import sharp from 'sharp';
import { createSignedMediaUrlFactory } from '../../server/src/serializers/media';
import { HOUR_MS } from '../../server/src/utils/time';
import { createClient, signUpOwner } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';
import { createMediaForm } from '../../test/mediaForm';
import { createJpeg, postChunk, uploadMedia } from '../../test/mediaUpload';

let server;
let form;
let photo;

beforeAll(async () => {
  server = await startFakeServer();
  form = await createMediaForm(server);
  photo = form.buildMedia('photo', await createJpeg());
  await uploadMedia(form.response, photo);
});
afterAll(() => server.stop());

const getPhoto = (headers?) =>
  form.owner.client.get(`/media/${photo.id}`, {
    headers,
    responseType: 'arraybuffer',
  });
const getGuestStatus = async url =>
  (await createClient(server).get(url)).status;
const createUrl = () =>
  createSignedMediaUrlFactory(server.context)(photo.id, 'thumbnail');

test('a file is sent with headers that keep it from running as a page', async () => {
  const { data, headers } = await getPhoto({ Accept: 'text/html' });
  expect(data).toEqual(photo.content);
  expect(headers).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringMatching(
      /^default-src 'none';.*sandbox/,
    ),
    'cache-control': 'private, no-cache',
    'accept-ranges': 'bytes',
  });
});

test.each([
  ['0-1', 0, 2],
  ['100-', 100, undefined],
  ['100-999999', 100, undefined],
  ['-50', -50, undefined],
])('the range bytes=%s gets those bytes', async (range, start, end) => {
  const { status, data, headers } = await getPhoto({ Range: `bytes=${range}` });
  const { length } = photo.content;
  expect(status).toBe(206);
  expect(data).toEqual(photo.content.subarray(start, end));
  expect(headers['content-range']).toBe(
    `bytes ${(start + length) % length}-${(end ?? length) - 1}/${length}`,
  );
});

test.each([
  [{ Range: 'bytes=999999-' }, 416],
  [{ Range: 'everything' }, 200],
  [{ Range: 'bytes=0-1,10-11' }, 200],
  [{ Range: 'bytes=0-1', 'If-Range': '"another"' }, 200],
])('the headers %j get status %i', async (headers, status) => {
  expect((await getPhoto(headers)).status).toBe(status);
});

test('HEAD gives the size, and its ETag revalidates the file', async () => {
  const { headers } = await form.owner.client.head(`/media/${photo.id}`);
  expect(headers['content-length']).toBe(String(photo.content.length));
  expect((await getPhoto({ 'If-None-Match': headers.etag })).status).toBe(304);
});

test('the thumbnail of a clean JPEG is made on request, with ranges and revalidation', async () => {
  const getThumbnail = (headers?) =>
    createClient(server).get(createUrl(), {
      headers,
      responseType: 'arraybuffer',
    });
  const { data, headers } = await getThumbnail();
  expect(await sharp(data).metadata()).toMatchObject({
    format: 'jpeg',
    width: 400,
    height: 300,
  });
  expect((await getThumbnail({ Range: 'bytes=10-99' })).data).toEqual(
    data.subarray(10, 100),
  );
  expect((await getThumbnail({ 'If-None-Match': headers.etag })).status).toBe(
    304,
  );
});

test('neither the responder nor another owner can read a file', async () => {
  expect((await form.response.client.get(`/media/${photo.id}`)).status).toBe(
    401,
  );
  expect(
    (await (await signUpOwner(server)).client.get(`/media/${photo.id}`)).status,
  ).toBe(404);
});

test('an unprocessed chunk is never served', async () => {
  const page = form.buildMedia('photo', Buffer.from('<html>A page</html>'));
  await postChunk(form.response, page, 0, 12);
  expect((await form.owner.client.get(`/media/${page.id}`)).status).toBe(404);
});

test('a signed URL grants one variant for one hour', async () => {
  const url = createUrl();
  expect(await getGuestStatus(url)).toBe(200);
  expect(await getGuestStatus(url.replace('thumbnail', 'file'))).toBe(401);
  server.advanceClock(HOUR_MS);
  expect(await getGuestStatus(url)).toBe(401);
});

test('a signed URL stops while its form is deleted', async () => {
  const url = createUrl();
  await form.owner.client.delete(`/templates/${form.template.id}`);
  expect(await getGuestStatus(url)).toBe(404);
  await form.owner.client.post(`/templates/${form.template.id}/restore`);
  expect(await getGuestStatus(url)).toBe(200);
});
