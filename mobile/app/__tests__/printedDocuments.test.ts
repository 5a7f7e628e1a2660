import { renderStatement } from '../Finance/statementDocument';
import { renderDeliveryNote } from '../Orders/deliveryNote';

const CREATED_AT = '2027-01-08T09:00:00.000Z';
const STORE_FIELDS = ['name', 'crNumber'];
const ORDER_FIELDS = ['number', 'buyerName', 'buyerPhone', 'buyerCity', 'addressText', 'note'];
const ITEM_FIELDS = ['nameSnapshot', 'nameEnSnapshot', 'sku', 'warehouseName'];

function fillWithMarkup(fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, `<img id=${name}>&`]));
}

const store = { ...fillWithMarkup([...STORE_FIELDS, 'city']), currency: 'SAR', timeZone: 'Asia/Riyadh' };
const item = {
  ...fillWithMarkup(ITEM_FIELDS),
  warehouseId: 'yard',
  qty: 1200,
  unit: 'bag',
  unitPrice: '15.75',
};
const deliveryNote = renderDeliveryNote(store, {
  ...fillWithMarkup(ORDER_FIELDS),
  createdAt: CREATED_AT,
  total: '18900.00',
  items: [item],
});
const statement = renderStatement(
  store,
  {
    month: '2027-01',
    openingBalance: '0.00',
    closingBalance: '50.00',
    totals: [{ type: 'adjustment', amount: '50.00' }],
    entries: [{ ...fillWithMarkup(['reason']), type: 'adjustment', amount: '50.00', createdAt: CREATED_AT }],
  },
  'ar',
);

describe.each([
  ['the delivery note', deliveryNote, [...STORE_FIELDS, 'city', ...ORDER_FIELDS, ...ITEM_FIELDS]],
  ['the statement', statement, [...STORE_FIELDS, 'reason']],
])('%s', (_name, page, fieldNames) => {
  test('has no element that a user typed', () => {
    expect(page).not.toContain('<img id=');
  });

  test.each(fieldNames)('shows %s as text', (name) => {
    expect(page).toMatch(new RegExp(`&(lt|#60);img id=${name}&(gt|#62);&(amp|#38);`));
  });
});

test('the delivery note shows quantities and no prices', () => {
  expect(deliveryNote).toContain('1,200');
  expect(deliveryNote).not.toMatch(/15\.75|18,?900/);
});
