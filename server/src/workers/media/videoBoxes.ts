import { open, type FileHandle } from 'node:fs/promises';

/** Bounds memory for a crafted file. Two tracks of 120 s at 240 fragments a second have 115,200 boxes. */
const MAX_BOX_COUNT = 500_000;

/** A box of ISO/IEC 14496-12, the structure of MP4 and MOV. */
export interface Box {
  type: string;
  contentOffset: number;
  /** As the header declares it, so it is past the end of a truncated file. */
  endOffset: number;
}

export interface BoxReader {
  /** Spans the whole file. */
  root: Box;
  listBoxes: (parent: Box) => Promise<Box[]>;
  /** Returns the first `byteCount` bytes of the content, with zeros past its end. */
  readContent: (box: Box, byteCount: number) => Promise<Buffer>;
}

async function readBytes(
  handle: FileHandle,
  offset: number,
  endOffset: number,
  byteCount: number,
): Promise<Buffer> {
  const bytes = Buffer.alloc(byteCount);
  await handle.read(bytes, 0, Math.min(byteCount, endOffset - offset), offset);
  return bytes;
}

/** Stops at the first bytes that are no box, such as a vendor's trailer. */
async function listBoxes(handle: FileHandle, parent: Box): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.contentOffset;
  while (offset < parent.endOffset) {
    const header = await readBytes(handle, offset, parent.endOffset, 16);
    const compactSize = header.readUInt32BE(0);
    const [headerBytes, boxBytes] =
      compactSize === 1
        ? [16, Number(header.readBigUInt64BE(8))]
        : [8, compactSize];
    if (boxBytes < headerBytes) {
      break;
    }
    if (boxes.length === MAX_BOX_COUNT) {
      throw new Error(`The file has more than ${MAX_BOX_COUNT} boxes`);
    }
    boxes.push({
      type: header.toString('latin1', 4, 8),
      contentOffset: offset + headerBytes,
      endOffset: offset + boxBytes,
    });
    offset += boxBytes;
  }
  return boxes;
}

export async function withBoxReader<Result>(
  inputPath: string,
  read: (reader: BoxReader) => Promise<Result>,
): Promise<Result> {
  const handle = await open(inputPath);
  try {
    return await read({
      root: {
        type: '',
        contentOffset: 0,
        endOffset: (await handle.stat()).size,
      },
      listBoxes: parent => listBoxes(handle, parent),
      readContent: ({ contentOffset, endOffset }, byteCount) =>
        readBytes(handle, contentOffset, endOffset, byteCount),
    });
  } finally {
    await handle.close();
  }
}
