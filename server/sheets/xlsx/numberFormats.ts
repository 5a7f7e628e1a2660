import type { Archive } from './archive';

/** What a cell's style makes of its number. */
export interface NumberFormat {
  isDate: boolean;
  /** 4 for the format `0000`, which shows 17 as `0017`. 0 for a format that does not pad. */
  paddedLength: number;
}

/** The built-in date and time formats of ECMA-376. */
function isBuiltInDateFormat(id: number): boolean {
  return (id >= 14 && id <= 22) || (id >= 45 && id <= 47);
}

function isDateFormatCode(code: string): boolean {
  const placeholders = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  return /[dmyhs]/i.test(placeholders) && !/[0#]/.test(placeholders);
}

function describeFormat(id: number, code: string | undefined): NumberFormat {
  if (code === undefined) return { isDate: isBuiltInDateFormat(id), paddedLength: 0 };
  return { isDate: isDateFormatCode(code), paddedLength: /^0{2,64}$/.test(code) ? code.length : 0 };
}

/** The number format of each cell style, by the style's index. */
export async function readNumberFormats(archive: Archive, path: string): Promise<NumberFormat[]> {
  const codes = new Map<number, string | undefined>();
  const formats: NumberFormat[] = [];
  let isInCellStyles = false;
  await archive.parsePart(path, {
    onOpen(name, { numFmtId, formatCode }) {
      const id = Number(numFmtId);
      isInCellStyles ||= name === 'cellXfs';
      if (name === 'numFmt') codes.set(id, formatCode);
      if (name === 'xf' && isInCellStyles) formats.push(describeFormat(id, codes.get(id)));
    },
    onClose(name) {
      isInCellStyles &&= name !== 'cellXfs';
    },
  });
  return formats;
}
