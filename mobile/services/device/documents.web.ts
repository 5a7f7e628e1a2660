import type { FileOutput } from '@midmak/domain/contract/route';

const PRINT_FRAME_ID = 'print-frame';

function clickLink(attributes: Partial<HTMLAnchorElement>): void {
  Object.assign(document.createElement('a'), attributes).click();
}

export async function printDocument(html: string): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** A browser makes a PDF through its print dialog. */
export function shareDocument(html: string): Promise<void> {
  return printDocument(html);
}

export async function shareFile({ content, contentType }: FileOutput, fileName: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as Uint8Array<ArrayBuffer>], { type: contentType }));
  clickLink({ href, download: fileName });
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function openRemoteFile(url: string): Promise<void> {
  clickLink({ href: url, target: '_blank', rel: 'noopener' });
}
