import { createStore, del, entries, get, set } from 'idb-keyval';
import type { StoredFile } from '../mediaFiles';

interface MediaBlobs {
  file: Blob;
  poster?: Blob;
}

// idb-keyval opens the database at first use, so the server can import this module.
const store = createStore('inkfield-media', 'files');

export function writeMediaBlobs(id: string, blobs: MediaBlobs): Promise<void> {
  return set(id, { ...blobs, storedAtMs: Date.now() }, store);
}

export function readMediaBlobs(id: string): Promise<MediaBlobs | undefined> {
  return get<MediaBlobs>(id, store);
}

export function deleteMediaBlobs(id: string): Promise<void> {
  return del(id, store);
}

export async function requireMediaBlobs(id: string): Promise<MediaBlobs> {
  const blobs = await readMediaBlobs(id);
  if (!blobs) {
    throw new Error(`Media ${id} is not in IndexedDB`);
  }
  return blobs;
}

export async function listFiles(): Promise<StoredFile[]> {
  const storedEntries = await entries<string, { storedAtMs: number }>(store);
  return storedEntries.map(([mediaId, { storedAtMs }]) => ({
    mediaId,
    storedAtMs,
    deleteFile: () => deleteMediaBlobs(mediaId),
  }));
}
