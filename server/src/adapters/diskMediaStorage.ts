import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStorage } from './mediaStorage';

export function createDiskMediaStorage(rootDirectory: string): MediaStorage {
  const resolveKey = (key: string): string => path.join(rootDirectory, key);
  return {
    async putFile(key, filePath) {
      const temporaryPath = resolveKey(`${key}.${randomUUID()}.tmp`);
      await mkdir(path.dirname(temporaryPath), { recursive: true });
      await pipeline(
        createReadStream(filePath),
        createWriteStream(temporaryPath, { flush: true }),
      );
      await rename(temporaryPath, resolveKey(key));
    },
    readObject: async (key, range) =>
      (await open(resolveKey(key))).createReadStream(range),
    deletePrefix: prefix =>
      rm(resolveKey(prefix), { recursive: true, force: true }),
    async assertAvailable() {
      await mkdir(rootDirectory, { recursive: true });
    },
  };
}
