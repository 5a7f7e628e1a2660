import type { FieldError } from '@midmak/domain/contract/errors';
import type { SheetRow } from '@midmak/domain/rules/imports/sheet';

/**
 * The worker's argument.
 * - `read` takes a workbook on stdin, and prints one `ReadMessage` a line, as JSON.
 * - `write` takes lines of JSON on stdin, a `SheetLayout` and then batches of rows, and prints a workbook.
 */
export type WorkerCommand = 'read' | 'write';

export type ReadMessage = { sheetName: string } | { row: SheetRow } | { refusal: FieldError[] };

export interface SheetLayout {
  name: string;
  isRightToLeft: boolean;
  /** In characters. */
  columnWidths: number[];
  frozenRowCount: number;
}

/** A string is always written as text. The `value` of a `time` is the wall-clock time, as if in UTC. */
export type OutputCell = string | number | null | { type: 'label' | 'amount' | 'time'; value: string };

export type RowBatches = AsyncIterable<OutputCell[][]> | Iterable<OutputCell[][]>;
