import { createReadStream } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import {
  createDataDescriptor,
  createDirectoryHeader,
  createEndRecords,
  createLocalHeader,
} from './zipRecords';

const BUFFERED_HEADER_COUNT = 200;

export interface ZipEntry {
  name: string;
  content: AsyncIterable<Buffer>;
}

/**
 * Yields an uncompressed archive of `entries`, dated `calendarDate`. The central directory is
 * spooled to `spoolPath`: ZIP libraries keep it in memory, which grows with every photo.
 */
export async function* generateZip(
  entries: AsyncIterable<ZipEntry>,
  calendarDate: string,
  spoolPath: string,
): AsyncGenerator<Buffer> {
  const directoryHeaders: Buffer[] = [];
  const spoolHeaders = (): Promise<void> =>
    appendFile(spoolPath, Buffer.concat(directoryHeaders.splice(0)));
  // Records wait for the next chunk of content, so that an opened stream is never left without a reader.
  const pendingRecords: Buffer[] = [];
  let offset = 0;
  let entryCount = 0;
  let directorySize = 0;

  for await (const { name, content } of entries) {
    const entry = {
      name: Buffer.from(name),
      calendarDate,
      offset,
      checksum: 0,
      size: 0,
    };
    const localHeader = createLocalHeader(entry);
    pendingRecords.push(localHeader);
    for await (const chunk of content) {
      entry.checksum = crc32(chunk, entry.checksum);
      entry.size += chunk.length;
      yield pendingRecords.length > 0
        ? Buffer.concat([...pendingRecords.splice(0), chunk])
        : chunk;
    }
    const descriptor = createDataDescriptor(entry);
    pendingRecords.push(descriptor);

    const directoryHeader = createDirectoryHeader(entry);
    offset += localHeader.length + entry.size + descriptor.length;
    entryCount += 1;
    directorySize += directoryHeader.length;
    if (directoryHeaders.push(directoryHeader) === BUFFERED_HEADER_COUNT) {
      await spoolHeaders();
    }
  }

  await spoolHeaders();
  yield* pendingRecords;
  yield* createReadStream(spoolPath);
  yield createEndRecords(entryCount, offset, directorySize);
}
