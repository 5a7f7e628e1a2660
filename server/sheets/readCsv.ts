import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { createFieldError } from '@midmak/domain/contract/errors';
import type { ImportOptions } from '@midmak/domain/contract/imports';
import { LIMITS } from '@midmak/domain/contract/limits';
import { unescapeFormula } from '@midmak/domain/rules/imports/formulas';
import {
  countFilledCells,
  findMode,
  isFilled,
  MAX_SHEET_ROWS,
  type SheetRow,
} from '@midmak/domain/rules/imports/sheet';
import { findHeadingRow } from '@midmak/domain/rules/imports/table';

/** The earlier one wins a tie, since commas also occur in names and decimals. */
const DELIMITERS = ['\t', ';', '|', '؛', ',', '،'];

const SAMPLE_LENGTH = 16_384;
const SAMPLE_ROWS = 200;
const CHUNK_BYTES = 2048;

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // A size in inches, as in `PVC 4"`, is often saved without quotes.
  relax_quotes: true,
  ltrim: true,
  // Everything past the column limit stays in one last cell.
  ignore_last_delimiters: LIMITS.importColumns + 1,
};

/** The delimiter that yields the most known headings, or else the most rows with one number of cells. */
function chooseDelimiter(text: string, options: ImportOptions): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = DELIMITERS.map((delimiter) => {
    const sampleOptions = { delimiter, to: SAMPLE_ROWS, skip_records_with_error: true };
    const rows = parseSync(sample, { ...PARSER_OPTIONS, ...sampleOptions })
      .map((cells, index) => ({ number: index + 1, cells }))
      .filter((row) => countFilledCells(row) > 1);
    const { frequency } = findMode(rows.map((row) => row.cells.length));
    return { delimiter, frequency, knownCount: findHeadingRow(rows, options).knownCount };
  }).sort((first, second) => second.knownCount - first.knownCount || second.frequency - first.frequency);
  return best?.frequency ? best.delimiter : ',';
}

/** The length of `text` without its trailing empty cells. */
function getFilledLength(text: string, delimiter: string): number {
  let length = text.length;
  while (length > 0 && ` \r\n${delimiter}`.includes(text.charAt(length - 1))) length -= 1;
  return length;
}

/** A spreadsheet program saves every formatted row, of which there may be a million. */
function trimEmptyRows(text: string, delimiter: string): string {
  const lineEnd = text.indexOf('\n', getFilledLength(text, delimiter));
  return lineEnd === -1 ? text : text.slice(0, lineEnd);
}

/** Other requests are served between the chunks. */
async function* splitText(text: string): AsyncGenerator<Buffer> {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await yieldToEventLoop();
  }
}

export async function readCsv(text: string, options: ImportOptions): Promise<SheetRow[]> {
  const delimiter = chooseDelimiter(text, options);
  const rows: SheetRow[] = [];
  let rowCount = 0;

  function addRecord(record: string[]): null {
    rowCount += 1;
    if (rowCount > MAX_SHEET_ROWS) throw createFieldError('file', 'too_many_rows', LIMITS.importRows);
    if (getFilledLength(record[LIMITS.importColumns] ?? '', delimiter) > 0) {
      throw createFieldError('file', 'too_many_columns', LIMITS.importColumns);
    }
    const cells = record.slice(0, LIMITS.importColumns).map(unescapeFormula);
    if (cells.some(isFilled)) rows.push({ number: rowCount, cells });
    return null;
  }

  try {
    const parser = parse({ ...PARSER_OPTIONS, delimiter, on_record: addRecord });
    await pipeline(splitText(trimEmptyRows(text, delimiter)), parser.resume());
  } catch (error) {
    // With the relaxed options, this is the parser's only error.
    throw error instanceof CsvError ? createFieldError('file', 'unclosed_quote', rowCount + 1) : error;
  }
  return rows;
}
