import { createStore, del, get, set } from 'idb-keyval';

export interface MediaBlobs {
  file: Blob;
  poster?: Blob;
}

// idb-keyval opens the database at first use, so the server can import this module.
const store = createStore('inkfield-media', 'files');

export function writeMediaBlobs(id: string, blobs: MediaBlobs): Promise<void> {
  return set(id, blobs, store);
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
