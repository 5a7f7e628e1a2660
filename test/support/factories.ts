import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getNextStatus } from '@midmak/domain/rules/orders';
import { createTestClient } from './client';

export const VALID_IBAN = 'SA0380000000608010167519';

/** A signed-in client for a new account that has no store. */
export async function createUser(server) {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { token } = await server.platform.callRoute('inviteSeller', { email: credentials.email });
  const { user, accessToken, refreshToken } = await server.anonymous.callRoute('confirmPasswordReset', {
    token,
    password: credentials.password,
  });
  return { ...createTestClient(server.apiUrl, { accessToken, refreshToken }), server, credentials, user };
}

export async function createSeller(server, storeFields = {}) {
  const client = await createUser(server);
  const store = await client.callRoute('createStore', {
    name: 'مؤسسة البناء',
    crNumber: '1010123456',
    city: 'الرياض',
    ...storeFields,
  });
  return { ...client, store };
}

export function createWarehouse(seller, fields = {}) {
  return seller.callRoute('createWarehouse', {
    name: 'المستودع الرئيسي',
    city: 'الرياض',
    addressText: 'حي السلي',
    active: true,
    ...fields,
  });
}

export function createImage(background = 'grey') {
  return sharp({ create: { width: 64, height: 48, channels: 3, background } })
    .png()
    .toBuffer();
}

export async function uploadImage(seller, purpose = 'product') {
  return seller.callRoute(
    'createUpload',
    { purpose },
    { file: new File([await createImage()], 'photo.png') },
  );
}

export function buildProductInput(fields = {}) {
  return {
    nameAr: 'أسمنت بورتلاندي 50 كجم',
    category: 'cement',
    unit: 'bag',
    price: '15.00',
    sku: `SKU-${randomUUID().slice(0, 8)}`,
    ...fields,
  };
}

export function createProduct(seller, fields = {}) {
  return seller.callRoute('createProduct', buildProductInput(fields));
}

/** A published product with one stock line, in a new warehouse unless `warehouse` is given. */
export async function createStockedProduct(seller, { quantity = 100, warehouse, ...fields } = {}) {
  const warehouseId = (warehouse ?? (await createWarehouse(seller))).id;
  const photoIds = [(await uploadImage(seller)).id];
  return createProduct(seller, {
    status: 'published',
    photoIds,
    stockLines: [{ warehouseId, quantity }],
    ...fields,
  });
}

export function buildOrderInput(seller, items, fields = {}) {
  return {
    externalId: randomUUID(),
    storeId: seller.store.id,
    buyerName: 'مؤسسة المقاولات',
    buyerCity: 'الرياض',
    addressText: 'حي النرجس',
    deliveryFee: '0.00',
    commission: '0.00',
    items,
    ...fields,
  };
}

export function placeOrder(seller, items, fields = {}) {
  return seller.server.platform.callRoute('placeOrder', buildOrderInput(seller, items, fields));
}

export async function advanceOrder(seller, order, targetStatus) {
  let current = order;
  while (current.status !== targetStatus) {
    const to = getNextStatus(current.status, 'advance');
    current = await seller.callRoute('transitionOrder', { id: order.id, expectedFrom: current.status, to });
  }
  return current;
}

/** Changes the balance by an amount that is withdrawable at once. */
export function adjustBalance(seller, amount) {
  return seller.server.platform.callRoute('createAdjustment', {
    id: seller.store.id,
    externalId: randomUUID(),
    amount,
    reason: 'تسوية',
  });
}
