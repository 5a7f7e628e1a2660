import { randomUUID } from 'node:crypto';
import {
  advanceOrder,
  createSeller,
  createStockedProduct,
  createWarehouse,
  placeOrder,
  VALID_IBAN,
} from '../support/factories';

const LONG_ARABIC_NAME = 'حديد تسليح مشرشر عالي المقاومة مطابق للمواصفات السعودية '.repeat(3).slice(0, 120);
const LONG_ENGLISH_NAME = 'High-tensile deformed reinforcing bar to Saudi standards '.repeat(3).slice(0, 120);
const LARGE_AMOUNT = '999999999.99';

/** A store whose every name has 120 characters and whose amounts are 999,999,999.99. */
export async function createExtremeStore(server) {
  const name = LONG_ARABIC_NAME;
  const seller = await createSeller(server, { name });
  const warehouse = await createWarehouse(seller, { name, city: name, addressText: name });
  const product = await createStockedProduct(seller, {
    warehouse,
    quantity: 1_000_000,
    nameAr: name,
    nameEn: LONG_ENGLISH_NAME,
    sku: 'W'.repeat(64),
    price: LARGE_AMOUNT,
  });

  const placeLargeOrder = () =>
    placeOrder(seller, [{ productId: product.id, qty: 1 }], {
      buyerName: name,
      buyerCity: name,
      addressText: name,
      note: name,
    });
  await advanceOrder(seller, await placeLargeOrder(), 'delivered');
  await placeLargeOrder();

  await seller.callRoute('saveBankAccount', { holder: name, iban: VALID_IBAN });
  await server.platform.callRoute('createReview', {
    externalId: randomUUID(),
    productId: product.id,
    stars: 2,
    text: name,
    buyerDisplay: name,
  });
  const ticket = await seller.callRoute('createTicket', { subject: name, category: 'other', body: name });
  await server.platform.callRoute('addAgentMessage', {
    id: ticket.id,
    externalId: randomUUID(),
    body: LONG_ENGLISH_NAME,
  });
  return seller;
}
