import { jest } from '@jest/globals';
import { readStockLine } from '../../support/actions';
import { setUpServer } from '../../support/backends';
import { createSeller, createStockedProduct, createWarehouse } from '../../support/factories';
import { startPhone, stopPhones } from './phone';

/** Runs a server for a test file, and stops each test's phones. */
export function setUpOfflineServer() {
  afterEach(stopPhones);
  afterEach(() => jest.restoreAllMocks());
  return setUpServer();
}

/** A store whose products have 100 bags each at 15.00, and a phone that has synced it. */
export async function openStore(server, productCount = 1) {
  const seller = await createSeller(server);
  const warehouse = await createWarehouse(seller);
  const products = await Promise.all(
    Array.from({ length: productCount }, () => createStockedProduct(seller, { warehouse })),
  );

  return {
    seller,
    warehouse,
    products,
    product: products[0],
    phone: await startPhone(seller),
    readQuantities: () =>
      Promise.all(products.map(async (product) => (await readStockLine(seller, product)).quantity)),
    /** The movements since the products were created, oldest first, as `[reason, quantityAfter]`. */
    async listMovements() {
      const movements = (await seller.listAll('listStockMovements')).filter(
        ({ reason }) => reason !== 'created',
      );
      return movements.reverse().map(({ reason, quantityAfter }) => [reason, quantityAfter]);
    },
  };
}
