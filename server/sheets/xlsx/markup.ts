export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Drops the characters that XML 1.0 cannot hold. */
export function escapeXml(text: string): string {
  return text.replace(/[&<>"]|[^\t\n\r -\uFFFD]/g, (character) => ENTITIES[character] ?? '');
}
