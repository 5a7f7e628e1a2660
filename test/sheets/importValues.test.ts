import { setUpServer } from '../support/backends';
import { createSeller, createWarehouse } from '../support/factories';
import { buildCsv, buildWorkbook, captureImportError, HEADINGS, previewImport } from './support';

const server = setUpServer();

// A preview changes nothing, so all tests share one empty store.
let seller;
let warehouse;
beforeAll(async () => {
  seller = await createSeller(server);
  warehouse = await createWarehouse(seller, { name: 'جدة' });
});

/** The values of each new product of a preview. */
function listValues(preview) {
  return preview.samples.map(({ sku, changes }) => ({
    sku,
    ...Object.fromEntries(changes.map(({ path, after }) => [path, after])),
  }));
}

/** Previews one row, given as an object of cells by heading. */
function previewRow(overriddenCells, options = {}) {
  const cells = { SKU: 'A', Name: 'Cement', Unit: 'bag', Price: '15', ...overriddenCells };
  const csv = buildCsv(Object.keys(cells).join(';'), Object.values(cells).join(';'));
  return previewImport(seller, csv, { warehouseId: warehouse.id, ...options });
}

describe('cells', () => {
  test.each([
    [{ Price: '٢٬٤٥٠٫٥٠' }, { price: '2450.50' }],
    [{ Price: '2.450,50' }, { price: '2450.50' }],
    [{ Price: '1,250' }, { price: '1250.00' }],
    [{ Price: '42 ر.س.' }, { price: '42.00' }],
    [{ Price: 'SAR1,200.5' }, { price: '1200.50' }],
    [{ Price: '15 ﷼' }, { price: '15.00' }],
    [{ Price: 'SR .50' }, { price: '0.50' }],
    [{ Unit: 'PCS.' }, { unit: 'piece' }],
    [{ Unit: 'م٣' }, { unit: 'm3' }],
    [{ Unit: 'المتر المربع' }, { unit: 'm2' }],
    [{ SKU: ' 0017 ' }, { sku: '0017' }],
    [{ Name: 'PVC 4"' }, { nameAr: 'PVC 4"' }],
    [{ Name: "'=بلوك" }, { nameAr: '=بلوك' }],
    [
      { Name: '', 'English name': 'Rebar' },
      { nameAr: 'Rebar', nameEn: 'Rebar' },
    ],
    [{ Name: '"White\u00A0fine\nsand"' }, { nameAr: 'White fine sand' }],
    [{ Qty: '١٬٢٠٠' }, { quantity: '1200' }],
    [{ Category: 'مواد بناء > اسمنت' }, { category: 'cement' }],
    [{ Category: 'Garden' }, { category: 'other' }],
    [{ 'Sale price': '12' }, { price: '12.00', compareAtPrice: '15.00' }],
    [{ 'Sale price': '0' }, { price: '15.00' }],
    [{ 'Sale price': '18' }, { price: '15.00' }],
  ])('%j is read as %j', async (cells, expected) => {
    expect(listValues(await previewRow(cells))).toMatchObject([expected]);
  });

  test.each([
    [{ Price: 'حسب الطلب' }, 'price', 'invalid_number'],
    [{ Price: '15 ريال 50' }, 'price', 'invalid_number'],
    [{ Price: '18.505' }, 'price', 'ambiguous_number'],
    [{ Price: '$15' }, 'price', 'other_currency'],
    [{ Price: '0' }, 'price', 'not_positive'],
    [{ Price: '' }, 'price', 'required'],
    [{ Unit: '100 قطعة' }, 'unit', 'unknown_unit'],
    [{ Qty: '2.5' }, 'quantity', 'not_integer'],
    [{ Qty: '-3' }, 'quantity', 'too_small'],
    [{ Name: '', 'English name': 'X' }, 'nameAr', 'required'],
    [{ SKU: '' }, 'sku', 'required'],
    [{ SKU: '6.28101E+12' }, 'sku', 'converted_cell'],
    [{ Name: 'a\0b' }, 'nameAr', 'invalid_characters'],
    [{ Name: 'x'.repeat(121) }, 'nameAr', 'too_long'],
    [{ 'Compare at price': '15' }, 'compareAtPrice', 'compare_at_price_too_low'],
  ])('%j is a problem of %s: %s', async (cells, path, code) => {
    expect(await previewRow(cells)).toMatchObject({
      counts: { create: 0, invalid: 1 },
      problems: [{ row: 2, path, code }],
    });
  });

  test('a default unit does not replace an unknown one', async () => {
    const preview = await previewRow({ Unit: 'كغ' }, { defaultUnit: 'piece' });
    expect(preview.problems).toMatchObject([{ code: 'unknown_unit', value: 'كغ' }]);
  });

  test('1,250 is ambiguous in a column that has decimal commas', async () => {
    const preview = await previewImport(
      seller,
      buildCsv('SKU;Name;Unit;Price', 'A;Rebar;ton;1,250', 'B;Sand;m3;15,5'),
    );
    expect(preview.problems).toMatchObject([{ row: 2, code: 'ambiguous_number' }]);
  });

  test('a numeric cell loses float noise and is never rounded', async () => {
    const rows = [HEADINGS.split(','), [90750, 'Tile', 'm2', 0.1 + 0.2], ['B', 'Sand', 'm3', 13.225]];
    const preview = await previewImport(seller, await buildWorkbook(rows));
    expect(listValues(preview)).toMatchObject([{ sku: '90750', price: '0.30' }]);
    expect(preview.problems).toMatchObject([{ row: 3, code: 'too_many_decimals' }]);
  });
});

