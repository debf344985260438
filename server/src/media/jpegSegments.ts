// Marker codes of ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const RESTART_INTERVAL = 0xdd;
const COMMENT = 0xfe;
/** Baseline, extended and progressive frames, and Huffman and quantization tables, come first. */
const IMAGE_DATA_MARKERS = [
  0xc0,
  0xc1,
  0xc2,
  0xc4,
  0xdb,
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

/** Returns the offset of the first marker from `startOffset` that is neither a stuffed byte nor a restart. */
function findScanEnd(content: Buffer, startOffset: number): number {
  let offset = content.indexOf(MARKER_PREFIX, startOffset);
  while (offset >= 0) {
    const marker = content[offset + 1] ?? END_OF_IMAGE;
    if (marker !== 0 && (marker < 0xd0 || marker > 0xd7)) {
      return offset;
    }
    offset = content.indexOf(MARKER_PREFIX, offset + 2);
  }
  return content.length;
}

interface StrippedJpeg {
  content: Buffer;
  hasRestartMarkers: boolean;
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
        hasRestartMarkers: segments.some(
          segment => segment[1] === RESTART_INTERVAL,
        ),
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
    const segmentEnd =
      marker === START_OF_SCAN ? findScanEnd(content, headerEnd) : headerEnd;
    const segment = content.subarray(offset, segmentEnd);
    if (!isMetadata || isColorSegment(segment)) {
      segments.push(segment);
    }
    offset = segmentEnd;
  }
  return null;
}
