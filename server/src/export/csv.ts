export type Cell = string | number | undefined;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** OWASP's list of the first characters that make a spreadsheet evaluate a cell. */
const FORMULA_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

// Quoting is on the hot path of an export, and csv-stringify takes three times as long.
function quoteText(text: string): string {
  const escapedText = text.includes('"') ? text.replaceAll('"', '""') : text;
  return FORMULA_PATTERN.test(text) ? `"'${escapedText}"` : `"${escapedText}"`;
}

/** Returns a function that writes rows as Excel reads them in `locale`: with semicolons where numbers have a decimal comma. */
export function createCsvFormatter(locale = 'en'): (rows: Cell[][]) => string {
  const hasDecimalComma = (1.5).toLocaleString(locale).includes(',');
  const delimiter = hasDecimalComma ? ';' : ',';
  const formatCell = (cell: Cell): string => {
    if (typeof cell === 'string') {
      return quoteText(cell);
    }
    const text = cell?.toString() ?? '';
    return hasDecimalComma ? text.replace('.', ',') : text;
  };
  return rows => {
    let text = '';
    for (const cells of rows) {
      let separator = '';
      for (const cell of cells) {
        text += separator + formatCell(cell);
        separator = delimiter;
      }
      text += '\r\n';
    }
    return text;
  };
}
