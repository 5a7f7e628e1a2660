import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileOutput } from '@midmak/domain/contract/route';

/** A4 in points. iOS ignores the margins of the page's CSS and takes these. */
const PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export async function printDocument(html: string): Promise<void> {
  await printAsync({ html, ...PAGE_OPTIONS }).catch((error: { code?: string }) => {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  });
}

export async function shareDocument(html: string, baseName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
  const file = new File(Paths.cache, `${baseName}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

export async function shareFile({ content, contentType }: FileOutput, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  // Android matches apps against the whole type, so a charset parameter would hide them.
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0] });
}

export async function openRemoteFile(url: string): Promise<void> {
  await openURL(url);
}
