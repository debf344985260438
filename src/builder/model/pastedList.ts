import { normalizeText } from '@inkfield/core';

export interface PastedItem {
  text: string;
  /** True for a Markdown heading, and for a plain line above a bulleted or numbered one. */
  isHeading: boolean;
}

/** A cell and its delimiter. Spreadsheets quote a cell that holds a quote, tab or line break. */
const CELL_PATTERN = /(?:"((?:[^"]|"")*)" *|([^\t\n]*))(\t|\n|$)/g;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const QUOTED_PATTERN = /^["“„«]([^"“”«»]+)["”“»][,;]?$/;
/** "# of keys" is a label, not a heading. */
const HEADING_PATTERN = /^#{1,6}\s+(?!of\b)/;
/** A horizontal rule, a bullet without text, or a Markdown code fence. */
const DECORATION_PATTERN = /^(?:[-_=–—\s]{3,}|[•◦▪●]|```\w*)$/;
const BOLD_PATTERN = /\*\*([^*]+)\*\*/g;

// No marker matches a signed number, a decimal, a range or an initial: -5, 1.5 m, 1-2 years, J. Doe.
const MARKER_PATTERNS = [
  // Word's bullets are private-use characters.
  /^(?:[•◦▪▫●○■□☐☑☒✓✔‣⁃·➢►\uF000-\uF0FF]\s*|[-*+–—]\s+|o\t)/,
  /^\[[ x]?\]\s+/i,
  /^(?:\(?\d{1,4}(?:\.\d+)*[.)]|Q\d+[.:)])\s+/,
  /^\d{1,3}[.)](?=\p{L}{2})/u,
  /^\(?(?:[a-z]|[ivx]{2,4})(?:\)\s+|\.\t)/i,
  /^(?:[a-z]|[ivx]{2,4})\. +/,
];

/** Markers that could also be content. They count as markers only if the sequence starts as `firstPattern` does. */
const SEQUENCE_MARKERS = [
  { pattern: /^\d+(?:\.\d+)*\t/, firstPattern: /^1(?:\.[01])*\t/ },
  { pattern: /^[A-Z]\. +/, firstPattern: /^A/ },
];

/** Returns the non-blank rows of `text`, unquoted, with one tab between their non-blank cells. */
function splitRows(text: string): string[] {
  const rows: string[] = [];
  let cells: string[] = [];
  for (const [, quotedCell, plainCell = '', delimiter] of text
    .replace(LINE_BREAK_PATTERN, '\n')
    .trim()
    .matchAll(CELL_PATTERN)) {
    const cell = quotedCell?.replaceAll('""', '"') ?? plainCell;
    cells.push(
      normalizeText(cell).replace(BOLD_PATTERN, '$1').replace(/\s+/g, ' '),
    );
    if (delimiter !== '\t') {
      rows.push(cells.filter(Boolean).join('\t'));
      cells = [];
    }
  }
  return rows.filter(row => row && !DECORATION_PATTERN.test(row));
}

function listMarkerPatterns(rows: readonly string[]): RegExp[] {
  return [
    ...MARKER_PATTERNS,
    ...SEQUENCE_MARKERS.filter(({ pattern, firstPattern }) => {
      const [firstRow = '', secondRow] = rows.filter(row => pattern.test(row));
      return !!secondRow && firstPattern.test(firstRow);
    }).map(({ pattern }) => pattern),
  ];
}

/** Reads a list copied from a document or spreadsheet: an item per row, or per cell of a single row. */
export function parsePastedList(text: string): PastedItem[] {
  const rows = splitRows(text);
  const patterns = [HEADING_PATTERN, ...listMarkerPatterns(rows)];
  const lines = rows.map(row => {
    const content = patterns.reduce(
      (remainder, pattern) => remainder.replace(pattern, '') || remainder,
      row,
    );
    const hasHeadingMarker = HEADING_PATTERN.test(row);
    return {
      cells: content
        .split('\t')
        .map(cell => cell.replace(QUOTED_PATTERN, '$1')),
      hasHeadingMarker,
      hasListMarker: !hasHeadingMarker && content !== row,
    };
  });
  return lines.flatMap(({ cells, hasHeadingMarker, hasListMarker }, index) =>
    (lines.length === 1 ? cells : [cells.join(' – ')]).map(itemText => ({
      text: itemText,
      isHeading:
        hasHeadingMarker ||
        (!hasListMarker && !!lines[index + 1]?.hasListMarker),
    })),
  );
}
