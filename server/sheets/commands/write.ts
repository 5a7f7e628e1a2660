import { pipeline } from 'node:stream/promises';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import { parseJsonLines } from '../jsonLines';
import type { OutputCell, SheetLayout } from '../protocol';

/** The format `@` keeps `0017` as text when the seller edits the cell. */
function convertCell(cell: OutputCell): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  switch (cell.type) {
    case 'label':
      return { type: String, value: cell.value, fontWeight: 'bold' };
    case 'amount':
      // An amount has at most 14 digits, which a double holds exactly enough to print them again.
      return { type: Number, value: Number(cell.value), format: '#,##0.00' };
    case 'time':
      return { type: Date, value: new Date(cell.value), format: 'yyyy-mm-dd hh:mm' };
  }
}

export async function runWriteCommand(): Promise<void> {
  const messages = parseJsonLines(process.stdin);
  const layout = (await messages.next()).value as SheetLayout;
  const rows: Row[] = [];
  for await (const batch of messages) {
    for (const cells of batch as OutputCell[][]) rows.push(cells.map(convertCell));
  }
  const workbook = writeXlsxFile(rows, {
    sheet: layout.name,
    rightToLeft: layout.isRightToLeft,
    columns: layout.columnWidths.map((width) => ({ width })),
    stickyRowsCount: layout.frozenRowCount,
  });
  await pipeline(await workbook.toStream(), process.stdout);
}
