import type { Readable } from 'node:stream';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import type { OutputCell, RowBatches, SheetLayout } from '../protocol';

/** The format `@` keeps `0017` as text when the seller edits the cell. */
function convertCell(cell: OutputCell): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  switch (cell.type) {
    case 'label':
      return { type: String, value: cell.value, fontWeight: 'bold' };
    case 'amount':
      // An amount has at most 14 digits, and a double preserves 15.
      return { type: Number, value: Number(cell.value), format: '#,##0.00' };
    case 'time':
      return { type: Date, value: new Date(cell.value), format: 'yyyy-mm-dd hh:mm' };
  }
}

export async function writeXlsx(layout: SheetLayout, batches: RowBatches): Promise<Readable> {
  const rows: Row[] = [];
  for await (const batch of batches) rows.push(...batch.map((cells) => cells.map(convertCell)));
  const workbook = writeXlsxFile(rows, {
    sheet: layout.name,
    rightToLeft: layout.isRightToLeft,
    columns: layout.columnWidths.map((width) => ({ width })),
    stickyRowsCount: layout.frozenRowCount,
  });
  return workbook.toStream();
}
