// Marker codes of ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const RESTART_INTERVAL = 0xdd;
const COMMENT = 0xfe;
/** Baseline, extended and progressive frames. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** Huffman and quantization tables. */
const TABLE_MARKERS = [0xc4, 0xdb];
const IMAGE_DATA_MARKERS = [
  ...FRAME_MARKERS,
  ...TABLE_MARKERS,
  RESTART_INTERVAL,
  START_OF_SCAN,
];

/** Bounds the time spent on a crafted file; a camera writes a few dozen. */
const MAX_SEGMENT_COUNT = 500;

/** The application segments that affect decoded colours. A longer JFIF segment holds a thumbnail. */
const COLOR_SEGMENTS = [
  { marker: 0xe0, identifier: 'JFIF\0', maxBytes: 18 },
  { marker: 0xe2, identifier: 'ICC_PROFILE\0', maxBytes: Infinity },
  { marker: 0xee, identifier: 'Adobe', maxBytes: 16 },
];

function isColorSegment(segment: Buffer): boolean {
  return COLOR_SEGMENTS.some(
    ({ marker, identifier, maxBytes }) =>
      segment[1] === marker &&
      segment.length <= maxBytes &&
      segment.toString('latin1', 4, 4 + identifier.length) === identifier,
  );
}

/** A scan ends at the first marker from `startOffset` that is neither a stuffed byte nor a restart. */
function measureScan(
  content: Buffer,
  startOffset: number,
): { endOffset: number; restartCount: number } {
  let restartCount = 0;
  let offset = content.indexOf(MARKER_PREFIX, startOffset);
  while (offset >= 0) {
    const marker = content[offset + 1] ?? END_OF_IMAGE;
    if (marker >= 0xd0 && marker <= 0xd7) {
      restartCount++;
    } else if (marker !== 0) {
      return { endOffset: offset, restartCount };
    }
    offset = content.indexOf(MARKER_PREFIX, offset + 2);
  }
  return { endOffset: content.length, restartCount };
}

/** Returns the restart markers that the headers in `segments` require of a single scan, by T.81 A.2. */
function getExpectedRestartCount(segments: readonly Buffer[]): number {
  const frame = segments.find(segment =>
    FRAME_MARKERS.includes(segment.readUInt8(1)),
  );
  const interval = segments
    .find(segment => segment[1] === RESTART_INTERVAL)
    ?.readUInt16BE(4);
  if (!frame || !interval) {
    return 0;
  }
  // Each component has three bytes; the second holds its horizontal and vertical sampling factors.
  const samplings = [...frame.subarray(10)].filter(
    (_, index) => index % 3 === 1,
  );
  const countUnits = (pixelCount: number, factors: number[]): number =>
    Math.ceil(pixelCount / 8 / Math.max(...factors));
  const unitCount =
    countUnits(
      frame.readUInt16BE(7),
      samplings.map(byte => byte >> 4),
    ) *
    countUnits(
      frame.readUInt16BE(5),
      samplings.map(byte => byte & 0xf),
    );
  return Math.ceil(unitCount / interval) - 1;
}

interface StrippedJpeg {
  content: Buffer;
  /** True if the count of restart markers differs from the headers', as when data was lost. */
  hasIrregularRestarts: boolean;
}

/**
 * Returns `content` without EXIF, XMP, IPTC, comments and whatever follows the image, such as
 * a motion photo's video. The pixels are unchanged. Returns null unless it is a well-formed JPEG.
 */
export function stripJpegMetadata(content: Buffer): StrippedJpeg | null {
  if (content[0] !== MARKER_PREFIX || content[1] !== START_OF_IMAGE) {
    return null;
  }
  const segments = [content.subarray(0, 2)];
  let offset = 2;
  let restartCount = 0;
  for (
    let index = 0;
    index < MAX_SEGMENT_COUNT && content[offset] === MARKER_PREFIX;
    index++
  ) {
    const marker = content[offset + 1] ?? 0;
    if (marker === END_OF_IMAGE) {
      segments.push(content.subarray(offset, offset + 2));
      const byteCount = segments.reduce((sum, { length }) => sum + length, 0);
      return {
        content:
          byteCount === content.length ? content : Buffer.concat(segments),
        hasIrregularRestarts:
          restartCount !== getExpectedRestartCount(segments),
      };
    }
    const isMetadata = marker === COMMENT || (marker >= 0xe0 && marker <= 0xef);
    if (
      offset + 4 > content.length ||
      !(isMetadata || IMAGE_DATA_MARKERS.includes(marker))
    ) {
      return null;
    }
    const headerEnd = offset + 2 + content.readUInt16BE(offset + 2);
    const scan =
      marker === START_OF_SCAN ? measureScan(content, headerEnd) : null;
    restartCount += scan?.restartCount ?? 0;
    const segmentEnd = scan?.endOffset ?? headerEnd;
    const segment = content.subarray(offset, segmentEnd);
    if (!isMetadata || isColorSegment(segment)) {
      segments.push(segment);
    }
    offset = segmentEnd;
  }
  return null;
}
