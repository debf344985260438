import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { MEGABYTE } from '@inkfield/core';
import {
  deleteOrphanedObjectsJob,
  deleteTemporaryFilesJob,
  deleteUnusedMediaJob,
  enqueueFileDeletion,
} from '../../server/src/jobs/mediaJobs';
import {
  generateMediaKey,
  getLogoKey,
} from '../../server/src/media/storageKeys';
import { DAY_MS } from '../../server/src/utils/time';
import { startResponse } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';
import { createMediaForm, listStoredKeys } from '../../test/mediaForm';
import { createPng, postChunk, uploadMedia } from '../../test/mediaUpload';
import { waitUntil } from '../../test/waitUntil';

let server;
let form;
let photo;
let scope;

beforeAll(async () => {
  server = await startFakeServer();
});
beforeEach(async () => {
  form = await createMediaForm(server);
  photo = form.buildMedia('photo', await createPng());
  scope = {
    ownerId: form.owner.user.id,
    templateId: form.template.id,
    responseId: form.response.id,
  };
  await uploadMedia(form.response, photo);
});
afterAll(() => server.stop());

const listKeys = (id = scope.ownerId) =>
  listStoredKeys(server.context.mediaStorage, id);
const putObjects = keys =>
  Promise.all(
    keys.map(key => server.context.mediaStorage.putFile(key, photo.content)),
  );
const submitPhoto = () =>
  form.response.client.post(`/responses/${scope.responseId}/submit`, {
    answers: [{ questionId: photo.questionId, mediaId: photo.id }],
  });

test('the media of an unsubmitted response is deleted after 30 days, and can be sent again', async () => {
  await postChunk(
    form.response,
    form.buildMedia('video', Buffer.alloc(20)),
    0,
    10,
  );
  server.advanceClock(29 * DAY_MS);
  await deleteUnusedMediaJob.run(server.context, {});
  expect(await listKeys()).toHaveLength(3);

  server.advanceClock(DAY_MS);
  await deleteUnusedMediaJob.run(server.context, {});
  expect(await listKeys()).toEqual([]);
  expect((await submitPhoto()).data.code).toBe('media_incomplete');
  await uploadMedia(form.response, photo);
  expect((await submitPhoto()).status).toBe(200);
});

test('a submitted response keeps only the media that its answers reference', async () => {
  const referencedKeys = await listKeys();
  await uploadMedia(form.response, form.buildMedia('photo', photo.content));
  await submitPhoto();
  server.advanceClock(31 * DAY_MS);
  await deleteUnusedMediaJob.run(server.context, {});
  expect(await listKeys()).toEqual(referencedKeys);
});

test('objects that no row references are deleted after a day', async () => {
  const logoId = randomUUID();
  await server.context.database.User.update(
    { logoId },
    { where: { id: scope.ownerId } },
  );
  await postChunk(
    form.response,
    form.buildMedia('video', Buffer.alloc(20)),
    0,
    10,
  );
  await putObjects([
    getLogoKey(scope.ownerId, logoId),
    `${scope.ownerId}/notes.txt`,
  ]);
  const keptKeys = await listKeys();
  await putObjects([
    generateMediaKey(scope, photo.id, 'chunk'),
    generateMediaKey(scope, randomUUID(), 'jpg'),
    getLogoKey(scope.ownerId, randomUUID()),
  ]);

  await deleteOrphanedObjectsJob.run(
    { ...server.context, clock: { now: () => new Date() } },
    {},
  );
  expect(await listKeys()).toHaveLength(keptKeys.length + 3);
  server.advanceClock(2 * DAY_MS);
  await deleteOrphanedObjectsJob.run(server.context, {});
  expect(await listKeys()).toEqual(keptKeys);
});

test('the objects of an account that this database does not know are kept', async () => {
  const ownerId = randomUUID();
  await putObjects([
    generateMediaKey({ ...scope, ownerId }, randomUUID(), 'jpg'),
  ]);
  server.advanceClock(2 * DAY_MS);
  await deleteOrphanedObjectsJob.run(server.context, {});
  expect(await listKeys(ownerId)).toHaveLength(1);
});

test('a file deletion removes its own scope only', async () => {
  const otherResponse = await startResponse(server, form.template);
  await uploadMedia(otherResponse, form.buildMedia('photo', photo.content));
  await server.context.database.sequelize.transaction(transaction =>
    enqueueFileDeletion(server.context, scope, transaction),
  );
  await waitUntil(
    'the files are deleted',
    async () => (await listKeys(scope.responseId)).length === 0,
  );
  expect(await listKeys(otherResponse.id)).toHaveLength(2);
});

describe('temporary files', () => {
  let directory;

  beforeEach(async () => {
    directory = await mkdtemp(path.join(os.tmpdir(), 'inkfield-test-'));
    jest.spyOn(os, 'tmpdir').mockReturnValue(directory);
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await rm(directory, { recursive: true });
  });

  test('an aborted upload leaves no file', async () => {
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        'Content-Type': 'multipart/form-data; boundary=b',
        'X-Response-Token': 'a'.repeat(32),
      },
    });
    upload.write(
      `--b\r\nContent-Disposition: form-data; name="file"; filename="f"\r\n\r\n${'a'.repeat(1000)}`,
    );
    await waitUntil(
      'the file is created',
      async () => (await readdir(directory, { recursive: true })).length === 2,
    );
    await once(upload.destroy(), 'error');
    await waitUntil(
      'the file is deleted',
      async () => (await readdir(directory)).length === 0,
    );
    expect(
      server.logLines.filter(line => line.includes('Request failed')),
    ).toEqual([]);
  });

  test('accepted and refused uploads leave no file', async () => {
    // A request of this size is streamed to disk.
    const content = Buffer.concat([photo.content, Buffer.alloc(2 * MEGABYTE)]);
    await uploadMedia(form.response, form.buildMedia('photo', content));
    expect(
      (await postChunk(form.response, form.buildMedia('video', content)))
        .status,
    ).toBe(422);
    expect(await readdir(directory)).toEqual([]);
  });

  test('only the old directories of a killed process are deleted', async () => {
    for (const name of ['inkfield-request-old', 'unrelated']) {
      await mkdir(path.join(directory, name));
      await utimes(path.join(directory, name), 0, 0);
    }
    await mkdir(path.join(directory, 'inkfield-request-new'));
    await deleteTemporaryFilesJob.run(server.context, {});
    expect((await readdir(directory)).sort()).toEqual([
      'inkfield-request-new',
      'unrelated',
    ]);
  });
});
