import { runSerially } from '../../src/utils/runSerially';
import { ASSET_LIST_SUFFIX, getBuildName } from './names.mts';

// Each build of an entry has one cache, which holds its scripts and the pages that load them.
const SCRIPT_PATTERN = /<script type="module" src="([^"]+)"/g;
const TASK_KEY = 'pageCache';

/** Returns the cache key of the page at `path`, or null if that page is never cached. */
export function getPageKey(path: string): string | null {
  return /^\/(?:app(?=\/|$)|f\/\w+(?=\/?$))/.exec(path)?.[0] ?? null;
}

export function hasContentHash(path: string): boolean {
  return path.startsWith('/assets/');
}

export function readCache(path: string): Promise<Response | undefined> {
  return caches.match(path, { ignoreVary: true });
}

async function storeAsset(cache: Cache, url: string): Promise<Response> {
  const path = new URL(url, location.origin).pathname;
  const cachedReply =
    hasContentHash(path) && (await cache.match(path, { ignoreVary: true }));
  if (cachedReply) {
    return cachedReply;
  }
  const reply = await fetch(url, { priority: 'low' });
  if (!reply.ok) {
    throw new Error(`GET ${url} returned status=${reply.status}`);
  }
  await cache.put(path, reply.clone());
  return reply;
}

/** Removes `pageKey` from all builds but `retainedName`, then each build without a page or an open tab. */
async function pruneBuilds(
  pageKey: string,
  retainedName?: string,
): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  for (const name of await caches.keys()) {
    if (name !== retainedName && name.startsWith(getBuildName('/'))) {
      const cache = await caches.open(name);
      await cache.delete(pageKey, { ignoreVary: true });
      const hasPage = (await cache.keys()).some(({ url }) =>
        getPageKey(new URL(url).pathname),
      );
      if (!hasPage && !held.some(lock => lock.name === name)) {
        await caches.delete(name);
      }
    }
  }
}

/** The page is written last, so a cached page always has all of its scripts. */
async function writePage(pageKey: string, reply: Response): Promise<void> {
  const html = await reply.clone().text();
  const entryUrl = [...html.matchAll(SCRIPT_PATTERN)].at(-1)?.[1];
  if (reply.ok && entryUrl) {
    const name = getBuildName(entryUrl);
    const cache = await caches.open(name);
    const listReply = await storeAsset(cache, entryUrl + ASSET_LIST_SUFFIX);
    const assetUrls = (await listReply.json()) as string[];
    await Promise.all(assetUrls.map(url => storeAsset(cache, url)));
    await cache.put(pageKey, reply);
    await pruneBuilds(pageKey, name);
  } else if (
    [403, 404].includes(reply.status) &&
    html.includes('data-page="notice"')
  ) {
    await pruneBuilds(pageKey);
  }
}

/** Caches a page with its scripts. The notice of a closed or missing form evicts the page instead. */
export function updatePage(pageKey: string, reply: Response): Promise<void> {
  return runSerially(TASK_KEY, () => writePage(pageKey, reply));
}

/** Caches a page that loaded before this worker was active, or whose caching was interrupted. */
export function addMissingPage(pageKey: string): Promise<void> {
  return runSerially(TASK_KEY, async () => {
    if (!(await readCache(pageKey))) {
      await writePage(pageKey, await fetch(pageKey));
    }
  });
}
