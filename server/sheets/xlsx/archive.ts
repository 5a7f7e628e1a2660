import { SaxesParser } from 'saxes';
import yauzl, { type Entry } from 'yauzl';
import { createFieldError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';

/** Element names come without their namespace prefix. */
export interface XmlVisitor {
  onOpen?(name: string, attributes: Record<string, string | undefined>): void;
  onText?(text: string): void;
  onClose?(name: string): void;
}

export interface Archive {
  /** Streams a part through `visitor`. Each part can be read once, which bounds the work by the unpacked size. */
  parsePart(path: string, visitor: XmlVisitor): Promise<void>;
}

export function assertUnpackedSize(byteCount: number): void {
  if (byteCount > LIMITS.importUnpackedBytes) {
    throw createFieldError('file', 'sheet_too_large', LIMITS.importUnpackedBytes);
  }
}

export function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

async function parseXml(chunks: AsyncIterable<string>, visitor: XmlVisitor): Promise<void> {
  const parser = new SaxesParser();
  parser.on('opentag', (tag) => visitor.onOpen?.(getLocalName(tag.name), tag.attributes));
  parser.on('text', (text) => visitor.onText?.(text));
  parser.on('cdata', (text) => visitor.onText?.(text));
  parser.on('closetag', (tag) => visitor.onClose?.(getLocalName(tag.name)));
  for await (const chunk of chunks) parser.write(chunk);
  parser.close();
}

/** Checks the declared sizes before unpacking anything. yauzl fails a part that outgrows its declared size. */
export async function openArchive(content: Buffer): Promise<Archive> {
  const zipFile = await yauzl.fromBufferPromise(content, { lazyEntries: true });
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    assertUnpackedSize(unpackedBytes);
    entries.set(`/${entry.fileName}`.toLowerCase(), entry);
  }

  return {
    async parsePart(path, visitor) {
      const entry = entries.get(path.toLowerCase());
      if (!entry) throw new Error(`The archive has no unread part ${path}`);
      entries.delete(path.toLowerCase());
      await parseXml((await zipFile.openReadStreamPromise(entry)).setEncoding('utf8'), visitor);
    },
  };
}
