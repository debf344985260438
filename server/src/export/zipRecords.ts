// The records of a ZIP archive with stored entries; the section numbers are those of PKWARE's APPNOTE.TXT.

const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
/** Info-ZIP converts the names of an MS-DOS archive from a legacy encoding, so the host system is Unix. */
const CREATOR_VERSION = (3 << 8) | ZIP64_VERSION;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 2 ** 16;
/** The checksum and sizes follow the data, and the name is UTF-8. */
const ENTRY_FLAGS = (1 << 3) | (1 << 11);
const STORED_METHOD = 0;

type Field = [byteCount: 2 | 4 | 8, value: number];

function packFields(...fields: Field[]): Buffer {
  const buffer = Buffer.alloc(
    fields.reduce((sum, [byteCount]) => sum + byteCount, 0),
  );
  let offset = 0;
  for (const [byteCount, value] of fields) {
    // `writeUIntLE` takes at most six bytes, which hold 256 TB.
    buffer.writeUIntLE(value, offset, Math.min(byteCount, 6));
    offset += byteCount;
  }
  return buffer;
}

/** Returns noon of `calendarDate` in MS-DOS format. */
function encodeDate(calendarDate: string): number {
  const [year = 1980, month = 1, day = 1] = calendarDate.split('-').map(Number);
  return (
    (((year - 1980) << 25) | (month << 21) | (day << 16) | (12 << 11)) >>> 0
  );
}

export interface EntryHeader {
  name: Buffer;
  calendarDate: string;
  checksum: number;
  size: number;
  /** The position of the entry's local header in the archive. */
  offset: number;
}

function listEntryFields({
  name,
  calendarDate,
  checksum,
  size,
}: EntryHeader): Field[] {
  return [
    [2, ENTRY_FLAGS],
    [2, STORED_METHOD],
    [4, encodeDate(calendarDate)],
    [4, checksum],
    [4, size],
    [4, size],
    [2, name.length],
  ];
}

/** Section 4.3.7. */
export function createLocalHeader(entry: EntryHeader): Buffer {
  return Buffer.concat([
    packFields(
      [4, 0x04034b50],
      [2, BASE_VERSION],
      ...listEntryFields(entry),
      [2, 0],
    ),
    entry.name,
  ]);
}

/** Section 4.3.9. */
export function createDataDescriptor({ checksum, size }: EntryHeader): Buffer {
  const sizeField: Field = [size >= MAX_UINT32 ? 8 : 4, size];
  return packFields([4, 0x08074b50], [4, checksum], sizeField, sizeField);
}

/** Sections 4.3.12 and 4.5.3. */
export function createDirectoryHeader(entry: EntryHeader): Buffer {
  const { name, size, offset } = entry;
  const isZip64 = Math.max(size, offset) >= MAX_UINT32;
  const extraField = isZip64
    ? packFields([2, 1], [2, 24], [8, size], [8, size], [8, offset])
    : packFields();
  const header = packFields(
    [4, 0x02014b50],
    [2, CREATOR_VERSION],
    [2, isZip64 ? ZIP64_VERSION : BASE_VERSION],
    ...listEntryFields(isZip64 ? { ...entry, size: MAX_UINT32 } : entry),
    [2, extraField.length],
    [2, 0], // Comment length
    [2, 0], // Disk number
    [2, 0], // Internal attributes
    [4, REGULAR_FILE_ATTRIBUTES],
    [4, isZip64 ? MAX_UINT32 : offset],
  );
  return Buffer.concat([header, name, extraField]);
}

/** Sections 4.3.14 to 4.3.16. `offset` and `size` are those of the central directory. */
export function createEndRecords(
  entryCount: number,
  offset: number,
  size: number,
): Buffer {
  const zip64Fields: Field[] = [
    [4, 0x06064b50],
    [8, 44], // Remaining length of this record
    [2, CREATOR_VERSION],
    [2, ZIP64_VERSION],
    [8, 0], // Disk numbers
    [8, entryCount],
    [8, entryCount],
    [8, size],
    [8, offset],
    [4, 0x07064b50],
    [4, 0], // Disk number
    [8, offset + size],
    [4, 1], // Disk count
  ];
  const isZip64 = entryCount >= MAX_UINT16 || offset + size >= MAX_UINT32;
  return packFields(
    ...(isZip64 ? zip64Fields : []),
    [4, 0x06054b50],
    [4, 0], // Disk numbers
    [2, Math.min(entryCount, MAX_UINT16)],
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, Math.min(size, MAX_UINT32)],
    [4, Math.min(offset, MAX_UINT32)],
    [2, 0], // Comment length
  );
}
