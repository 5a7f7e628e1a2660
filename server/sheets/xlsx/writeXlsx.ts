import { Zip, ZipDeflate } from 'fflate';
import type { RowBatches, SheetLayout } from '../protocol';
import { XML_DECLARATION } from './markup';
import { buildPackageParts, WORKSHEET_PATH } from './packageParts';
import { generateWorksheetXml } from './worksheetXml';

const COMPRESSION_LEVEL = 3;

/** Yields the workbook's bytes batch by batch, so memory does not grow with the number of rows. */
export async function* writeXlsx(layout: SheetLayout, batches: RowBatches): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function* writePart(
    path: string,
    texts: AsyncIterable<string> | string[],
  ): AsyncGenerator<Uint8Array> {
    const part = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    zip.add(part);
    part.push(Buffer.from(XML_DECLARATION));
    for await (const text of texts) {
      part.push(Buffer.from(text));
      yield* pendingChunks.splice(0);
    }
    part.push(new Uint8Array(), true);
  }

  for (const [path, xml] of Object.entries(buildPackageParts(layout.name))) yield* writePart(path, [xml]);
  yield* writePart(WORKSHEET_PATH, generateWorksheetXml(layout, batches));
  zip.end();
  yield* pendingChunks;
}
