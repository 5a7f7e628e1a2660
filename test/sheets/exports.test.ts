import { buffer } from 'node:stream/consumers';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { writeXlsx } from '@midmak/server/sheets/xlsx/writeXlsx';
import { deliverSale } from '../support/actions';
import { setUpServer } from '../support/backends';
import { adjustBalance, createProduct, createSeller, createWarehouse } from '../support/factories';
import { importProducts, previewImport } from './support';

const PRODUCT_FIELDS = [
  {
    sku: '0017',
    nameAr: '=بلوك 20 سم',
    nameEn: '@Block; "20"',
    unit: 'piece',
    category: 'blocks',
    price: '2.40',
  },
  {
    sku: '90.750',
    nameAr: "'=بلاط",
    unit: 'm2',
    category: 'tiles',
    price: '1250.00',
    compareAtPrice: '999999999999.99',
  },
  {
    sku: '-1E5',
    nameAr: 'رمل _x0041_ 😀',
    unit: 'm3',
    category: 'aggregates',
    description: '<b>a</b>,\n+b\u2028c',
  },
];

let now;
const server = setUpServer({ services: { getNow: () => now } });

let seller;
beforeEach(async () => {
  now = '2026-12-31T20:30:00.000Z';
  seller = await createSeller(server);
});

async function exportProducts(input) {
  return (await seller.callRoute('exportProducts', input)).content;
}

async function createProducts(stockLines = []) {
  for (const fields of PRODUCT_FIELDS) await createProduct(seller, { ...fields, stockLines });
}

describe.each([
  { format: 'xlsx', language: 'ar' },
  { format: 'csv', language: 'ar' },
  { format: 'csv', language: 'en' },
])('an export as %j', (input) => {
  test('comes back unchanged, also with two warehouses of one name', async () => {
    const warehouses = [
      await createWarehouse(seller),
      await createWarehouse(seller),
      await createWarehouse(seller, { name: 'Price' }),
    ];
    await createProducts(warehouses.map(({ id }, index) => ({ warehouseId: id, quantity: index })));
    await createProduct(seller, { nameEn: 'Two  spaces', description: 'pasted\r\nfrom\va document' });

    const preview = await previewImport(seller, await exportProducts(input), { setStock: true });

    expect(preview.counts).toEqual({ create: 0, update: 0, unchanged: 4, invalid: 0 });
    expect(Object.values(preview.warehouseColumns)).not.toContain(null);
  });

  test('creates the same products in another store', async () => {
    await createProducts();
    expect(await importProducts(await createSeller(server), await exportProducts(input))).toMatchObject(
      PRODUCT_FIELDS,
    );
  });
});

test('XLSX holds codes and names as text, and amounts and quantities as numbers', async () => {
  const stockLines = [{ warehouseId: (await createWarehouse(seller)).id, quantity: 400 }];
  await createProduct(seller, { ...PRODUCT_FIELDS[0], stockLines });
  const [, row] = await readSheet(await exportProducts({}));
  expect(row).toEqual(['0017', '=بلوك 20 سم', '@Block; "20"', 'بلوك', 'قطعة', 2.4, null, null, 400]);
});

test('XLSX keeps each cell in its position across batches and past column Z', async () => {
  const rows = [100, 200, 300].map((first) => Array.from({ length: 60 }, (_, index) => first + index));
  const layout = { name: 'Wide', isRightToLeft: false, columnWidths: [10], frozenRowCount: 1 };

  const content = await buffer(writeXlsx(layout, [rows.slice(0, 2), rows.slice(2)]));

  expect(await readSheet(content)).toEqual(rows);
});

test('CSV escapes text that looks like a formula', async () => {
  await createProduct(seller, PRODUCT_FIELDS[0]);
  const [, line] = String(await exportProducts({ format: 'csv', language: 'en' })).split('\r\n');
  expect(line).toBe(`0017,'=بلوك 20 سم,"'@Block; ""20""",Blocks,Piece,2.40,,`);
});

test("an empty store's export is the template", async () => {
  await createWarehouse(seller, { name: 'Yard' });
  expect(String(await exportProducts({ format: 'csv', language: 'en' }))).toBe(
    '\uFEFFSKU,Name (Arabic),Name (English),Category,Unit,Price,Compare-at price,Description,Quantity: Yard\r\n',
  );
});

test("a statement lists the month's entries and totals in the store's time zone", async () => {
  await adjustBalance(seller, '300.00');
  now = '2026-12-31T21:45:00.000Z';
  const order = await deliverSale(seller, '500.00', '25.00');

  const { content } = await seller.callRoute('exportStatement', { month: '2027-01', language: 'en' });

  const localTime = new Date('2027-01-01T00:45:00.000Z');
  const rows = (await readSheet(content)).map((row) => row.filter((cell) => cell !== null));
  expect(rows.slice(7)).toEqual([
    ['Opening balance', 300],
    [localTime, 'Sale', order.number, 500],
    [localTime, 'Commission', order.number, -25],
    [],
    ['Total', 'Sale', 500],
    ['Total', 'Commission', -25],
    ['Total', 'Refund', 0],
    ['Total', 'Withdrawal', 0],
    ['Total', 'Adjustment', 0],
    ['Closing balance', 775],
  ]);
});

test('an Arabic statement runs right to left', async () => {
  const { content } = await seller.callRoute('exportStatement', { month: '2027-01', language: 'ar' });
  expect(strFromU8(unzipSync(content)['xl/worksheets/sheet1.xml'])).toContain('rightToLeft="1"');
});
