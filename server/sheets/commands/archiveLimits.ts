import { Readable } from 'node:stream';
import { Parse, type Entry } from 'unzipper-esm';
import { createFieldError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';
import { MAX_SHEET_ROWS } from '@midmak/domain/rules/imports/sheet';

/** The column and row of a cell with content. A cell that is only formatted closes its own tag. */
const FILLED_CELL_TAG = /<c r="([A-Z]+)(\d+)"[^<>/]*><(?!\/)/g;

export function assertUnpackedSize(byteCount: number): void {
  if (byteCount > LIMITS.importUnpackedBytes) {
    throw createFieldError('file', 'sheet_too_large', LIMITS.importUnpackedBytes);
  }
}

export function assertCellInRange(rowNumber: number, columnNumber: number): void {
  if (rowNumber > MAX_SHEET_ROWS) throw createFieldError('file', 'too_many_rows', LIMITS.importRows);
  if (columnNumber > LIMITS.importColumns)
    throw createFieldError('file', 'too_many_columns', LIMITS.importColumns);
}

function parseColumnLetters(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/**
 * Unpacks the archive chunk by chunk and keeps nothing, since the reader would allocate every entry and
 * every cell up to the last one. A far-off cell that this scan misses is refused after reading, or by the
 * worker's heap limit.
 */
export async function assertArchiveWithinLimits(content: Buffer): Promise<void> {
  const entries: AsyncIterable<Entry> = Readable.from([content]).pipe(Parse({ forceStream: true }));
  let declaredBytes = 0;
  let unpackedBytes = 0;
  for await (const entry of entries) {
    declaredBytes += (entry.vars as { uncompressedSize?: number }).uncompressedSize ?? 0;
    assertUnpackedSize(declaredBytes);
    for await (const chunk of entry as AsyncIterable<Buffer>) {
      unpackedBytes += chunk.length;
      assertUnpackedSize(unpackedBytes);
      for (const [, letters = '', digits] of chunk.toString('latin1').matchAll(FILLED_CELL_TAG)) {
        assertCellInRange(Number(digits), parseColumnLetters(letters));
      }
    }
  }
}
