import { open } from 'node:fs/promises';
import { IsobmffInputFormat, type Input } from 'mediabunny';

const DURATION_TOLERANCE_SEC = 1;

/** Walks the top-level boxes of ISO/IEC 14496-12. Vendors append trailers that are not boxes. */
async function hasTruncatedMediaBox(inputPath: string): Promise<boolean> {
  const handle = await open(inputPath);
  try {
    const { size: fileBytes } = await handle.stat();
    const header = Buffer.alloc(16);
    let offset = 0;
    while (offset < fileBytes) {
      await handle.read(header.fill(0), 0, header.length, offset);
      const compactSize = header.readUInt32BE(0);
      const boxBytes =
        compactSize === 1 ? Number(header.readBigUInt64BE(8)) : compactSize;
      if (boxBytes < 8) {
        return false;
      }
      offset += boxBytes;
    }
    return offset > fileBytes && header.toString('latin1', 4, 8) === 'mdat';
  } finally {
    await handle.close();
  }
}

/** The demuxer reads a truncated file as a shorter clip, without an error. */
export async function isTruncated(
  input: Input,
  inputPath: string,
): Promise<boolean> {
  if ((await input.getFormat()) instanceof IsobmffInputFormat) {
    return hasTruncatedMediaBox(inputPath);
  }
  const headerDurationSec = (await input.getDurationFromMetadata()) ?? 0;
  return (
    headerDurationSec > (await input.computeDuration()) + DURATION_TOLERANCE_SEC
  );
}
