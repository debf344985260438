const UNPAIRED_SURROGATE_PATTERN =
  /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const BLANK_PATTERN = /^[\s\u200B-\u200F\u2060]*$/;

/**
 * Returns `text` trimmed, with LF line endings, and without the NUL characters and
 * unpaired surrogates that PostgreSQL rejects. Text with no visible character becomes ''.
 */
export function normalizeText(text: string): string {
  const normalizedText = text
    .replaceAll('\0', '')
    .replace(UNPAIRED_SURROGATE_PATTERN, match =>
      match.length === 2 ? match : '',
    )
    .replace(/\r\n?/g, '\n')
    .trim();
  return BLANK_PATTERN.test(normalizedText) ? '' : normalizedText;
}

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns the message for a `text` longer than `maxLength`, or null. Text is never truncated. */
export function validateTextLength(
  text: string | undefined,
  maxLength: number,
): string | null {
  const excessCount = countCharacters(text ?? '') - maxLength;
  return excessCount > 0
    ? `Use at most ${maxLength.toLocaleString('en-US')} characters. Remove ${excessCount.toLocaleString('en-US')}.`
    : null;
}

const FIRST_LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter of `text`, like `dir="auto"`. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  // The first test spares most pages the compilation of `\p{L}`.
  return RTL_LETTER_PATTERN.test(text) &&
    RTL_LETTER_PATTERN.test(FIRST_LETTER_PATTERN.exec(text)?.[0] ?? '')
    ? 'rtl'
    : 'ltr';
}

/** Returns `text` without case, accents or repeated spaces, so that "zoe" finds "Zoë". */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
