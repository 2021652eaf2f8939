import Papa from 'papaparse';

const FORMULA_START = /^[=+\-@\t\r]/;
/** Codes that a spreadsheet would turn into another number or into a date. */
const CONVERTIBLE_CODE = /^(0\d+|\d{12,}|\d+([-/.e]\d+)+)$/i;

export const CSV_FORMAT_NAMES = ['spreadsheet', 'spreadsheet-semicolon', 'plain'] as const;
export type CsvFormatName = (typeof CSV_FORMAT_NAMES)[number];

type Cell = string | number | { formula: string } | null | undefined;

/** For each heading, the function that gives its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

export function formatDecimal(text: string, format: CsvFormatName): string {
  return format === 'spreadsheet-semicolon' ? text.replace('.', ',') : text;
}

/** A spreadsheet shows ="007" as 007. */
export function formatCode(code: string | null, format: CsvFormatName): Cell {
  const isProtected = format !== 'plain' && code && CONVERTIBLE_CODE.test(code);
  return isProtected ? { formula: `="${code}"` } : code;
}

/** Text that a spreadsheet would run as a formula gets a leading apostrophe. */
function toCellText(cell: Cell): string {
  if (typeof cell === 'string') return FORMULA_START.test(cell) ? `'${cell}` : cell;
  return typeof cell === 'number' ? String(cell) : (cell?.formula ?? '');
}

/** UTF-8 CSV with a byte order mark, one chunk for each batch. */
export async function* encodeCsv<Row>(
  batches: AsyncIterable<Row[]>,
  columns: CsvColumns<Row>,
  format: CsvFormatName,
): AsyncGenerator<string> {
  const delimiter = format === 'spreadsheet-semicolon' ? ';' : ',';
  const encodeRows = (rows: string[][]): string =>
    Papa.unparse(rows, {
      delimiter,
      // A spreadsheet that expects the other delimiter must not split a user's text either.
      quotes: value => /[;\t]|,\D/.test(value),
    }) + '\r\n';
  const getters = Object.values(columns);
  yield Papa.BYTE_ORDER_MARK + encodeRows([Object.keys(columns)]);
  for await (const batch of batches) {
    yield encodeRows(batch.map(row => getters.map(getCell => toCellText(getCell(row)))));
  }
}
