import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@inkfield/core';
import { ObjectNotFoundError } from '../../server/src/adapters/mediaStorage';
import {
  createMediaStorage,
  mediaStorageSettingsSchema,
} from '../../server/src/adapters/mediaStorageSettings';
import { parseSettings } from '../../server/src/config';
import { withTemporaryDirectory } from '../../server/src/media/temporaryFiles';
import { listStoredKeys } from '../../test/mediaForm';
import { startSeaweedFs } from '../../test/seaweedFs';

async function createDiskStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkfield-media-'));
  const dispose = () => rm(directory, { recursive: true });
  return {
    settings: { MEDIA_DIRECTORY: directory },
    // A file in place of the directory fails every operation.
    kill: () => dispose().then(() => writeFile(directory, '')),
    dispose,
  };
}

// `npm run test:s3` sets TEST_S3, and needs SeaweedFS.
const STORES = [
  { name: 'disk', startStore: createDiskStore },
  ...(process.env.TEST_S3 ? [{ name: 'S3', startStore: startSeaweedFs }] : []),
];

describe.each(STORES)('the $name store', ({ startStore }) => {
  let store;
  let storage;
  let prefix;

  beforeAll(async () => {
    store = await startStore();
    storage = createMediaStorage(
      parseSettings(mediaStorageSettingsSchema, store.settings),
    );
  });
  beforeEach(() => {
    prefix = randomUUID();
  });
  afterAll(() => store?.dispose());

  const putObjects = (names, content: Buffer | string = 'content') =>
    Promise.all(
      names.map(name =>
        storage.putFile(`${prefix}/${name}`, Buffer.from(content)),
      ),
    );
  const putTemporaryFile = (name, content) =>
    withTemporaryDirectory(async directory => {
      const file = {
        path: path.join(directory, 'file'),
        byteLength: content.length,
      };
      await writeFile(file.path, content);
      await storage.putFile(`${prefix}/${name}`, file);
    });
  const readObject = async (name, range?) =>
    buffer(await storage.readObject(`${prefix}/${name}`, range));
  const listNames = async () =>
    (await listStoredKeys(storage, prefix)).map(key =>
      key.slice(prefix.length + 1),
    );

  test.each([1, LIMITS.uploadChunkBytes, 3 * LIMITS.uploadChunkBytes + 1])(
    'returns the %i bytes that were stored from memory or from disk',
    async byteCount => {
      const content = randomBytes(byteCount);
      await putObjects(['a/b/file'], content);
      await putTemporaryFile('a/c/file', content);
      expect(content.equals(await readObject('a/b/file'))).toBe(true);
      expect(content.equals(await readObject('a/c/file'))).toBe(true);
    },
  );

  test.each([
    [0, 0, '0'],
    [2, 5, '2345'],
    [9, 9, '9'],
  ])('reads the inclusive range %i-%i', async (start, end, expected) => {
    await putObjects(['file'], '0123456789');
    expect(String(await readObject('file', { start, end }))).toBe(expected);
  });

  test('keeps one whole version when writes to a key overlap', async () => {
    const versions = ['a', 'b', 'c'].map(letter => letter.repeat(200_000));
    await Promise.all(versions.map(version => putObjects(['file'], version)));
    expect(versions.includes(String(await readObject('file')))).toBe(true);
    expect(await listNames()).toEqual(['file']);
  });

  test('reports a missing key as ObjectNotFoundError', async () => {
    await expect(readObject('missing')).rejects.toThrow(ObjectNotFoundError);
  });

  test('deletes the given keys and ignores missing ones', async () => {
    await putObjects(['a', 'ab']);
    await storage.deleteObjects([`${prefix}/a`, `${prefix}/missing`]);
    expect(await listNames()).toEqual(['ab']);
  });

  test('deletes a prefix by whole path segments, and ignores a repeat', async () => {
    await putObjects(['a/1', 'a/b/2', 'ab/3']);
    await storage.deletePrefix(`${prefix}/a`);
    await storage.deletePrefix(`${prefix}/a`);
    expect(await listNames()).toEqual(['ab/3']);
  });

  test('lists and deletes more than one page of 1,000 objects', async () => {
    for (let batchIndex = 0; batchIndex < 21; batchIndex++) {
      await putObjects(
        Array.from({ length: 50 }, (_, index) => `${batchIndex}/${index}`),
      );
    }
    expect(new Set(await listNames()).size).toBe(1050);
    await storage.deletePrefix(prefix);
    expect(await listNames()).toEqual([]);
  });

  test('reports every operation as unavailable once the store fails', async () => {
    await storage.assertAvailable();
    await store.kill();
    for (const runOperation of [
      () => storage.assertAvailable(),
      () => putObjects(['file']),
      () => putTemporaryFile('file', Buffer.alloc(LIMITS.uploadChunkBytes + 1)),
      () => readObject('file'),
      () => listNames(),
      () => storage.deleteObjects([`${prefix}/file`]),
      () => storage.deletePrefix(prefix),
    ]) {
      await expect(runOperation()).rejects.toMatchObject({
        code: 'unavailable',
      });
    }
  });
});

test.each([
  [
    {},
    'MEDIA_DIRECTORY is not set, nor are S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY',
  ],
  [
    { S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id' },
    'S3_ENDPOINT is not set; S3_SECRET_ACCESS_KEY is not set',
  ],
  [{ S3_ENDPOINT: 'localhost:8333' }, 'S3_ENDPOINT must be a URL'],
  [
    { MEDIA_DIRECTORY: 'media', S3_BUCKET: 'media' },
    'only one store can be used',
  ],
])('the storage settings %j are refused', (environment, message) => {
  expect(() => parseSettings(mediaStorageSettingsSchema, environment)).toThrow(
    message,
  );
});
