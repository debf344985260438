import type { KeyValueStorage } from '../platform/keyValueStorage';

const CACHE_KEY_PREFIX = 'cache:';
/** Increment when a cached reply changes shape; entries of other versions are then never read. */
const CACHE_SCHEMA_VERSION = 1;

export interface DeviceCache {
  readReply(url: string): Promise<unknown>;
  writeReply(url: string, data: unknown): Promise<void>;
  removeReply(url: string): Promise<void>;
}

function reportCacheError(error: unknown): undefined {
  console.warn('Device cache is unavailable', error);
}

/** Server replies kept for offline use by `userId`. A storage failure costs only the cached copy. */
export function openDeviceCache(
  storage: KeyValueStorage,
  userId = 'guest',
): DeviceCache {
  const getKey = (url: string): string =>
    `${CACHE_KEY_PREFIX}${CACHE_SCHEMA_VERSION}:${userId}:${url}`;
  return {
    readReply: url =>
      storage
        .getItem(getKey(url))
        .then((json): unknown => (json === null ? undefined : JSON.parse(json)))
        .catch(reportCacheError),
    writeReply: (url, data) =>
      storage
        .setItem(getKey(url), JSON.stringify(data))
        .catch(reportCacheError),
    removeReply: url => storage.removeItem(getKey(url)).catch(reportCacheError),
  };
}

export async function clearDeviceCache(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(CACHE_KEY_PREFIX)),
  );
}