describe('rows', () => {
  test.each([',', ';', '\t', '|'])('the separator %j is recognised', async (separator) => {
    const csv = buildCsv('Prices, January', `${HEADINGS}\nA,Sand,m3,15.5`.replaceAll(',', separator));
    expect(listValues(await previewImport(seller, csv))).toMatchObject([{ sku: 'A', price: '15.50' }]);
  });

  test('title, section, empty and repeated heading rows are passed over and keep their numbers', async () => {
    const csv = buildCsv(
      '\uFEFFPrices,January',
      '',
      HEADINGS,
      'Sand',
      'A,"Fine\nsand",m3,5',
      ',,,',
      HEADINGS,
      'B,Sand,m3,x',
    );
    expect(await previewImport(seller, csv)).toMatchObject({
      headingRow: 3,
      counts: { create: 1, invalid: 1 },
      problems: [{ row: 8 }],
    });
  });

  test('a closing total is passed over', async () => {
    const preview = await previewImport(seller, buildCsv(HEADINGS, 'A,Sand,m3,5', 'الإجمالي,,,5'));
    expect(preview.counts).toMatchObject({ create: 1, invalid: 0 });
  });

  test("a SKU's second row is a problem, whatever its case", async () => {
    const preview = await previewImport(
      seller,
      buildCsv(HEADINGS, 'CEM-50,Cement,bag,15', 'cem-50 ,Cement,bag,16'),
    );
    expect(preview.problems).toMatchObject([{ row: 3, path: 'sku', code: 'duplicate' }]);
  });

  test('a price with an unquoted separator is a problem', async () => {
    const preview = await previewImport(seller, buildCsv(HEADINGS, 'A,Rebar,ton,2,450.50'));
    expect(preview.problems).toMatchObject([{ row: 2, code: 'extra_cells' }]);
  });

  test('an unquoted separator is found when the last cell of the file is blank', async () => {
    const preview = await previewImport(
      seller,
      buildCsv(`${HEADINGS},Qty`, 'A,Sand,m3,5,', 'B,Sand,m3,5,', 'C,Rebar,ton,2,450,'),
    );
    expect(preview.problems).toMatchObject([{ row: 4, code: 'extra_cells' }]);
  });
});

