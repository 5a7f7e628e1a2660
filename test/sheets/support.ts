import { strToU8, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

export const HEADINGS = 'SKU,Name,Unit,Price';

export function buildCsv(...lines) {
  return lines.join('\n');
}

/** A CSV file of new products with the SKUs `P-0`, `P-1` and so on. */
export function buildCatalogueCsv(productCount, quantity = 50) {
  const lines = Array.from({ length: productCount }, (_, index) => `P-${index},Cement,bag,10,${quantity}`);
  return [`${HEADINGS},Quantity`, ...lines].join('\n');
}

export function buildWorkbook(rowsOrSheets) {
  return writeXlsxFile(rowsOrSheets).toBuffer();
}

function buildRelationships(targetsByType) {
  const elements = Object.entries(targetsByType).map(
    ([type, target]) => `<Relationship Id="${type}" Type="relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships>${elements.join('')}</Relationships>`;
}

/** A workbook from raw XML, for content that a writer library does not produce. */
export function buildRawWorkbook(rowsXml, overriddenParts = {}) {
  const parts = {
    '_rels/.rels': buildRelationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': buildRelationships({
      worksheet: '/xl/sheet.xml',
      chartsheet: 'chart.xml',
      sharedStrings: 'strings.xml',
      styles: 'styles.xml',
    }),
    'xl/workbook.xml': '<workbook><sheets><sheet name="Prices" r:id="worksheet"/></sheets></workbook>',
    'xl/sheet.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    'xl/strings.xml': '<sst/>',
    'xl/styles.xml': '<styleSheet/>',
    ...overriddenParts,
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

export function buildUpload(content) {
  return { file: new File([content], 'products') };
}

export function previewImport(seller, content, options = {}) {
  return seller.callRoute('previewImport', { options }, buildUpload(content));
}

export function captureImportError(seller, content, options = {}) {
  return seller.captureError('previewImport', { options }, buildUpload(content));
}

export function applyImport(seller, preview) {
  return seller.callRoute('applyImport', { id: preview.id });
}

/** Previews and applies a file. Resolves with the store's products, oldest first. */
export async function importProducts(seller, content, options = {}) {
  await applyImport(seller, await previewImport(seller, content, options));
  return (await seller.listAll('listProducts')).reverse();
}

export function previewBulkEdit(seller, products, action) {
  const productIds = products.map((product) => product.id);
  return seller.callRoute('previewBulkEdit', { selection: { productIds }, action });
}

export async function editAllProducts(seller, action, filter = {}) {
  const { id } = await seller.callRoute('previewBulkEdit', { selection: { filter }, action });
  return seller.callRoute('applyBulkEdit', { id });
}
