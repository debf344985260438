const UUID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export function isUuid(value: unknown): value is string {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

export const SHARE_SLUG_LENGTH = 16;
const SHARE_LINK_PATTERN = new RegExp(
  `(?:^|/f/)([A-Za-z0-9]{${SHARE_SLUG_LENGTH}})(?![A-Za-z0-9])`,
);

/** Returns the slug of a share link, which may be pasted with text around it. */
export function extractShareSlug(text: string): string | null {
  return SHARE_LINK_PATTERN.exec(text.trim())?.[1] ?? null;
}
