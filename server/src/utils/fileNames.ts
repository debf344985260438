/** File systems allow 255 bytes in a name, and Windows 260 characters in a path. */
const MAX_NAME_PART_BYTES = 80;

export function sanitizeNamePart(text: string): string {
  const safeText = text
    .replace(/[^\p{L}\p{M}\p{N}(),'’&+_–-]+/gu, ' ')
    .trimStart();
  const { read: length } = new TextEncoder().encodeInto(
    safeText,
    new Uint8Array(MAX_NAME_PART_BYTES),
  );
  return safeText.slice(0, length).trimEnd();
}

/** Joins up to three `parts` of users' text into a name that every file system and `file://` URL accepts. */
export function createFileName(
  parts: readonly string[],
  extension: string,
): string {
  return `${parts.map(sanitizeNamePart).filter(Boolean).join(' - ')}.${extension}`;
}
