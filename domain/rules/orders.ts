import { ApiError, assertNoFieldErrors, createFieldError, requireRecord } from '../contract/errors';
import type { Order, OrderItem, OrderStatus, OrderTransition } from '../contract/orders';
import type { ProductState } from '../contract/products';
import { createSaleEntries, type NewLedgerEntry } from './ledger';
import type { ProductChange } from './products';
import { findStockLine, getLineAvailability } from './stockLines';
import { normalizeSearchText } from './text';

export type TargetStatus = Exclude<OrderStatus, 'new'>;

interface TransitionRule {
  from: OrderStatus;
  to: TargetStatus;
  /** `advance` is the primary action of a status. `abort` ends the order and needs a reason. */
  kind: 'advance' | 'abort';
  /** What one ordered unit adds to its stock line. */
  stockEffect?: { quantity: number; reserved: number };
}

const TRANSITIONS: readonly TransitionRule[] = [
  { from: 'new', to: 'accepted', kind: 'advance', stockEffect: { quantity: 0, reserved: 1 } },
  { from: 'new', to: 'rejected', kind: 'abort' },
  { from: 'accepted', to: 'preparing', kind: 'advance' },
  { from: 'accepted', to: 'cancelled', kind: 'abort', stockEffect: { quantity: 0, reserved: -1 } },
  { from: 'preparing', to: 'shipped', kind: 'advance', stockEffect: { quantity: -1, reserved: -1 } },
  { from: 'shipped', to: 'delivered', kind: 'advance' },
];

export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['new', 'accepted', 'preparing', 'shipped'];
export const RESERVING_ORDER_STATUSES: readonly OrderStatus[] = ['accepted', 'preparing'];

type OrderedQuantity = Pick<OrderItem, 'productId' | 'warehouseId' | 'qty'>;
type OrderState = Pick<Order, 'id' | 'status' | 'total' | 'commission'> & { items: OrderedQuantity[] };

export interface Shortage {
  itemIndex: number;
  /** The sum of all items of the order on the same stock line. */
  required: number;
  available: number;
}

export interface TransitionPlan {
  stockChanges: ProductChange[];
  ledgerEntries: NewLedgerEntry[];
  deliveredAt: string | null;
}

export function isOpenStatus(status: OrderStatus): boolean {
  return OPEN_ORDER_STATUSES.includes(status);
}

export function getNextStatus(from: OrderStatus, kind: TransitionRule['kind']): TargetStatus | undefined {
  return TRANSITIONS.find((rule) => rule.from === from && rule.kind === kind)?.to;
}

/** Whether `planOrderTransition` needs the order's products for a transition to this status. */
export function affectsStock(to: OrderStatus): boolean {
  return TRANSITIONS.some((rule) => rule.to === to && rule.stockEffect);
}

export function getOrderSearchText(order: Pick<Order, 'number' | 'buyerName'>): string {
  return normalizeSearchText(`#${order.number} ${order.buyerName}`);
}

export function sumOrderedQuantity(
  items: readonly OrderedQuantity[],
  line: Omit<OrderedQuantity, 'qty'>,
): number {
  return items
    .filter((item) => item.productId === line.productId && item.warehouseId === line.warehouseId)
    .reduce((sum, item) => sum + item.qty, 0);
}

export function findShortages(
  items: readonly OrderedQuantity[],
  products: readonly ProductState[],
): Shortage[] {
  return items
    .map((item, itemIndex) => {
      const product = products.find(({ id }) => id === item.productId);
      const available = getLineAvailability(product && findStockLine(product, item.warehouseId));
      return { itemIndex, required: sumOrderedQuantity(items, item), available };
    })
    .filter(({ required, available }) => required > available);
}

function planStockChanges(
  { stockEffect }: TransitionRule,
  order: OrderState,
  products: readonly ProductState[],
): ProductChange[] {
  if (!stockEffect) return [];
  return products.map((product) => {
    const stockLines = product.stockLines.map((line) => {
      const orderedQuantity = sumOrderedQuantity(order.items, line);
      return {
        ...line,
        quantity: line.quantity + stockEffect.quantity * orderedQuantity,
        reserved: line.reserved + stockEffect.reserved * orderedQuantity,
      };
    });
    return { before: product, after: { ...product, stockLines } };
  });
}

export function planOrderTransition(
  order: OrderState,
  products: readonly ProductState[],
  command: OrderTransition,
  now: string,
): TransitionPlan {
  if (order.status !== command.expectedFrom) throw new ApiError('order_changed', { current: order });
  const rule = TRANSITIONS.find(({ from, to }) => from === order.status && to === command.to);
  if (!rule) throw createFieldError('to', 'invalid_transition');
  if (rule.kind === 'abort' && !command.reason) throw createFieldError('reason', 'reason_required');

  const isDelivery = rule.to === 'delivered';
  if (command.proofUploadId && !isDelivery) throw createFieldError('proofUploadId', 'invalid');
  if (rule.to === 'accepted') {
    assertNoFieldErrors(
      findShortages(order.items, products).map(({ itemIndex, available }) => ({
        path: `items.${itemIndex}.qty`,
        code: 'insufficient_stock',
        limit: available,
      })),
    );
  }
  return {
    stockChanges: planStockChanges(rule, order, products),
    ledgerEntries: isDelivery ? createSaleEntries(order, now) : [],
    deliveredAt: isDelivery ? now : null,
  };
}

/** The transition with which the marketplace ends an order. */
export function createAbortTransition(order: OrderState, reason: string): OrderTransition {
  const to = getNextStatus(order.status, 'abort');
  if (!to) throw new ApiError('invalid_transition');
  return { id: order.id, to, expectedFrom: order.status, reason, proofUploadId: null };
}

export function assertItemMovable(
  order: OrderState,
  products: readonly ProductState[],
  move: { itemIndex: number; warehouseId: string },
): void {
  const item = requireRecord(order.items[move.itemIndex]);
  if (order.status !== 'new') throw new ApiError('order_changed', { current: order });
  const product = requireRecord(products.find(({ id }) => id === item.productId));
  const line = findStockLine(product, move.warehouseId);
  if (!line) throw createFieldError('warehouseId', 'warehouse_not_linked');
  if (!line.warehouseActive) throw createFieldError('warehouseId', 'active_warehouse_required');
}
