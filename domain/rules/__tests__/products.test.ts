import { findConflicts } from '../productConflicts';
import { getDisplayStatus, isLowStock } from '../products';
import { createEmptyUpdate, createFieldUpdate } from '../productUpdates';

function buildProduct(status, line = {}) {
  const defaults = {
    warehouseId: 'north',
    warehouseActive: true,
    quantity: 40,
    reserved: 0,
    lowStockThreshold: 10,
  };
  return {
    id: 'cement',
    status,
    price: '20.00',
    photoIds: ['front'],
    stockLines: [{ ...defaults, ...line }],
  };
}

test.each([
  ['published', { reserved: 29 }, 'published', false],
  ['published', { reserved: 30 }, 'published', true],
  ['published', { reserved: 40 }, 'out_of_stock', true],
  ['published', { warehouseActive: false }, 'out_of_stock', false],
  ['draft', { quantity: 0 }, 'draft', false],
  ['hidden', { quantity: 0 }, 'hidden', false],
])('a %s product with the line %j has the badge %s, and low stock is %s', (status, line, badge, isLow) => {
  const product = buildProduct(status, line);

  expect([getDisplayStatus(product), isLowStock(product)]).toEqual([badge, isLow]);
});

test('an update holds only the changed fields, each with the value that was seen', () => {
  expect(createFieldUpdate(buildProduct('draft'), { price: '22.00', photoIds: ['front'] })).toEqual({
    ...createEmptyUpdate('cement'),
    price: '22.00',
    expected: { price: '20.00' },
  });
});

test.each([
  ['a field that both sides set to the same value', { price: '20.00', expected: { price: '18.00' } }, []],
  ['a field that both sides set differently', { price: '22.00', expected: { price: '18.00' } }, ['price']],
  [
    'a quantity that both sides lowered equally',
    { stockLines: [{ warehouseId: 'north', quantity: 40, expectedQuantity: 70 }] },
    ['stockLines.0.quantity'],
  ],
  [
    'a line that was unlinked',
    { stockLines: [{ warehouseId: 'south', quantity: 5, expectedQuantity: 0 }] },
    ['stockLines.0.quantity'],
  ],
  [
    'a threshold that both sides set differently',
    { stockLines: [{ warehouseId: 'north', lowStockThreshold: 20, expectedLowStockThreshold: 5 }] },
    ['stockLines.0.lowStockThreshold'],
  ],
])('conflicts of %s', (_description, fields, expectedPaths) => {
  const conflicts = findConflicts(buildProduct('draft'), { ...createEmptyUpdate('cement'), ...fields });

  expect(conflicts.map((conflict) => conflict.path)).toEqual(expectedPaths);
});
