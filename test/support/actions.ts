import { randomUUID } from 'node:crypto';
import { createTestClient } from './client';
import {
  adjustBalance,
  advanceOrder,
  createSeller,
  createStockedProduct,
  placeOrder,
  VALID_IBAN,
} from './factories';

export function readProduct(seller, product) {
  return seller.callRoute('getProduct', { id: product.id });
}

/** The product's first stock line as it stands now. */
export async function readStockLine(seller, product) {
  return (await readProduct(seller, product)).stockLines[0];
}

/** An update of `fields`, each expected to have the value that it has in `product`. */
export function buildProductUpdate(product, fields) {
  const expected = Object.fromEntries(Object.keys(fields).map((name) => [name, product[name]]));
  return { id: product.id, ...fields, expected };
}

export function updateProduct(seller, product, fields) {
  return seller.callRoute('updateProduct', buildProductUpdate(product, fields));
}

/** A count of the product's first stock line, expected to have the quantity that it has in `product`. */
export function buildStockCount(product, quantity) {
  const [line] = product.stockLines;
  return { productId: product.id, warehouseId: line.warehouseId, quantity, expectedQuantity: line.quantity };
}

/** Places an order for one product, and advances it to `status`. */
export async function orderProduct(seller, product, qty, status = 'new') {
  return advanceOrder(seller, await placeOrder(seller, [{ productId: product.id, qty }]), status);
}

/** The input that moves an order or a withdrawal from the status that it has in `record`. */
export function buildTransition(record, to, fields = {}) {
  return { id: record.id, expectedFrom: record.status, to, ...fields };
}

export async function deliverSale(seller, total, commission = '0.00') {
  const product = await createStockedProduct(seller, { price: total });
  const order = await placeOrder(seller, [{ productId: product.id, qty: 1 }], { commission });
  return advanceOrder(seller, order, 'delivered');
}

export function buildRefund(order, amount) {
  return { id: order.id, externalId: randomUUID(), amount };
}

/** Balance, pending dues and withdrawable, in this order. */
export async function readBalances(seller) {
  const { balance, pendingDues, withdrawable } = await seller.callRoute('getFinanceSummary');
  return [balance, pendingDues, withdrawable];
}

/** A seller with a saved IBAN and a withdrawable amount. */
export async function createFundedSeller(server, amount) {
  const seller = await createSeller(server);
  await adjustBalance(seller, amount);
  await seller.callRoute('saveBankAccount', { holder: 'مؤسسة البناء', iban: VALID_IBAN });
  return seller;
}

export function requestWithdrawal(seller, amount) {
  return seller.callRoute('requestWithdrawal', { amount, iban: VALID_IBAN });
}

export async function advanceWithdrawal(server, withdrawal, statuses) {
  let current = withdrawal;
  for (const to of statuses) {
    const reason = to === 'rejected' ? 'الحساب مغلق' : null;
    current = await server.platform.callRoute(
      'transitionWithdrawal',
      buildTransition(current, to, { reason }),
    );
  }
  return current;
}

export function buildReviewInput(product, stars) {
  return {
    externalId: randomUUID(),
    productId: product.id,
    stars,
    text: 'وصل متأخراً',
    buyerDisplay: 'مقاول',
  };
}

export function createReview(server, product, stars) {
  return server.platform.callRoute('createReview', buildReviewInput(product, stars));
}

function buildTicketInput(fields = {}) {
  return { subject: 'تأخر الدفع', category: 'payment', body: 'لم يصل المبلغ', ...fields };
}

export function createTicket(seller, fields) {
  return seller.callRoute('createTicket', buildTicketInput(fields));
}

export function answerTicket(server, ticket, fields) {
  return server.platform.callRoute('addAgentMessage', { id: ticket.id, externalId: randomUUID(), ...fields });
}

export function listIds(records) {
  return records.map((record) => record.id);
}

export function deactivateWarehouse(seller, id) {
  return seller.callRoute('updateWarehouse', { id, active: false });
}

/** A client for another sign-in of the same user. */
export async function startSession({ server, credentials }) {
  const { accessToken, refreshToken } = await server.anonymous.callRoute('signIn', credentials);
  return createTestClient(server.apiUrl, { accessToken, refreshToken });
}
