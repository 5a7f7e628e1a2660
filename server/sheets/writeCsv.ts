import { writeFile } from 'node:fs/promises';
import { stringify } from 'csv-stringify/sync';
import { escapeFormula } from '@midmak/domain/rules/imports/formulas';
import type { FileStream } from '../services';
import type { OutputCell, RowBatches } from './protocol';
import { spoolFile } from './spoolFile';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatCell(cell: OutputCell): string | number | null {
  if (typeof cell === 'string') return escapeFormula(cell);
  return typeof cell === 'object' && cell ? cell.value : cell;
}

async function* generateCsv(batches: RowBatches): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const rows of batches) {
    const records = rows.map((row) => row.map(formatCell));
    // Some locales split on `;` or a tab, which would start a new cell, and perhaps a formula, inside a name.
    yield stringify(records, { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ });
  }
}

export function writeCsv(batches: RowBatches): Promise<FileStream> {
  return spoolFile((file) => writeFile(file, generateCsv(batches)));
}
