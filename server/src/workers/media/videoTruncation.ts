import { IsobmffInputFormat, type Input } from 'mediabunny';
import { withBoxReader, type BoxReader } from './videoBoxes';

const DURATION_TOLERANCE_SEC = 1;

async function hasTruncatedMediaBox({
  root,
  listBoxes,
}: BoxReader): Promise<boolean> {
  const lastBox = (await listBoxes(root)).at(-1);
  return lastBox?.type === 'mdat' && lastBox.endOffset > root.endOffset;
}

/** The demuxer reads a truncated file as a shorter clip, without an error. */
export async function isTruncated(
  input: Input,
  inputPath: string,
): Promise<boolean> {
  if ((await input.getFormat()) instanceof IsobmffInputFormat) {
    return withBoxReader(inputPath, hasTruncatedMediaBox);
  }
  const headerDurationSec = (await input.getDurationFromMetadata()) ?? 0;
  return (
    headerDurationSec > (await input.computeDuration()) + DURATION_TOLERANCE_SEC
  );
}
