import { LIMITS } from '@inkfield/core';
import { createStore, del, entries, get, set } from 'idb-keyval';
import type { StoredFile } from '../mediaFiles';

interface MediaBlobs {
  file: Blob;
  poster?: Blob;
}

type StoredContent = Blob | { buffer: ArrayBuffer; type: string };

interface StoredEntry {
  file: StoredContent;
  poster?: StoredContent;
  storedAtMs: number;
}

// idb-keyval opens the database at first use, so the server can import this module.
const store = createStore('inkfield-media', 'files');

async function convertToBuffer(blob: Blob): Promise<StoredContent> {
  return { buffer: await blob.arrayBuffer(), type: blob.type };
}

function convertToBlob(content: StoredContent): Blob {
  return 'buffer' in content
    ? new Blob([content.buffer], { type: content.type })
    : content;
}

export async function writeMediaBlobs(
  id: string,
  { file, poster }: MediaBlobs,
): Promise<void> {
  const storedAtMs = Date.now();
  try {
    await set(id, { file, poster, storedAtMs }, store);
  } catch (error) {
    if (file.size > LIMITS.photoBytes) {
      throw error;
    }
    // Safari's private tabs store no Blob (webkit.org/b/156347). A buffer is whole in memory, hence the size limit.
    await set(
      id,
      {
        file: await convertToBuffer(file),
        poster: poster && (await convertToBuffer(poster)),
        storedAtMs,
      },
      store,
    );
  }
}

export async function readMediaBlobs(
  id: string,
): Promise<MediaBlobs | undefined> {
  const { file, poster } = (await get<StoredEntry>(id, store)) ?? {};
  return (
    file && {
      file: convertToBlob(file),
      poster: poster && convertToBlob(poster),
    }
  );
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
  const storedEntries = await entries<string, StoredEntry>(store);
  return storedEntries.map(([mediaId, { storedAtMs }]) => ({
    mediaId,
    storedAtMs,
    deleteFile: () => deleteMediaBlobs(mediaId),
  }));
}
