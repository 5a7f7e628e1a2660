import { createFieldError } from '@midmak/domain/contract/errors';
import type { ImportOptions } from '@midmak/domain/contract/imports';
import type { Sheet } from '@midmak/domain/rules/imports/sheet';
import { readCsv } from './readCsv';
import { readWorkbook } from './workbooks';

const ZIP_SIGNATURE = '504b0304';

/** The compound file of an XLS or a password-protected workbook, and PDF. */
const UNREADABLE_SIGNATURES = ['d0cf11e0', '25504446'];

function decodeText(content: Buffer, encoding = 'utf-8'): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(content);
  } catch (error) {
    const isUnknownLabel = (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_NOT_SUPPORTED';
    throw isUnknownLabel
      ? createFieldError('options.encoding', 'invalid')
      : createFieldError('file', 'file_not_utf8');
  }
}

/** Reads a workbook or a CSV file, judged by its content. */
export async function readSheets(content: Buffer, options: ImportOptions): Promise<Sheet[]> {
  const signature = content.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readWorkbook(content);
  if (UNREADABLE_SIGNATURES.includes(signature)) throw createFieldError('file', 'unreadable_sheet');
  return [{ name: null, rows: await readCsv(decodeText(content, options.encoding), options) }];
}
