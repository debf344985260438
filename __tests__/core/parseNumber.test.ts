import { formatNumber, parseNumber } from '@inkfield/core';
import * as fc from 'fast-check';

test.each([
  ['1,5', 'de-DE', 1.5],
  ['1,500', 'de-DE', 1.5],
  ['1.500', 'de-DE', 1500],
  ['1.5', 'de-DE', 1.5],
  ['0.500', 'de-DE', 0.5],
  ['1,500', 'en-US', 1500],
  ['1,5', 'en-US', 1.5],
  ['1.234,56', 'en-US', 1234.56],
  ['1,234,567.8', 'de-DE', 1234567.8],
  ['12,34,567', 'en-IN', 1234567],
  ['1\u202F234,5', 'fr-FR', 1234.5],
  ['1’234.5', 'de-CH', 1234.5],
  [' 42 ', 'en-US', 42],
  ['١٢٣', 'en-US', 123],
  ['١٫٥٠٠', 'en-US', 1.5],
  ['１２．５', 'ja-JP', 12.5],
  ['−5', 'en-US', -5],
  ['.5', 'en-US', 0.5],
  ['5.', 'en-US', 5],
  ['007', 'en-US', 7],
  ['-0', 'en-US', 0],
])('reads %j in %s as %d', (text, locale, expected) => {
  expect(parseNumber(text, locale)).toBe(expected);
});

test.each([
  '12abc',
  '1e999',
  '1e3',
  '0x10',
  '',
  '-',
  '.',
  '1,2,3',
  '1..2',
  '1 2',
  '10²',
  '½',
  'Infinity',
  '12345678901234567',
])('refuses %j', text => {
  expect(parseNumber(text, 'en-US')).toBeNull();
});

test('reads back every number as its locale formats it', () => {
  const locales = [
    'en-US',
    'de-DE',
    'de-CH',
    'fr-FR',
    'sv-SE',
    'en-IN',
    'ar-EG',
    'fa-IR',
    'bn-BD',
    'he-IL',
  ];
  fc.assert(
    fc.property(
      fc.integer(),
      fc.nat(4),
      fc.constantFrom(...locales),
      (digits, scale, locale) => {
        const value = digits / 10 ** scale;
        expect(parseNumber(formatNumber(value, { locale }), locale)).toBe(
          value,
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
