import { File, Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileOutput } from '@midmak/domain/contract/route';

/** A4 in points. iOS ignores the margins of the page's CSS and takes these. */
const PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export function printDocument(html: string): Promise<void> {
  return printAsync({ html, ...PAGE_OPTIONS });
}

export async function shareDocument(html: string, baseName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
  await shareFile(
    { content: await new File(uri).bytes(), contentType: 'application/pdf' },
    `${baseName}.pdf`,
  );
}

export async function shareFile({ content, contentType }: FileOutput, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: contentType });
}

export async function openRemoteFile(url: string): Promise<void> {
  await openURL(url);
}
