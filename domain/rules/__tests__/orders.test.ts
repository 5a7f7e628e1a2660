import fc from 'fast-check';
import { ORDER_STATUSES } from '../../contract/orders';
import { getNextStatus, planOrderTransition } from '../orders';
import { planStockAdjustment, planStockCount, planStockTransfer } from '../stockWrites';
import { assertProperty, captureError } from './helpers';

const NOW = '2027-01-08T10:00:00.000Z';
const WAREHOUSES = [
  { id: 'north', active: true },
  { id: 'south', active: true },
];

function buildOrder(status, items) {
  return { status, items, total: '500.00', commission: '25.00' };
}

function planTransition(order, products, to) {
  return planOrderTransition(order, products, { expectedFrom: order.status, to, reason: 'سبب' }, NOW);
}

test.each([
  ['new', ['accepted', 'rejected']],
  ['accepted', ['preparing', 'cancelled']],
  ['preparing', ['shipped']],
  ['shipped', ['delivered']],
  ['delivered', []],
  ['rejected', []],
  ['cancelled', []],
])('%s leads to %j', (from, expected) => {
  expect(
    ORDER_STATUSES.filter((to) => !captureError(() => planTransition(buildOrder(from, []), [], to))),
  ).toEqual(expected);
});

describe('under any sequence of transitions and stock edits', () => {
  const warehouseIndex = fc.nat(1);
  const quantity = fc.integer({ min: 1, max: 60 });
  const item = fc.record({
    productId: fc.constant('cement'),
    warehouseId: fc.constantFrom('north', 'south'),
    qty: quantity,
  });
  const itemLists = fc.array(fc.array(item, { minLength: 1, maxLength: 3 }), { minLength: 3, maxLength: 3 });
  const kind = fc.constantFrom(
    'advance',
    'advance',
    'advance',
    'abort',
    'count',
    'received',
    'written_off',
    'transfer',
  );
  const commandList = fc.array(fc.record({ kind, orderIndex: fc.nat(2), warehouseIndex, quantity }), {
    minLength: 20,
    maxLength: 20,
  });

  function applyCommand(product, orders, command) {
    const line = product.stockLines[command.warehouseIndex];
    const edit = { productId: product.id, warehouseId: line.warehouseId, quantity: command.quantity };
    switch (command.kind) {
      case 'count':
        return planStockCount(product, { ...edit, expectedQuantity: line.quantity }, WAREHOUSES);
      case 'received':
      case 'written_off':
        return planStockAdjustment(product, { ...edit, reason: command.kind, note: 'جرد' }, WAREHOUSES);
      case 'transfer': {
        const toWarehouseId = WAREHOUSES[1 - command.warehouseIndex].id;
        return planStockTransfer(
          product,
          { ...edit, fromWarehouseId: line.warehouseId, toWarehouseId },
          WAREHOUSES,
        );
      }
      default: {
        const order = orders[command.orderIndex];
        const to = getNextStatus(order.status, command.kind);
        const { stockChanges } = planTransition(order, [product], to);
        order.status = to;
        return stockChanges[0]?.after ?? product;
      }
    }
  }

  function sumHeldQuantity(orders, warehouseId) {
    return orders
      .filter((order) => ['accepted', 'preparing'].includes(order.status))
      .flatMap((order) => order.items)
      .filter((orderItem) => orderItem.warehouseId === warehouseId)
      .reduce((sum, orderItem) => sum + orderItem.qty, 0);
  }

  test('reserved equals the items of accepted and preparing orders, and never exceeds the quantity', () => {
    assertProperty(itemLists, commandList, (orderItems, commands) => {
      const orders = orderItems.map((items) => buildOrder('new', items));
      const stockLines = WAREHOUSES.map(({ id }) => ({
        productId: 'cement',
        warehouseId: id,
        warehouseActive: true,
        quantity: 80,
        reserved: 0,
      }));
      let product = { id: 'cement', stockLines };

      return commands.every((command) => {
        const error = captureError(() => {
          product = applyCommand(product, orders, command);
        });
        if (error && error.status !== 422) throw error;
        return product.stockLines.every(
          (line) =>
            line.reserved === sumHeldQuantity(orders, line.warehouseId) && line.reserved <= line.quantity,
        );
      });
    });
  });
});
