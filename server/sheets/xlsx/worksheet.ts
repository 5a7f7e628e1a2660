import { createFieldError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';
import { isFilled, MAX_SHEET_ROWS, type Cell, type SheetRow } from '@midmak/domain/rules/imports/sheet';
import type { XmlVisitor } from './archive';
import type { NumberFormat } from './numberFormats';
import { createTextCollector } from './strings';

interface WorkbookTables {
  sharedStrings: readonly string[];
  numberFormats: readonly NumberFormat[];
}

/** A `c` element. `type` is its attribute `t`. */
interface CellElement {
  columnNumber: number;
  type?: string;
  format?: NumberFormat;
  hasFormula?: boolean;
}

/** 28 for the reference `AB7`. */
function parseColumnNumber(reference: string): number {
  const letters = /^[A-Z]+/.exec(reference)?.[0];
  if (!letters) throw new Error(`Invalid cell reference ${reference}`);
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

function convertNumber(text: string, format: NumberFormat | undefined): Cell {
  if (format?.isDate) return { kind: 'date', text };
  if (format?.paddedLength && /^\d+$/.test(text)) return text.padStart(format.paddedLength, '0');
  return Number.isFinite(Number(text)) ? Number(text) : text;
}

function convertCell(
  { type = 'n', format, hasFormula }: CellElement,
  text: string,
  tables: WorkbookTables,
): Cell {
  // A formula that was saved without its result is no blank cell. One of type `str` may yield empty text.
  if (text.trim() === '') return hasFormula && type === 'n' ? { kind: 'error', text: '=' } : '';
  switch (type) {
    case 'n':
      return convertNumber(text, format);
    case 's':
      return tables.sharedStrings[Number(text)] ?? { kind: 'error', text };
    case 'b':
      return text === '1' ? 'TRUE' : 'FALSE';
    case 'd':
      return { kind: 'date', text };
    case 'e':
      return { kind: 'error', text };
    default:
      return text;
  }
}

/** Only filled cells count towards the limits: formatting often reaches the sheet's last row or column. */
function addCell(row: SheetRow, columnNumber: number, cell: Cell): void {
  if (!isFilled(cell)) return;
  if (row.number > MAX_SHEET_ROWS) throw createFieldError('file', 'too_many_rows', LIMITS.importRows);
  if (columnNumber > LIMITS.importColumns)
    throw createFieldError('file', 'too_many_columns', LIMITS.importColumns);
  while (row.cells.length < columnNumber) row.cells.push('');
  row.cells[columnNumber - 1] = cell;
}

/** Calls `onRow` for each row with a filled cell. A row or cell with no reference follows the previous one. */
export function createWorksheetVisitor(tables: WorkbookTables, onRow: (row: SheetRow) => void): XmlVisitor {
  const collector = createTextCollector();
  let row: SheetRow = { number: 0, cells: [] };
  let element: CellElement = { columnNumber: 0 };
  return {
    onOpen(name, { r: reference, t: type, s: styleIndex = '0' }) {
      collector.onOpen(name);
      if (name === 'row') {
        row = { number: parseInt(reference ?? '', 10) || row.number + 1, cells: [] };
        element = { columnNumber: 0 };
      } else if (name === 'c') {
        const columnNumber = reference ? parseColumnNumber(reference) : element.columnNumber + 1;
        element = { columnNumber, type, format: tables.numberFormats[Number(styleIndex)] };
      } else if (name === 'f') {
        element.hasFormula = true;
      }
    },
    onText: collector.onText,
    onClose(name) {
      collector.onClose(name);
      if (name === 'c')
        addCell(row, element.columnNumber, convertCell(element, collector.takeText(), tables));
      if (name === 'row' && row.cells.length > 0) onRow({ number: row.number, cells: row.cells.splice(0) });
    },
  };
}
