import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

/** A client that leaves early is no error: a video player closes its connection at each seek. */
export async function sendStream(
  content: Readable,
  destination: Writable,
): Promise<void> {
  await pipeline(content, destination).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  });
}
