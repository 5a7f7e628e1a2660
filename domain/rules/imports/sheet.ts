import { LIMITS } from '../../contract/limits';
import { isBlank } from '../text';

/** An empty cell is the empty string. Only a workbook has numbers, dates, and errors such as `#N/A`. */
export type Cell = string | number | { kind: 'date' | 'error'; text: string };

export interface SheetRow {
  /** The row number that a spreadsheet program shows, from 1. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** null for a CSV file. */
  name: string | null;
  /** The rows that have a filled cell. */
  rows: SheetRow[];
}

/** The bound at which a reader stops. It leaves room for a title, and a section or empty row per product. */
export const MAX_SHEET_ROWS = 2 * LIMITS.importRows + 100;

/** A spreadsheet program keeps this many significant digits; the rest is float noise. */
const SIGNIFICANT_DIGITS = 15;

export function isFilled(cell: Cell | undefined): cell is Cell {
  return typeof cell === 'string' ? cell !== '' && !isBlank(cell) : cell !== undefined;
}

export function countFilledCells(row: SheetRow): number {
  return row.cells.filter(isFilled).length;
}

export function getCellText(cell: Cell = ''): string {
  if (typeof cell === 'string') return cell.trim();
  if (typeof cell === 'object') return cell.text;
  return String(Number.isInteger(cell) ? cell : Number(cell.toPrecision(SIGNIFICANT_DIGITS)));
}

/** The most frequent value, the larger one on a tie, with its frequency. */
export function findMode(values: readonly number[]): { value: number; frequency: number } {
  const frequencies = new Map<number, number>();
  for (const value of values) frequencies.set(value, (frequencies.get(value) ?? 0) + 1);
  const [mode] = [...frequencies]
    .map(([value, frequency]) => ({ value, frequency }))
    .sort((first, second) => second.frequency - first.frequency || second.value - first.value);
  return mode ?? { value: 0, frequency: 0 };
}
