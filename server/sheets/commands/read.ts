import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import readXlsxFile, { type Row, type Sheet } from 'read-excel-file/node';
import { ApiError } from '@midmak/domain/contract/errors';
import { isFilled, type Cell } from '@midmak/domain/rules/imports/sheet';
import { formatJsonLines } from '../jsonLines';
import type { ReadMessage } from '../protocol';
import { assertArchiveWithinLimits, assertCellInRange, assertUnpackedSize } from './archiveLimits';

const UNREADABLE_MESSAGE: ReadMessage = { refusal: [{ path: 'file', code: 'unreadable_sheet' }] };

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
    return [error instanceof ApiError ? { refusal: error.fields } : UNREADABLE_MESSAGE];
  }
}

export async function runReadCommand(): Promise<void> {
  // On some damaged archives the unzip stream neither ends nor fails, and the event loop runs empty.
  const stall = once(process, 'beforeExit').then(() => [UNREADABLE_MESSAGE]);
  const messages = await Promise.race([readMessages(await buffer(process.stdin)), stall]);
  await pipeline(formatJsonLines(messages), process.stdout);
}
