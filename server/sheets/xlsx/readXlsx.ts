import { ApiError, createFieldError } from '@midmak/domain/contract/errors';
import { getCellText, type SheetRow } from '@midmak/domain/rules/imports/sheet';
import type { ReadMessage } from '../protocol';
import { assertUnpackedSize, openArchive } from './archive';
import { readNumberFormats } from './numberFormats';
import { readSharedStrings } from './strings';
import { findWorkbookParts } from './workbookParts';
import { createWorksheetVisitor } from './worksheet';

const BYTES_PER_ROW = 200;
const BYTES_PER_CELL = 8;
const BYTES_PER_CHARACTER = 2;

function estimateRowBytes({ cells }: SheetRow): number {
  const characterCount = cells.reduce<number>(
    (count, cell) => count + (typeof cell === 'string' ? cell : getCellText(cell)).length,
    0,
  );
  return BYTES_PER_ROW + cells.length * BYTES_PER_CELL + characterCount * BYTES_PER_CHARACTER;
}

async function readWorksheets(content: Buffer, onMessage: (message: ReadMessage) => void): Promise<void> {
  const archive = await openArchive(content);
  const { sharedStringsPath, stylesPath, worksheets } = await findWorkbookParts(archive);
  const tables = {
    sharedStrings: sharedStringsPath ? await readSharedStrings(archive, sharedStringsPath) : [],
    numberFormats: stylesPath ? await readNumberFormats(archive, stylesPath) : [],
  };

  // A workbook stores repeated text once, so its rows can take far more memory than its archive unpacks to.
  let rowBytes = 0;
  function addRow(row: SheetRow): void {
    rowBytes += estimateRowBytes(row);
    assertUnpackedSize(rowBytes);
    onMessage({ row });
  }

  for (const { name, path } of worksheets) {
    onMessage({ sheetName: name });
    await archive.parsePart(path, createWorksheetVisitor(tables, addRow));
  }
}

/** Streams the rows of a workbook's visible sheets, so that each limit is enforced before memory is spent. */
export async function readXlsx(content: Buffer, onMessage: (message: ReadMessage) => void): Promise<void> {
  try {
    await readWorksheets(content, onMessage);
  } catch (error) {
    const { fields } = error instanceof ApiError ? error : createFieldError('file', 'unreadable_sheet');
    onMessage({ refusal: fields });
  }
}
