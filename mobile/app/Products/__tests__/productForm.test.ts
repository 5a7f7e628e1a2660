import {
  buildCreation,
  buildUpdate,
  copyProduct,
  getFormValues,
  getLineValues,
  mapErrorPaths,
  productFormSchema,
} from '../editor/productForm';

const WAREHOUSES = [
  { id: 'yard', active: true },
  { id: 'shop', active: true },
];
const PRODUCT = {
  id: 'cement',
  nameAr: 'أسمنت',
  nameEn: null,
  category: 'cement',
  unit: 'bag',
  price: '15.00',
  compareAtPrice: null,
  sku: 'CEM-50',
  description: '',
  photoIds: [],
  status: 'draft',
  stockLines: [{ warehouseId: 'yard', quantity: 40, reserved: 5, lowStockThreshold: 10 }],
};

function fillForm({ yard, shop, ...fields }) {
  const values = getFormValues(PRODUCT, WAREHOUSES);
  Object.assign(values.stockLines.yard, yard);
  Object.assign(values.stockLines.shop, shop);
  return { ...values, ...fields };
}

function submitEdit(changes, product = PRODUCT) {
  return buildUpdate(product, productFormSchema.parse(fillForm(changes)), WAREHOUSES);
}

describe('an edit', () => {
  test('sends nothing for an untouched form', () => {
    expect(submitEdit({})).toEqual({
      id: PRODUCT.id,
      expected: {},
      stockLines: [],
      unlinkedWarehouseIds: [],
    });
  });

  test('sends a changed field with its previous value', () => {
    expect(submitEdit({ price: '١٦٫٥' })).toMatchObject({ price: '16.50', expected: { price: '15.00' } });
  });

  test('ignores a price that is only typed differently', () => {
    expect(submitEdit({ price: '15' })).not.toHaveProperty('price');
  });

  test('sends a changed threshold without the quantity', () => {
    expect(submitEdit({ yard: { lowStockThreshold: '20' } }).stockLines).toEqual([
      { warehouseId: 'yard', lowStockThreshold: 20, expectedLowStockThreshold: 10 },
    ]);
  });

  test('links a warehouse whose quantity is typed, even as 0', () => {
    expect(submitEdit({ shop: { quantity: '0' } }).stockLines).toEqual([
      { warehouseId: 'shop', quantity: 0, lowStockThreshold: 10, expectedQuantity: null },
    ]);
  });

  test('keeps a line whose warehouse was read after the form opened', () => {
    const { stockLines, ...fields } = getFormValues(PRODUCT, []);
    // A field that mounts with no value in the form takes the values of an unlinked line.
    const values = { ...fields, stockLines: { yard: getLineValues(undefined), ...stockLines } };
    expect(buildUpdate(PRODUCT, productFormSchema.parse(values), WAREHOUSES)).toMatchObject({
      stockLines: [],
      unlinkedWarehouseIds: [],
    });
  });

  test('empties a line that it unlinks', () => {
    expect(submitEdit({ yard: { isLinked: false, quantity: '' } })).toMatchObject({
      stockLines: [{ warehouseId: 'yard', quantity: 0, expectedQuantity: 40 }],
      unlinkedWarehouseIds: ['yard'],
    });
  });

  test('publishes a draft by the switch', () => {
    expect(submitEdit({ isPublished: true }).status).toBe('published');
  });

  test('leaves a hidden product hidden', () => {
    expect(submitEdit({ isPublished: true }, { ...PRODUCT, status: 'hidden' })).not.toHaveProperty('status');
  });
});

test.each([
  ['stockLines.yard.quantity', { yard: { quantity: '' } }],
  ['stockLines.shop.quantity', { shop: { quantity: '2.5' } }],
  ['price', { price: '0' }],
  ['unit', { unit: '' }],
])('the schema rejects %s in %j', (path, changes) => {
  const { error } = productFormSchema.safeParse(fillForm(changes));
  expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
});

test('a new product is a draft with a line for each typed quantity', () => {
  expect(buildCreation('new-id', productFormSchema.parse(fillForm({})), WAREHOUSES)).toMatchObject({
    id: 'new-id',
    status: 'draft',
    stockLines: [{ warehouseId: 'yard', quantity: 40, lowStockThreshold: 10 }],
  });
});

test('a copy has neither the SKU nor the stock', () => {
  expect(copyProduct(PRODUCT)).toMatchObject({
    sku: '',
    stockLines: [{ warehouseId: 'yard', quantity: 0, reserved: 0 }],
  });
});

test('an error on a line’s index moves to the field of its warehouse', () => {
  const edit = {
    route: 'updateProduct',
    input: submitEdit({ shop: { quantity: '7' } }),
  };
  expect(mapErrorPaths([{ path: 'stockLines.0.quantity', code: 'required' }], edit)).toEqual([
    { path: 'stockLines.shop.quantity', code: 'required' },
  ]);
});
