import { stringify } from 'csv-stringify/sync';
import { escapeFormula } from '@midmak/domain/rules/imports/formulas';
import type { OutputCell, RowBatches } from './protocol';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatCell(cell: OutputCell): string | number | null {
  if (typeof cell === 'string') return escapeFormula(cell);
  return typeof cell === 'object' && cell ? cell.value : cell;
}

export async function writeCsv(batches: RowBatches): Promise<Buffer> {
  const chunks = [Buffer.from(BYTE_ORDER_MARK)];
  for await (const rows of batches) {
    const records = rows.map((row) => row.map(formatCell));
    // Some locales split on `;` or a tab, which would start a new cell, and perhaps a formula, inside a name.
    chunks.push(Buffer.from(stringify(records, { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ })));
  }
  return Buffer.concat(chunks);
}
