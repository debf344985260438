import { parsePastedList } from '../../../src/builder/model/pastedList';

function parseTexts(text) {
  return parsePastedList(text).map(item => item.text);
}

test.each([
  ['plain lines', 'Walls\nFloor'],
  ['CRLF, a BOM and blank lines', '\uFEFFWalls\r\n\r\n \u00A0\r\nFloor \r\n'],
  ['CR and line separators', 'Walls\r\u2028Floor'],
  ['bullets', '• Walls\n  - Floor'],
  ['Word bullets', '\uF0B7\tWalls\no\tFloor'],
  ['check boxes', '- [ ] Walls\n☐ Floor'],
  ['numbers', '1. Walls\n(2)\tFloor'],
  ['numbers without a space', '1.Walls\n2)Floor'],
  ['outline numbers', '1.1\tWalls\n1.2\tFloor'],
  ['letters', 'a) Walls\nb. Floor'],
  ['capital letters', 'A. Walls\nB. Floor'],
  ['a column of row numbers', '1\tWalls\t\n2\tFloor\t'],
  ['one spreadsheet row', 'Walls\t\tFloor\r\n'],
  ['quotes', '"Walls",\n“Floor”'],
  ['Markdown', '```text\n* **Walls**\n* Floor\n```'],
  ['a horizontal rule', 'Walls\n-----\nFloor'],
])('reads %s', (_name, text) => {
  expect(parseTexts(text)).toEqual(['Walls', 'Floor']);
});

test.each([
  [['1', '2', '3']],
  [['-5', '+5', '1.5 m', '1-2 years', '1 - Poor', '3.']],
  [['J. Doe', 'K. Smith']],
  [['12" pipe', '"Open" sign', '"Unclosed', 'Doors, locks; keys']],
  [['# of keys', '#1 bay', '=SUM(A1)']],
])('keeps the content of %j', lines => {
  expect(parseTexts(lines.join('\n'))).toEqual(lines);
});

test('a quoted cell keeps its quotes and stays one item', () => {
  expect(parseTexts('"Walls\nand ""trim"""\nFloor')).toEqual([
    'Walls and "trim"',
    'Floor',
  ]);
});

test('no column of a table is dropped', () => {
  expect(parseTexts('2019\tFord\n2021\tKia')).toEqual([
    '2019 – Ford',
    '2021 – Kia',
  ]);
});

test.each([
  '# Kitchen\nWalls\n## Hall\nFloor',
  'Kitchen\n1. Walls\n\nHall\n• Floor',
])('finds the headings of %j', text => {
  expect(parsePastedList(text)).toEqual([
    { text: 'Kitchen', isHeading: true },
    { text: 'Walls', isHeading: false },
    { text: 'Hall', isHeading: true },
    { text: 'Floor', isHeading: false },
  ]);
});
