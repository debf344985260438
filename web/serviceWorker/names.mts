export const SERVICE_WORKER_FILE_NAME = 'service-worker.js';

/** Appended to an entry's URL, it names the JSON list of every script that the entry may load. */
export const ASSET_LIST_SUFFIX = '.assets.json';

/** Names the cache of a build, and the lock by which its open tabs retain that cache. */
export function getBuildName(entryUrl: string): string {
  return `build:${entryUrl}`;
}
