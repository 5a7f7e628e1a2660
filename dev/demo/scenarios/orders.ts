import type { OrderDetail, OrderStatus } from '@midmak/domain/contract/orders';
import { getNextStatus } from '@midmak/domain/rules/orders';
import { calculateCommission } from '../../marketplace/commission';
import { drawRoll } from '../pictures/cylinders';
import { renderPicture } from '../pictures/render';
import type { SeedContext } from '../seedContext';
import type { Scenario } from '../timeline';
import type { Buyer } from './buyers';

export interface DemoOrder {
  daysAgo: number;
  hour: number;
  buyer: Buyer;
  /** By SKU. */
  quantities: Record<string, number>;
  /** The status in which the order ends. */
  status: OrderStatus;
  /** Required for a rejected or cancelled order. */
  reason?: string;
  note?: string;
  hasProof?: boolean;
}

/** When each status is reached, relative to the day and hour of the order's placement. */
const STATUS_DELAYS: Record<OrderStatus, { days: number; hours: number }> = {
  new: { days: 0, hours: 0 },
  accepted: { days: 0, hours: 0.4 },
  rejected: { days: 0, hours: 0.7 },
  preparing: { days: 0, hours: 2.3 },
  cancelled: { days: 0, hours: 3.1 },
  shipped: { days: 1, hours: -0.8 },
  delivered: { days: 1, hours: 1.9 },
};

function placeOrder({ platform, storeId, getProduct }: SeedContext, plan: DemoOrder): Promise<OrderDetail> {
  const { categories: _categories, ...buyerFields } = plan.buyer;
  const items = Object.entries(plan.quantities).map(([sku, qty]) => {
    const { id, price } = getProduct(sku);
    return { productId: id, unitPrice: price, qty };
  });
  return platform.callRoute('placeOrder', {
    ...buyerFields,
    externalId: `demo-${plan.daysAgo}-${Math.round(plan.hour * 60)}`,
    storeId,
    items,
    note: plan.note,
    deliveryFee: buyerFields.buyerCity === 'الرياض' ? '150.00' : '250.00',
    commission: calculateCommission(items),
  });
}

async function uploadProof({ seller }: SeedContext): Promise<string> {
  const file = await renderPicture(drawRoll('#33373D', '#D93A32'), 'delivery.jpg');
  return (await seller.callRoute('createUpload', { purpose: 'proof' }, { file })).id;
}

async function transitionOrder(
  context: SeedContext,
  plan: DemoOrder,
  { id, status }: OrderDetail,
  to: OrderStatus,
): Promise<OrderDetail> {
  const reason = to === plan.status ? plan.reason : undefined;
  if (to === 'cancelled' && reason) return context.platform.callRoute('cancelPlatformOrder', { id, reason });
  const proofUploadId = to === 'delivered' && plan.hasProof ? await uploadProof(context) : null;
  return context.seller.callRoute('transitionOrder', { id, expectedFrom: status, to, reason, proofUploadId });
}

/** Places the order and moves it to `plan.status`. Returns the order in that status. */
export async function* simulateOrder(context: SeedContext, plan: DemoOrder): Scenario<OrderDetail> {
  function getStatusTime(status: OrderStatus): string {
    const { days, hours } = STATUS_DELAYS[status];
    return context.getPastTime(plan.daysAgo - days, plan.hour + hours);
  }

  yield getStatusTime('new');
  let order = await placeOrder(context, plan);
  while (order.status !== plan.status) {
    const isAborting = getNextStatus(order.status, 'abort') === plan.status;
    const to = getNextStatus(order.status, isAborting ? 'abort' : 'advance');
    if (!to) throw new Error(`No transition leads from ${order.status} to ${plan.status}`);
    yield getStatusTime(to);
    order = await transitionOrder(context, plan, order, to);
  }
  return order;
}
