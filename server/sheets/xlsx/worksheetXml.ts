import type { OutputCell, RowBatches, SheetLayout } from '../protocol';
import { escapeXml, SPREADSHEET_NAMESPACE } from './markup';
import { STYLE_INDEXES } from './packageParts';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A spreadsheet stores a time as the number of days since this one. */
const EPOCH_MS = Date.UTC(1899, 11, 30);

/** `AB` for the index 27. */
function formatColumnName(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnName(Math.floor(index / 26) - 1) + letter;
}

function formatNumberCell(reference: string, styleIndex: number, value: number | string): string {
  return `<c r="${reference}" s="${styleIndex}"><v>${value}</v></c>`;
}

/** Inline strings need no table of all texts. A reader would decode a literal `_x0041_`, so its `_` is escaped. */
function formatTextCell(reference: string, styleIndex: number, text: string): string {
  const content = escapeXml(text).replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_');
  return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t xml:space="preserve">${content}</t></is></c>`;
}

function formatCell(cell: OutputCell, reference: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return formatNumberCell(reference, STYLE_INDEXES.number, cell);
  if (typeof cell === 'string') return formatTextCell(reference, STYLE_INDEXES.text, cell);
  switch (cell.type) {
    case 'label':
      return formatTextCell(reference, STYLE_INDEXES.label, cell.value);
    case 'amount':
      return formatNumberCell(reference, STYLE_INDEXES.amount, cell.value);
    case 'time':
      return formatNumberCell(reference, STYLE_INDEXES.time, (Date.parse(cell.value) - EPOCH_MS) / DAY_MS);
  }
}

function formatRow(cells: readonly OutputCell[], rowNumber: number): string {
  const elements = cells.map((cell, index) => formatCell(cell, `${formatColumnName(index)}${rowNumber}`));
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

function formatLayout({ isRightToLeft, frozenRowCount, columnWidths }: SheetLayout): string {
  const pane = `<pane ySplit="${frozenRowCount}" topLeftCell="A${frozenRowCount + 1}" activePane="bottomLeft" state="frozen"/>`;
  const columns = columnWidths.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `<sheetViews>
    <sheetView workbookViewId="0" rightToLeft="${Number(isRightToLeft)}">${frozenRowCount > 0 ? pane : ''}</sheetView>
  </sheetViews><cols>${columns.join('')}</cols>`;
}

export async function* generateWorksheetXml(
  layout: SheetLayout,
  batches: RowBatches,
): AsyncGenerator<string> {
  yield `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">${formatLayout(layout)}<sheetData>`;
  let rowCount = 0;
  for await (const rows of batches) {
    yield rows.map((cells, index) => formatRow(cells, rowCount + index + 1)).join('');
    rowCount += rows.length;
  }
  yield '</sheetData></worksheet>';
}
