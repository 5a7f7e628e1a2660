import { createFieldError } from '../../contract/errors';
import type { ImportOptions } from '../../contract/imports';
import { LIMITS } from '../../contract/limits';
import { findHeadingField } from './headingNames';
import { foldName } from './names';
import {
  countFilledCells,
  findMode,
  getCellText,
  isFilled,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

/** Holds an exported quantity heading with the longest warehouse name. */
const MAX_HEADING_LENGTH = 300;

/** Bounds on the search for headings, which folds the text of each cell. */
const MAX_SEARCHED_CELLS = 1000;
const MAX_SEARCHED_SHEETS = 10;

/** One known name may be a title or a value, such as `منتج`. */
const MIN_KNOWN_HEADINGS = 2;

const TOTAL_KEYS = ['الإجمالي', 'المجموع', 'total', 'grand total'].map(foldName);

export interface Column {
  index: number;
  /** Unique within the table. */
  heading: string;
}

export interface Table {
  sheetName: string | null;
  headingRow: SheetRow;
  columns: Column[];
  /** The rows below the headings, without section rows, repeated headings and a closing total. */
  rows: SheetRow[];
}

function getHeadingText(cell: Cell | undefined): string {
  return isFilled(cell) ? getCellText(cell).slice(0, MAX_HEADING_LENGTH) : '';
}

function countKnownHeadings(row: SheetRow, options: ImportOptions): number {
  const chosenHeadings = Object.values({ ...options.columns, ...options.warehouseColumns });
  const matches = row.cells
    .filter(isFilled)
    .map(getHeadingText)
    .map((heading) => (chosenHeadings.includes(heading) ? heading : findHeadingField(heading)));
  return new Set(matches.filter((match) => match !== undefined)).size;
}

function listCandidateRows(rows: readonly SheetRow[]): SheetRow[] {
  const candidates: SheetRow[] = [];
  let cellCount = 0;
  for (const row of rows) {
    cellCount += countFilledCells(row);
    if (cellCount > MAX_SEARCHED_CELLS) break;
    if (countFilledCells(row) > 1) candidates.push(row);
  }
  return candidates;
}

/** The first row with the most known headings, or else the first row that is as full as most rows. */
export function findHeadingRow(
  rows: readonly SheetRow[],
  options: ImportOptions,
): { row: SheetRow | undefined; knownCount: number } {
  const candidates = listCandidateRows(rows);
  const knownCounts = candidates.map((row) => countKnownHeadings(row, options));
  const knownCount = Math.max(...knownCounts);
  if (knownCount >= MIN_KNOWN_HEADINGS)
    return { row: candidates[knownCounts.indexOf(knownCount)], knownCount };

  const usualCellCount = findMode(candidates.map(countFilledCells)).value;
  return { row: candidates.find((row) => countFilledCells(row) >= usualCellCount), knownCount: 0 };
}

function chooseSheet(sheets: readonly Sheet[], options: ImportOptions): Sheet | undefined {
  if (options.sheetName !== undefined) {
    const sheet = sheets.find(({ name }) => name === options.sheetName);
    if (!sheet) throw createFieldError('options.sheetName', 'invalid');
    return sheet;
  }
  const candidates = sheets
    .slice(0, MAX_SEARCHED_SHEETS)
    .map((sheet) => ({ sheet, ...findHeadingRow(sheet.rows, options) }));
  return (candidates.find(({ knownCount }) => knownCount > 0) ?? candidates.find(({ row }) => row))?.sheet;
}

/** A blank or repeated heading gets its column number, so that every column with data can be chosen. */
function listColumns(headingRow: SheetRow, rows: readonly SheetRow[]): Column[] {
  const columns: Column[] = [];
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), headingRow.cells.length);
  for (let index = 0; index < columnCount; index += 1) {
    let heading = getHeadingText(headingRow.cells[index]);
    if (heading === '' && !rows.some((row) => isFilled(row.cells[index]))) continue;
    while (heading === '' || columns.some((column) => column.heading === heading)) {
      heading = `${heading} #${index + 1}`.trim();
    }
    columns.push({ index, heading });
  }
  return columns;
}

function isProductRow(row: SheetRow, headingRow: SheetRow): boolean {
  return (
    row.number > headingRow.number &&
    countFilledCells(row) > 1 &&
    row.cells.some((cell, index) => getCellText(cell) !== getCellText(headingRow.cells[index]))
  );
}

function isTotalRow(row: SheetRow | undefined): boolean {
  const [label = '', ...values] = row?.cells.filter(isFilled).map(getHeadingText) ?? [];
  return TOTAL_KEYS.includes(foldName(label)) && !values.some((value) => /\p{L}/u.test(value));
}

/** Finds the products in the chosen sheet, or else in the first one with known headings. */
export function findTable(sheets: readonly Sheet[], options: ImportOptions): Table {
  const sheet = chooseSheet(sheets, options);
  const headingRow = sheet && findHeadingRow(sheet.rows, options).row;
  if (!headingRow) throw createFieldError('file', 'empty_sheet');

  const rows = sheet.rows.filter((row) => isProductRow(row, headingRow));
  if (isTotalRow(rows.at(-1))) rows.pop();
  if (rows.length > LIMITS.importRows) throw createFieldError('file', 'too_many_rows', LIMITS.importRows);
  return { sheetName: sheet.name, headingRow, columns: listColumns(headingRow, rows), rows };
}