describe('headings', () => {
  test.each([
    [
      'Salla',
      'No.,النوع ,أسم المنتج,نوع المنتج,سعر المنتج,رمز المنتج sku,سعر التكلفة,السعر المخفض,وحدة الوزن,[1] الاسم',
      {
        sku: 'رمز المنتج sku',
        nameAr: 'أسم المنتج',
        price: 'سعر المنتج',
        salePrice: 'السعر المخفض',
        unit: null,
      },
    ],
    [
      'Zid',
      'sku,name_ar,name_en,weight_unit,price,sale_price,cost,quantity,categories_ar',
      {
        nameAr: 'name_ar',
        nameEn: 'name_en',
        salePrice: 'sale_price',
        category: 'categories_ar',
        unit: null,
      },
    ],
    [
      'WooCommerce',
      'ID,Type,SKU,Name,Short description,Description,In stock?,Stock,Sale price,Regular price,Images',
      {
        sku: 'SKU',
        description: 'Description',
        quantity: 'Stock',
        price: 'Regular price',
        salePrice: 'Sale price',
      },
    ],
    [
      'a bilingual sheet',
      'الكود / Code,اسم الصنف Item,السعر (ر.س),Qty (bags)',
      { sku: 'الكود / Code', nameAr: 'اسم الصنف Item', price: 'السعر (ر.س)', quantity: 'Qty (bags)' },
    ],
    ['a sheet with two kinds of price', 'SKU,Name,Price (retail),Price (wholesale)', { price: null }],
    ['a sheet in another currency', 'SKU,Name,Price (USD)', { price: null }],
  ])('the columns of %s', async (_source, headings, columns) => {
    expect(await previewImport(seller, buildCsv('General,,Options', headings))).toMatchObject({
      headingRow: 2,
      columns,
    });
  });

  test('a column named after a warehouse holds its quantities', async () => {
    const preview = await previewImport(seller, `${HEADINGS},كمية جده`);
    expect(preview.warehouseColumns).toEqual({ [warehouse.id]: 'كمية جده' });
  });

  test('unknown, blank and repeated headings are all listed for choosing', async () => {
    expect(await previewImport(seller, buildCsv('January', 'Ref,Rate,Rate,,Note', 'A,5,6,7,'))).toMatchObject(
      {
        headings: ['Ref', 'Rate', 'Rate #3', '#4', 'Note'],
        missingFields: ['sku', 'nameAr', 'price', 'unit'],
      },
    );
  });

  test('a chosen column replaces the matched one', async () => {
    const preview = await previewRow({ Rate: '20' }, { columns: { price: 'Rate' } });
    expect(listValues(preview)).toMatchObject([{ price: '20.00' }]);
  });

  test('a field set to no column is not read', async () => {
    const preview = await previewRow({}, { columns: { unit: null } });
    expect(preview).toMatchObject({ columns: { unit: null }, missingFields: ['unit'] });
  });

  test('a chosen heading that the file lacks is refused', async () => {
    const error = await captureImportError(seller, HEADINGS, { columns: { price: 'Rate' } });
    expect(error.fields).toEqual([{ path: 'options.columns.price', code: 'column_not_found' }]);
  });

  test.each([
    [{}, 'Cement'],
    [{ sheetName: 'Steel' }, 'Steel'],
  ])('with the options %j, the sheet %s is read', async (options, sheetName) => {
    const workbook = await buildWorkbook([
      { sheet: 'Cover', data: [['Phone', '011']] },
      ...['Cement', 'Steel'].map((sheet) => ({
        sheet,
        data: [HEADINGS.split(','), [sheet, sheet, 'ton', 5]],
      })),
    ]);
    expect(await previewImport(seller, workbook, options)).toMatchObject({
      sheetName,
      sheetNames: ['Cover', 'Cement', 'Steel'],
      samples: [{ sku: sheetName }],
    });
  });
});
