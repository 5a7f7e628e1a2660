import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import readXlsxFile, { type Row, type Sheet } from 'read-excel-file/node';
import { ApiError } from '@midmak/domain/contract/errors';
import { isFilled, type Cell } from '@midmak/domain/rules/imports/sheet';
import { formatJsonLines } from '../jsonLines';
import type { ReadMessage } from '../protocol';
import { assertArchiveWithinLimits, assertCellInRange, assertUnpackedSize } from './archiveLimits';

/** A workbook stores repeated text once, so its cells can hold far more than its archive unpacks to. */
function assertSheetsWithinLimits(sheets: readonly Sheet[]): void {
  let textBytes = 0;
  for (const { data } of sheets) {
    for (const row of data) {
      assertCellInRange(data.length, row.length);
      for (const value of row) textBytes += typeof value === 'string' ? Buffer.byteLength(value) : 0;
      assertUnpackedSize(textBytes);
    }
  }
}

function convertCell(value: Row[number]): Cell {
  if (value instanceof Date) return { date: String(value.toJSON()).slice(0, 'YYYY-MM-DD'.length) };
  return typeof value === 'number' && Number.isFinite(value) ? value : String(value ?? '');
}

function* generateMessages(sheets: readonly Sheet[]): Generator<ReadMessage> {
  for (const { sheet, data } of sheets) {
    yield { sheetName: sheet };
    for (const [index, values] of data.entries()) {
      const cells = values.map(convertCell);
      if (cells.some(isFilled)) yield { row: { number: index + 1, cells } };
    }
  }
}

async function readMessages(content: Buffer): Promise<Iterable<ReadMessage>> {
  try {
    await assertArchiveWithinLimits(content);
    const sheets = await readXlsxFile(content);
    assertSheetsWithinLimits(sheets);
    return generateMessages(sheets);
  } catch (error) {
    return [
      { refusal: error instanceof ApiError ? error.fields : [{ path: 'file', code: 'unreadable_sheet' }] },
    ];
  }
}

export async function runReadCommand(): Promise<void> {
  await pipeline(formatJsonLines(await readMessages(await buffer(process.stdin))), process.stdout);
}
