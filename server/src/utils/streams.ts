import { Readable, type Writable } from 'node:stream';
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

/** Yields the results in the order of `items`, with up to `concurrency` calls of `mapItem` in progress. */
export function mapConcurrently<Item, Result>(
  items: Iterable<Item> | AsyncIterable<Item>,
  concurrency: number,
  mapItem: (item: Item) => Promise<Result>,
): AsyncIterable<Result> & { toArray(): Promise<Result[]> } {
  return Readable.from(items).map(mapItem, { concurrency });
}
