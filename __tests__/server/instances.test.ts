import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase } from '../../dev/postgres';
import { createDiskMediaStorage } from '../../server/src/adapters/diskMediaStorage';
import { createDatabase } from '../../server/src/database';
import { enqueueFileDeletion } from '../../server/src/jobs/mediaJobs';
import { createSignedMediaUrlFactory } from '../../server/src/serializers/media';
import { createClient } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';
import { createMediaForm } from '../../test/mediaForm';
import { createJpeg, postChunk } from '../../test/mediaUpload';
import { createTestDatabase } from '../../test/testDatabase';
import { waitUntil } from '../../test/waitUntil';

let databaseUrl;
let mediaDirectory;
let servers;

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'inkfield-media-'));
  const startInstance = () =>
    startFakeServer({
      dependencies: {
        database: createDatabase(databaseUrl, 3),
        mediaStorage: createDiskMediaStorage(mediaDirectory),
      },
    });
  servers = await Promise.all([startInstance(), startInstance()]);
});
afterEach(() => jest.restoreAllMocks());
afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await dropDatabase(databaseUrl);
  await rm(mediaDirectory, { recursive: true });
});

function spyOnDeletions() {
  const deletePrefix = jest.fn().mockResolvedValue(undefined);
  for (const { context } of servers) {
    jest
      .spyOn(context.mediaStorage, 'deletePrefix')
      .mockImplementation(deletePrefix);
  }
  return deletePrefix;
}

async function enqueueDeletions(ownerIds, outcome = 'commit') {
  const { context } = servers[0];
  const transaction = await context.database.sequelize.transaction();
  for (const ownerId of ownerIds) {
    await enqueueFileDeletion(context, { ownerId }, transaction);
  }
  await transaction[outcome]();
}

const waitForEmptyQueue = () =>
  waitUntil('the jobs are completed', async () => {
    const jobs = await servers[0].context.database.queryRows(
      `SELECT 1 FROM pgboss.job WHERE name = 'delete-files' AND state <> 'completed'`,
    );
    return jobs.length === 0;
  });

test('two instances that migrated an empty database together take alternate chunks', async () => {
  const { response, buildMedia } = await createMediaForm(servers[0]);
  const photo = buildMedia('photo', await createJpeg());
  for (let index = 0; index * 300 < photo.content.length; index++) {
    response.client.defaults.baseURL = servers[index % 2].url;
    expect((await postChunk(response, photo, index * 300, 300)).status).toBe(
      200,
    );
  }

  const { pathname, search } = new URL(
    createSignedMediaUrlFactory(servers[0].context)(photo.id, 'file'),
  );
  const { data } = await createClient(servers[1]).get(pathname + search, {
    responseType: 'arraybuffer',
  });
  expect(data).toEqual(photo.content);
});

test('each committed job runs once, and a rolled-back job never', async () => {
  const deletePrefix = spyOnDeletions();
  const ownerIds = Array.from({ length: 100 }, (_, index) => `owner-${index}`);
  await enqueueDeletions(['rolled-back'], 'rollback');
  await enqueueDeletions(ownerIds);
  await waitForEmptyQueue();
  expect(deletePrefix.mock.calls.flat().sort()).toEqual(ownerIds.sort());
});

test('a failed job is retried', async () => {
  const deletePrefix = spyOnDeletions().mockRejectedValueOnce(
    new Error('Injected'),
  );
  await enqueueDeletions(['owner']);
  await waitForEmptyQueue();
  expect(deletePrefix.mock.calls).toEqual([['owner'], ['owner']]);
});
