import Papa from 'papaparse';
import { RefusalError } from '../errors';
import { toSearchText } from '../search-text';

const MAX_FILE_MEGABYTES = 5;
const MAX_ROW_COUNT = 10_000;
const MAX_HEADER_ROW_NUMBER = 30;
const DELIMITERS = [',', ';', '\t', '|'];

// Header names without case, spaces and punctuation, most specific first.
const CODE_HEADERS = [
  /^(employee|emp|staff|personnel|payroll)(code|id|no|number)$/,
  /^code$/,
  /^id$/,
];
const FULL_NAME_HEADERS = [/^(full|employee|staff)name$/];
const NAME_HEADERS = [/^name$/];
const FIRST_NAME_HEADERS = [/^(first|given|fore)name$/];
const LAST_NAME_HEADERS = [/^(last|family|sur)name$/];

export interface StaffRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  code: string;
  name: string;
  /** Set when the row's cells cannot be trusted. */
  problem?: string;
}

interface Columns {
  codeIndex: number;
  nameIndexes: number[];
}

interface Layout extends Columns {
  delimiter: string;
  headerIndex: number;
}

function createFileRefusal(message: string): RefusalError {
  return new RefusalError(message, 'staffList');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileRefusal('This file is not UTF-8 text. Save the sheet as "CSV UTF-8".');
  }
}

function findColumns(cells: string[]): Columns | undefined {
  const headers = cells.map(cell => toSearchText(cell).replace(/[^a-z0-9]/g, ''));
  const findIndex = (patterns: RegExp[]): number | undefined =>
    patterns
      .map(pattern => headers.findIndex(header => pattern.test(header)))
      .find(index => index >= 0);
  const codeIndex = findIndex(CODE_HEADERS);
  const nameIndexes = [
    [findIndex(FULL_NAME_HEADERS)],
    [findIndex(FIRST_NAME_HEADERS) ?? findIndex(NAME_HEADERS), findIndex(LAST_NAME_HEADERS)],
    [findIndex(NAME_HEADERS)],
  ].find(indexes => indexes.every(index => index !== undefined));
  return codeIndex !== undefined && nameIndexes ? { codeIndex, nameIndexes } : undefined;
}

/** The delimiter is the one under which a header row appears, so title rows cannot mislead it. */
function findLayout(text: string): Layout {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [headerIndex, cells] of data.entries()) {
      const columns = findColumns(cells);
      if (columns) return { ...columns, delimiter, headerIndex };
    }
  }
  throw createFileRefusal('No header row with the columns "Code" and "Name" was found.');
}

function readRow(cells: string[], rowNumber: number, header: string[], layout: Layout): StaffRow {
  // Spreadsheets keep a code's leading zeros as ="007" or '007, and may write 1001 as 1001.0.
  const code = (cells[layout.codeIndex] ?? '')
    .trim()
    .replace(/^="(.*)"$|^'(\d+)$|^(\d+)[.,]00?$/, '$1$2$3');
  const name = layout.nameIndexes.map(index => cells[index] ?? '').join(' ');
  const hasExtraCells = cells.slice(header.length).some(cell => cell.trim());
  const problem = hasExtraCells
    ? `This row has more cells than the header. Put text that contains "${layout.delimiter}" in quotes.`
    : undefined;
  return { rowNumber, code, name: name.trim(), problem };
}

/** Reads a CSV file of employees. Throws a RefusalError for a fault of the whole file. */
export function parseStaffList(bytes: Uint8Array): StaffRow[] {
  if (bytes.length > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw createFileRefusal(`A staff list can have at most ${MAX_FILE_MEGABYTES} MB.`);
  }
  const text = decodeText(bytes).replace(/\r+\n?/g, '\n');
  if (text.includes('\0')) {
    throw createFileRefusal('This file contains a NUL character. Save the sheet as "CSV UTF-8".');
  }
  const layout = findLayout(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: layout.delimiter });
  if (errors.length > 0) {
    throw createFileRefusal(`Row ${(errors[0].row ?? 0) + 1} has an unmatched quotation mark.`);
  }
  const header = data[layout.headerIndex];
  const rows = data
    .map((cells, index) => readRow(cells, index + 1, header, layout))
    .slice(layout.headerIndex + 1)
    .filter(row => (row.code || row.name) && row.code !== header[layout.codeIndex].trim());
  if (rows.length === 0) throw createFileRefusal('There are no employees below the header row.');
  if (rows.length > MAX_ROW_COUNT) {
    throw createFileRefusal(`Import at most ${MAX_ROW_COUNT} rows at once, not ${rows.length}.`);
  }
  return rows;
}
