/** Code points of the zero of each decimal digit block that a keyboard can produce. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];
const ARABIC_DECIMAL_SEPARATOR = '\u066B';
/** A double reproduces every decimal number of up to 15 significant digits. */
const MAX_SIGNIFICANT_DIGITS = 15;
/** Groups of three, or the Indian groups of two before the last three, with one kind of separator. */
const GROUPED_INTEGER_PATTERN =
  /^[1-9](?:\d{0,2}([., '])\d{3}(?:\1\d{3})*|\d?([, ])(?:\d{2}\2)+\d{3})$/;

/** Returns `text` with the digits of every script, and full-width signs, in ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\uFF0B-\uFF19]/g, character => character.normalize('NFKC'))
    .replace(/[\u0660-\u17E9]/g, character => {
      const codePoint = character.charCodeAt(0);
      const zero = ZERO_CODE_POINTS.find(
        start => codePoint >= start && codePoint <= start + 9,
      );
      return zero === undefined ? character : String(codePoint - zero);
    });
}

function normalizeSymbols(text: string): string {
  return normalizeDigits(text)
    .replace(/[\u061C\u200B-\u200F]/g, '')
    .trim()
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u2019\u066C]/g, "'")
    .replace(/\s/g, ' ');
}

/** Returns the plain decimal that `text` spells with `decimalSeparator`, or null. */
function readDecimal(text: string, decimalSeparator: string): string | null {
  const [integerText = '', fractionText = '', ...extraParts] =
    text.split(decimalSeparator);
  const isValid =
    extraParts.length === 0 &&
    integerText + fractionText !== '' &&
    /^\d*$/.test(fractionText) &&
    (/^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText));
  return isValid ? `${integerText.replace(/\D/g, '')}.${fractionText}` : null;
}

/**
 * Parses a number as people type it. `locale` decides only text that has two readings,
 * such as `1,500`. Returns null for anything else, and for digits that a double would change.
 */
export function parseNumber(text: string, locale?: string): number | null {
  const normalizedText = normalizeSymbols(text);
  const unsignedText = normalizedText.replace(/^[+-] ?/, '');
  const separators = (1.5).toLocaleString(locale).includes(',')
    ? [',', '.']
    : ['.', ','];
  const decimalText = [...separators, ARABIC_DECIMAL_SEPARATOR]
    .map(separator => readDecimal(unsignedText, separator))
    .find(candidate => candidate !== null);
  if (decimalText === undefined) {
    return null;
  }
  const significantDigits = decimalText
    .replace(/0*$/, '')
    .replace('.', '')
    .replace(/^0*/, '');
  const magnitude = Number(decimalText);
  if (
    significantDigits.length > MAX_SIGNIFICANT_DIGITS ||
    (magnitude === 0 && significantDigits !== '')
  ) {
    return null;
  }
  return normalizedText.startsWith('-') && magnitude !== 0
    ? -magnitude
    : magnitude;
}
