import { randomUUID } from 'node:crypto';
import { LIMITS } from '@inkfield/core';
import { createUnavailableError } from '../../server/src/errors';
import { grantPremium, startResponse } from '../../test/apiClient';
import { buildQuestion } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { createMediaForm, listStoredKeys } from '../../test/mediaForm';
import {
  createJpeg,
  postChunk,
  postMediaFields,
  readFixture,
  uploadMedia,
} from '../../test/mediaUpload';

const CHUNK_BYTES = 800;
const FREE_QUOTA_BYTES = 100_000;
let server;
let form;
let photo;

beforeAll(async () => {
  server = await startFakeServer({
    settings: { FREE_MEDIA_QUOTA_BYTES: String(FREE_QUOTA_BYTES) },
  });
});
beforeEach(async () => {
  form = await createMediaForm(server);
  // Three chunks long.
  photo = form.buildMedia('photo', await createJpeg());
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

const sendChunk = (index, media = photo) =>
  postChunk(form.response, media, index * CHUNK_BYTES, CHUNK_BYTES);
const postToResponse = (action, body?) =>
  form.response.client.post(`/responses/${form.response.id}/${action}`, body);
const submitMedia = (...items) =>
  postToResponse('submit', {
    answers: items.map(({ id, questionId }) => ({ questionId, mediaId: id })),
  });
const listKeys = () =>
  listStoredKeys(server.context.mediaStorage, form.owner.user.id);
const downloadMedia = async ({ id }) =>
  (await form.owner.client.get(`/media/${id}`, { responseType: 'arraybuffer' }))
    .data;

async function getStates() {
  const { Media, Response } = server.context.database;
  return [
    (await Media.findByPk(photo.id))?.uploadState,
    (await Response.findByPk(form.response.id)).status,
  ];
}

describe('chunks', () => {
  test('a signed-out responder attaches a photo and a video', async () => {
    const video = form.buildMedia('video', readFixture('h264.mp4'));
    await uploadMedia(form.response, photo);
    await uploadMedia(form.response, video);
    expect((await submitMedia(photo, video)).data.status).toBe('submitted');
  });

  test('ten copies of each chunk at once store the file once', async () => {
    for (const [index, uploadState, receivedBytes] of [
      [0, 'pending', 800],
      [1, 'pending', 1600],
      [0, 'pending', 1600],
      [2, 'uploaded', photo.content.length],
      [1, 'uploaded', photo.content.length],
    ]) {
      const replies = await Promise.all(
        Array.from({ length: 10 }, () => sendChunk(index)),
      );
      expect(replies.map(reply => reply.data)).toEqual(
        Array(10).fill({ id: photo.id, uploadState, receivedBytes }),
      );
    }
    expect(await downloadMedia(photo)).toEqual(photo.content);
    expect(await listKeys()).toEqual([expect.stringMatching(/\.jpg$/)]);
  });

  test.each([400, 1600])(
    'a chunk at byteOffset %i is refused when the upload is at 800',
    async byteOffset => {
      await sendChunk(0);
      const reply = await postChunk(
        form.response,
        photo,
        byteOffset,
        CHUNK_BYTES,
      );
      expect(reply).toMatchObject({
        status: 409,
        data: { code: 'offset_mismatch' },
      });
      expect((await postToResponse('retry')).data.media).toEqual([
        { id: photo.id, uploadState: 'pending', receivedBytes: 800 },
      ]);
      expect((await submitMedia(photo)).data.code).toBe('media_incomplete');
    },
  );

  test('a chunk may have 4 MB and no more', async () => {
    await grantPremium(server, form.owner);
    const video = form.buildMedia(
      'video',
      Buffer.alloc(2 * LIMITS.uploadChunkBytes),
    );
    expect(
      (await postChunk(form.response, video, 0, LIMITS.uploadChunkBytes + 1))
        .data.code,
    ).toBe('payload_too_large');
    expect((await postChunk(form.response, video)).data.receivedBytes).toBe(
      LIMITS.uploadChunkBytes,
    );
  });

  test('an upload follows the version that its response was started with', async () => {
    await grantPremium(server, form.owner);
    const newQuestion = buildQuestion('photo');
    const edit = await form.owner.client.put(`/templates/${form.template.id}`, {
      ...form.template,
      questions: [newQuestion],
    });
    expect(edit.data.version).toBe(2);
    expect(
      (await sendChunk(0, { ...photo, questionId: newQuestion.id })).status,
    ).toBe(400);
    await uploadMedia(form.response, photo);
    expect((await submitMedia(photo)).status).toBe(200);
  });

  test('after submit a stored file is still acknowledged, and a new one is refused', async () => {
    await uploadMedia(form.response, photo);
    await submitMedia(photo);
    await form.owner.client.post(`/templates/${form.template.id}/close`);
    expect((await sendChunk(2)).data.uploadState).toBe('uploaded');
    expect((await sendChunk(0, { ...photo, id: randomUUID() })).data.code).toBe(
      'response_conflict',
    );
  });
});

describe('refusals', () => {
  test.each([
    ['id', { id: 'one' }, 400],
    ['questionId', { questionId: randomUUID() }, 400],
    ['kind', { kind: 'video' }, 400],
    ['kind', { kind: 'document' }, 400],
    ['byteOffset', { byteOffset: -1 }, 400],
    ['totalBytes', { totalBytes: '1e3' }, 400],
    ['file', { totalBytes: 10 }, 400],
    ['file', { file: undefined }, 400],
    ['attachment', { attachment: Buffer.from('text') }, 400],
    ['file', { totalBytes: LIMITS.photoBytes + 1 }, 422],
  ])(
    'a bad %s is named, and nothing is stored (%#)',
    async (field, overrides, status) => {
      const { content, ...fields } = photo;
      const reply = await postMediaFields(form.response, {
        ...fields,
        responseId: form.response.id,
        byteOffset: 0,
        totalBytes: content.length,
        file: content,
        ...overrides,
      });
      expect(reply).toMatchObject({ status, data: { details: [{ field }] } });
      expect(await getStates()).toEqual([undefined, 'draft']);
      expect(await listKeys()).toEqual([]);
    },
  );

  test('a later chunk cannot change the size of the file', async () => {
    await sendChunk(0);
    const reply = await sendChunk(1, { ...photo, content: Buffer.alloc(5000) });
    expect(reply.data.details).toMatchObject([{ field: 'totalBytes' }]);
  });

  test('another responder can neither add to a response nor continue its upload', async () => {
    await sendChunk(0);
    const other = await startResponse(server, form.template);
    expect(
      (await postChunk({ ...other, id: form.response.id }, photo)).status,
    ).toBe(404);
    expect((await postChunk(other, photo, CHUNK_BYTES)).data.code).toBe(
      'response_conflict',
    );
  });

  test('a question takes 200 uploads, and those can still finish', async () => {
    await sendChunk(0);
    const { Media } = server.context.database;
    const row = await Media.findByPk(photo.id, { raw: true });
    await Media.bulkCreate(
      Array.from({ length: 199 }, () => ({
        ...row,
        id: randomUUID(),
        bytes: 0,
      })),
    );
    expect(
      (await sendChunk(0, { ...photo, id: randomUUID() })).data.message,
    ).toMatch('at most 200 files');
    expect((await sendChunk(1)).status).toBe(200);
  });

  test('the 1,024th chunk must be the last', async () => {
    await sendChunk(0);
    await server.context.database.Media.update(
      { chunkKeys: Array(1023).fill('key') },
      { where: { id: photo.id } },
    );
    expect((await sendChunk(1)).data.message).toMatch('at most 1024 chunks');
  });

  test('a closed form takes no chunk', async () => {
    await form.owner.client.post(`/templates/${form.template.id}/close`);
    expect((await sendChunk(0)).data.code).toBe('template_closed');
  });
});

describe('failures', () => {
  test('a refused file fails the media and the response, and leaves no chunk', async () => {
    const corruptPhoto = { ...photo, content: Buffer.alloc(1600) };
    await sendChunk(0, corruptPhoto);
    expect(await getStates()).toEqual(['pending', 'submitting']);
    expect((await sendChunk(1, corruptPhoto)).status).toBe(422);
    expect(await getStates()).toEqual(['failed', 'failed']);
    expect(await listKeys()).toEqual([]);
    expect((await submitMedia()).data.status).toBe('submitted');
  });

  test.each([
    ['mediaStorage', 'putFile'],
    ['mediaStorage', 'readObject'],
  ])(
    'after %s.%s fails, resending the last chunk completes the upload',
    async (dependency, method) => {
      await sendChunk(0);
      await sendChunk(1);
      const chunkKeys = await listKeys();
      jest
        .spyOn(server.context[dependency], method)
        .mockRejectedValueOnce(createUnavailableError(new Error('Injected')));

      expect(await sendChunk(2)).toMatchObject({
        status: 503,
        headers: { 'retry-after': '5' },
      });
      expect(await getStates()).toEqual(['failed', 'failed']);
      expect(await listKeys()).toEqual(chunkKeys);
      expect((await postToResponse('retry')).data.media[0].receivedBytes).toBe(
        1600,
      );

      await sendChunk(2);
      expect(await getStates()).toEqual(['uploaded', 'submitting']);
      expect(await downloadMedia(photo)).toEqual(photo.content);
    },
  );

  test('a video whose worker is lost is accepted when it is sent again', async () => {
    const video = form.buildMedia('video', readFixture('h264.mp4'));
    jest
      .spyOn(server.context.workerPool, 'runTask')
      .mockRejectedValueOnce(createUnavailableError(new Error('Injected')));
    expect((await postChunk(form.response, video)).status).toBe(503);
    expect((await postChunk(form.response, video)).data.uploadState).toBe(
      'uploaded',
    );
  });

  test('an upload whose chunk the store lost starts again', async () => {
    await sendChunk(0);
    await server.context.mediaStorage.deleteObjects(await listKeys());
    await sendChunk(1);
    expect((await sendChunk(2)).data.code).toBe('offset_mismatch');
    expect((await postToResponse('retry')).data.media[0].receivedBytes).toBe(0);
    await uploadMedia(form.response, photo);
    expect(await downloadMedia(photo)).toEqual(photo.content);
  });

  test('the file survives when the database commits and its reply is lost', async () => {
    const { database } = server.context;
    const { queryPrepared } = database;
    jest
      .spyOn(database, 'queryPrepared')
      .mockImplementation(async (statement, bind) => {
        const rows = await queryPrepared(statement, bind);
        if (statement.text.includes('INSERT INTO media')) {
          throw createUnavailableError(new Error('Injected'));
        }
        return rows;
      });
    expect((await postChunk(form.response, photo)).status).toBe(503);
    expect((await postChunk(form.response, photo)).data.uploadState).toBe(
      'uploaded',
    );
    expect(await downloadMedia(photo)).toEqual(photo.content);
  });
});

describe('quotas', () => {
  test('declared sizes reserve nothing', async () => {
    for (let index = 0; index < 3; index++) {
      expect(
        (await sendChunk(0, form.buildMedia('video', Buffer.alloc(90_000))))
          .status,
      ).toBe(200);
    }
    expect((await postChunk(form.response, photo)).status).toBe(200);
  });

  test('a file that cannot fit is refused at its first chunk, until the owner has Premium', async () => {
    const video = form.buildMedia('video', Buffer.alloc(FREE_QUOTA_BYTES + 1));
    expect(await sendChunk(0, video)).toMatchObject({
      status: 413,
      data: { code: 'quota_exceeded' },
    });
    await grantPremium(server, form.owner);
    expect((await sendChunk(0, video)).status).toBe(200);
  });

  test('the quota holds under concurrent uploads, and deleting frees it', async () => {
    const sendConcurrentChunks = async () => {
      const replies = await Promise.all(
        Array.from({ length: 10 }, async () =>
          postChunk(
            await startResponse(server, form.template),
            form.buildMedia('video', Buffer.alloc(30_001)),
            0,
            30_000,
          ),
        ),
      );
      return replies.map(reply => reply.status).sort();
    };
    const expectedStatuses = [...Array(3).fill(200), ...Array(7).fill(413)];
    expect(await sendConcurrentChunks()).toEqual(expectedStatuses);
    expect(await listKeys()).toHaveLength(3);

    await server.context.database.Response.destroy({
      where: { templateId: form.template.id },
    });
    expect(await sendConcurrentChunks()).toEqual(expectedStatuses);
  });
});
