import type { Archive } from './archive';

/** The most that a cell of a spreadsheet program holds. */
const MAX_CELL_LENGTH = 32_767;

interface TextCollector {
  onOpen(name: string): void;
  onText(text: string): void;
  onClose(name: string): void;
  /** The text since the last call. */
  takeText(): string;
}

/** XLSX writes a character that XML cannot hold as `_x000D_`. */
function unescapeCharacters(text: string): string {
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_escape, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** Joins the text of `v` and `t` elements, other than that of a phonetic guide (`rPh`). */
export function createTextCollector(): TextCollector {
  let text = '';
  let isInText = false;
  let isInPhoneticGuide = false;
  return {
    onOpen(name) {
      isInPhoneticGuide ||= name === 'rPh';
      isInText = !isInPhoneticGuide && (name === 'v' || name === 't');
    },
    onText(part) {
      if (isInText) text += part;
    },
    onClose(name) {
      isInPhoneticGuide &&= name !== 'rPh';
      isInText = false;
    },
    takeText() {
      const collectedText = unescapeCharacters(text.slice(0, MAX_CELL_LENGTH));
      text = '';
      return collectedText;
    },
  };
}

export async function readSharedStrings(archive: Archive, path: string): Promise<string[]> {
  const strings: string[] = [];
  const collector = createTextCollector();
  await archive.parsePart(path, {
    ...collector,
    onClose(name) {
      collector.onClose(name);
      if (name === 'si') strings.push(collector.takeText());
    },
  });
  return strings;
}
