import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  copyFile,
  mkdir,
  open,
  opendir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import type { FileContent } from '../media/fileContent';
import { ignoreErrorCodes } from '../utils/systemErrors';
import {
  ObjectNotFoundError,
  throwUnavailableError,
  type MediaStorage,
  type StoredObject,
} from './mediaStorage';

async function syncPath(entryPath: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(entryPath, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function writeDurableFile(
  filePath: string,
  content: FileContent,
): Promise<void> {
  if ('path' in content) {
    await copyFile(content.path, filePath, constants.COPYFILE_FICLONE);
    await syncPath(filePath, 'r+');
  } else {
    await writeFile(filePath, content, { flush: true });
  }
}

export function createDiskMediaStorage(rootDirectory: string): MediaStorage {
  const resolveKey = (key: string): string => path.join(rootDirectory, key);
  const durableDirectories = new LRUCache<string, true>({ max: 1000 });

  /** A new entry survives a power failure only once its directory is synced, and so on up to the root. */
  async function syncParentDirectories(key: string): Promise<void> {
    const parentKey = path.posix.dirname(key);
    // Windows and some network file systems cannot sync a directory.
    await ignoreErrorCodes(
      ['EPERM', 'EINVAL'],
      syncPath(resolveKey(parentKey), 'r'),
    );
    if (parentKey !== '.' && !durableDirectories.get(parentKey)) {
      await syncParentDirectories(parentKey);
      durableDirectories.set(parentKey, true);
    }
  }

  async function writeObject(key: string, content: FileContent): Promise<void> {
    const temporaryPath = resolveKey(`${key}.${randomUUID()}.tmp`);
    await mkdir(path.dirname(temporaryPath), { recursive: true });
    try {
      await writeDurableFile(temporaryPath, content);
      await rename(temporaryPath, resolveKey(key));
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    await syncParentDirectories(key);
  }

  async function* listDirectory(prefix: string): AsyncIterable<StoredObject> {
    // Entries can be deleted during the listing, and a volume's `lost+found` is unreadable.
    const directory = await ignoreErrorCodes(
      ['ENOENT', 'EACCES'],
      opendir(resolveKey(prefix)),
    ).catch(throwUnavailableError);
    for await (const entry of directory ?? []) {
      const key = path.posix.join(prefix, entry.name);
      if (entry.isDirectory()) {
        yield* listDirectory(key);
        continue;
      }
      const stats = await ignoreErrorCodes(['ENOENT'], stat(resolveKey(key)));
      if (stats) {
        yield { key, modifiedAt: stats.mtime };
      }
    }
  }

  return {
    putFile: (key, content) =>
      writeObject(key, content).catch(throwUnavailableError),
    async readObject(key, range) {
      const handle = await ignoreErrorCodes(
        ['ENOENT'],
        open(resolveKey(key)),
      ).catch(throwUnavailableError);
      if (!handle) {
        throw new ObjectNotFoundError(key);
      }
      return handle.createReadStream(range);
    },
    listObjects: () => listDirectory(''),
    async deleteObjects(keys) {
      for (const key of keys) {
        await rm(resolveKey(key), { force: true }).catch(throwUnavailableError);
      }
    },
    deletePrefix: prefix =>
      rm(resolveKey(prefix), { recursive: true, force: true }).catch(
        throwUnavailableError,
      ),
    assertAvailable: () =>
      mkdir(rootDirectory, { recursive: true })
        .then(() => access(rootDirectory, constants.W_OK))
        .catch(throwUnavailableError),
  };
}
