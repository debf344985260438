import { IsobmffInputFormat, type Input } from 'mediabunny';
import { withBoxReader, type Box, type BoxReader } from './videoBoxes';

/** Covers a movie header's timescale, and an edit list of two entries. */
const CONTENT_BYTES = 48;
const NORMAL_RATE = 0x10000;

/** Returns the end of a single trim, after an optional delay, in movie time units. Any other list gives Infinity. */
function parseTrimEnd(editList: Buffer): number {
  const fieldBytes = editList[0] === 1 ? 8 : 4;
  const readField = (offset: number): number =>
    fieldBytes === 8
      ? Number(editList.readBigInt64BE(offset))
      : editList.readInt32BE(offset);
  const hasDelay = readField(8 + fieldBytes) === -1;
  const trimOffset = hasDelay ? 12 + 2 * fieldBytes : 8;
  const duration = readField(trimOffset);
  const isTrim =
    editList.readUInt32BE(4) === (hasDelay ? 2 : 1) &&
    editList.readUInt32BE(trimOffset + 2 * fieldBytes) === NORMAL_RATE &&
    duration > 0;
  return isTrim ? (hasDelay ? readField(8) : 0) + duration : Infinity;
}

async function readMovieEndSec({
  root,
  listBoxes,
  readContent,
}: BoxReader): Promise<number> {
  const findBoxes = async (
    parent: Box | undefined,
    type: string,
  ): Promise<Box[]> =>
    parent ? (await listBoxes(parent)).filter(box => box.type === type) : [];
  const [movie] = await findBoxes(root, 'moov');
  const [headerBox] = await findBoxes(movie, 'mvhd');
  // The edit list of a fragmented file is written before its length is known.
  if (!headerBox || (await findBoxes(movie, 'mvex')).length > 0) {
    return Infinity;
  }
  let movieEnd = 0;
  for (const track of await findBoxes(movie, 'trak')) {
    const [edits] = await findBoxes(track, 'edts');
    const [editList] = await findBoxes(edits, 'elst');
    const trackEnd = editList
      ? parseTrimEnd(await readContent(editList, CONTENT_BYTES))
      : Infinity;
    movieEnd = Math.max(movieEnd, trackEnd);
  }
  const header = await readContent(headerBox, CONTENT_BYTES);
  return movieEnd / header.readUInt32BE(header[0] === 1 ? 20 : 12);
}

/**
 * Returns the time at which a trim without re-encoding ends every track, or Infinity. The packets
 * after it are still in the file, and the demuxer applies only the start of a trim.
 */
export async function readTrimEndSec(
  input: Input,
  inputPath: string,
): Promise<number> {
  return (await input.getFormat()) instanceof IsobmffInputFormat
    ? withBoxReader(inputPath, readMovieEndSec)
    : Infinity;
}
