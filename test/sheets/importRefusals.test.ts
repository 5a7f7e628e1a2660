import fc from 'fast-check';
import { LIMITS } from '@midmak/domain/contract/limits';
import { setUpServer } from '../support/backends';
import { createSeller, createWarehouse } from '../support/factories';
import {
  buildCatalogueCsv,
  buildCsv,
  buildRawWorkbook,
  buildUpload,
  captureImportError,
  HEADINGS,
  previewImport,
} from './support';

/** The name is `رمل`. */
const WINDOWS_1256_CSV = Buffer.from(buildCsv(HEADINGS, 'A,\xD1\xE3\xE1,m3,5'), 'latin1');

const server = setUpServer();

let seller;
beforeAll(async () => {
  seller = await createSeller(server);
});

test.each([
  ['an empty file', '', 'empty_sheet'],
  ['text that is not UTF-8', WINDOWS_1256_CSV, 'file_not_utf8'],
  ['an XLS workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'unreadable_sheet'],
  ['a truncated workbook', buildRawWorkbook('').subarray(0, 300), 'unreadable_sheet'],
  ['one byte too many', Buffer.alloc(LIMITS.importBytes + 1, 'a'), 'file_too_large'],
  ['one row too many', buildCatalogueCsv(LIMITS.importRows + 1), 'too_many_rows'],
  ['one column too many', 'SKU' + ',x'.repeat(LIMITS.importColumns), 'too_many_columns'],
])('%s is refused', async (_description, content, code) => {
  expect(await captureImportError(seller, content)).toMatchObject({ code });
});

test('empty rows and columns past the limits are passed over', async () => {
  const csv = buildCsv(HEADINGS + ','.repeat(300), 'A,Sand,m3,5', ',,,\r\n'.repeat(100_000));
  expect((await previewImport(seller, csv)).counts.create).toBe(1);
});

test('the option encoding reads Arabic (Windows) text', async () => {
  const preview = await previewImport(seller, WINDOWS_1256_CSV, { encoding: 'windows-1256' });
  expect(preview.samples).toMatchObject([{ nameAr: 'رمل' }]);
});

test('an unclosed quote is refused with its row', async () => {
  const error = await captureImportError(
    seller,
    buildCsv(HEADINGS, 'A,Sand,m3,5', 'B,"Sand,m3,5', 'C,Sand,m3,5'),
  );
  expect(error.fields).toEqual([{ path: 'file', code: 'unclosed_quote', limit: 3 }]);
});

test.each([
  ['{not json', 'options'],
  [{ encoding: 'arabic-windows' }, 'options.encoding'],
  [{ sheetName: 'Prices' }, 'options.sheetName'],
])('the options %j are refused', async (options, path) => {
  expect((await captureImportError(seller, HEADINGS, options)).fields).toEqual([{ path, code: 'invalid' }]);
});

test("another store's warehouse is refused", async () => {
  const { id: warehouseId } = await createWarehouse(await createSeller(server));
  expect(await captureImportError(seller, HEADINGS, { warehouseId })).toMatchObject({
    code: 'warehouse_not_found',
  });
});

test('generated junk is either refused or previewed and applied', async () => {
  const options = { warehouseId: (await createWarehouse(seller)).id, defaultUnit: 'bag' };
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      '"',
      '\0',
      '\r',
      ';',
      '=1',
      '١٫٥',
      '1e21',
      '9'.repeat(400),
      'ر.س',
      '\u200F',
      '😀'.repeat(33),
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
    { arbitrary: fc.nat(2000).map(String), weight: 4 },
  );
  const csv = fc
    .array(fc.array(cell, { minLength: 4, maxLength: 7 }))
    .map((rows) => buildCsv('SKU,Name,Price,Sale price,Qty,Description', ...rows.map(String)));

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), { arbitrary: csv, weight: 4 }), async (content) => {
      let response = await seller.sendRequest('previewImport', { options }, buildUpload(content));
      if (response.ok) response = await seller.sendRequest('applyImport', { id: (await response.json()).id });
      expect([200, 422]).toContain(response.status);
    }),
    { seed: 1, numRuns: 50 },
  );
});
