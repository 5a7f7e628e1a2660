import { randomUUID } from 'node:crypto';
import { buildOrderInput } from '../../support/factories';
import { formatCents, parseCents } from '../totals';
import { sendWrite } from '../transport';

const NEXT_STATUS = { new: 'accepted', accepted: 'preparing', preparing: 'shipped', shipped: 'delivered' };
const ABORT_STATUS = { new: 'rejected', accepted: 'cancelled' };
/** Choosing among few orders makes concurrent operations collide. */
const CANDIDATE_COUNT = 5;

function pickOrder(seller, random, transitions) {
  return random.pickItem(
    seller.orders.filter((order) => order.status in transitions).slice(-CANDIDATE_COUNT),
  );
}

function recordTransition({ expected }, order, reply, to) {
  if (reply.revision > order.revision) Object.assign(order, reply);
  expected.add(`event ${order.id} ${to}`);
  expected.add(`webhook ${order.id} ${to}`);
  if (to === 'shipped') {
    for (const item of order.items) expected.add(`quantity ${item.productId}_${item.warehouseId}`, -item.qty);
  }
  if (to === 'delivered') {
    expected.add(`ledger sale ${order.id}`, parseCents(order.total));
    expected.add(`ledger commission ${order.id}`, -parseCents(order.commission));
  }
}

async function transitionOrder(run, seller, random, transitions) {
  const order = pickOrder(seller, random, transitions);
  if (!order) return placeOrder(run, seller, random);
  const input = { id: order.id, expectedFrom: order.status, to: transitions[order.status], reason: 'سبب' };
  const reply = await sendWrite(run, seller, 'transitionOrder', input, [
    'order_changed',
    'insufficient_stock',
  ]);
  if (reply) recordTransition(run, order, reply, input.to);
}

export async function placeOrder(run, seller, random) {
  const items = Array.from({ length: random.pickInteger(1, 3) }, () => ({
    productId: random.pickItem(seller.productIds),
    warehouseId: random.pickItem([...seller.warehouseIds, undefined]),
    qty: random.pickInteger(1, 20),
  }));
  const input = buildOrderInput(seller, items, {
    deliveryFee: formatCents(random.pickInteger(0, 5000)),
    commission: formatCents(random.pickInteger(0, 1000)),
  });
  const order = await sendWrite(run, run.platform, 'placeOrder', input, ['product_unavailable']);
  if (!order) return;
  seller.orders.push(order);
  run.expected.add(`order ${input.externalId}`);
}

export const advanceOrder = (run, seller, random) => transitionOrder(run, seller, random, NEXT_STATUS);
export const abortOrder = (run, seller, random) => transitionOrder(run, seller, random, ABORT_STATUS);

export async function cancelOrder(run, seller, random) {
  const order = pickOrder(seller, random, ABORT_STATUS);
  if (!order) return placeOrder(run, seller, random);
  const input = { id: order.id, reason: 'طلب المشتري' };
  const reply = await sendWrite(run, run.platform, 'cancelPlatformOrder', input, ['invalid_transition']);
  if (reply) recordTransition(run, order, reply, reply.status);
}

export async function refundOrder(run, seller, random) {
  const order = pickOrder(seller, random, { delivered: true });
  if (!order) return advanceOrder(run, seller, random);
  const cents = random.pickInteger(1, parseCents(order.total));
  const input = { id: order.id, externalId: randomUUID(), amount: formatCents(cents) };
  if (!(await sendWrite(run, run.platform, 'refundOrder', input, ['refund_exceeds_total']))) return;
  run.expected.add(`ledger refund ${order.id}`, -cents);
}
