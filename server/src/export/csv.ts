import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | undefined;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Returns a function that writes rows as Excel reads them in `locale`: with semicolons where numbers have a decimal comma. */
export function createCsvFormatter(locale = 'en'): (rows: Cell[][]) => string {
  const hasDecimalComma = (1.5).toLocaleString(locale).includes(',');
  return rows =>
    stringify(rows, {
      delimiter: hasDecimalComma ? ';' : ',',
      record_delimiter: 'windows',
      quoted_string: true,
      escape_formulas: true,
      cast: {
        number: value =>
          hasDecimalComma ? String(value).replace('.', ',') : String(value),
      },
    });
}
