import {
  createFundedSeller,
  createReview,
  createTicket,
  orderProduct,
  requestWithdrawal,
} from '../../support/actions';
import {
  createImage,
  createStockedProduct,
  createWarehouse,
  uploadImage,
  VALID_IBAN,
} from '../../support/factories';

const SHEET = new File(['sku,name,price,unit\nCEM-1,أسمنت,20.00,bag\n'], 'products.csv');

/** Creates the record that `{id}` names. The first pattern that matches the route's path applies. */
const RECORD_FACTORIES = [
  [/refunds/, ({ seller, product }) => orderProduct(seller, product, 1000, 'delivered')],
  [/orders/, ({ seller, product }) => orderProduct(seller, product, 1000)],
  [/withdrawals/, ({ seller }) => requestWithdrawal(seller, '100.00')],
  [/products/, ({ product }) => product],
  [/stores/, ({ seller }) => seller.store],
  [/warehouses/, ({ seller }) => createWarehouse(seller)],
  [/uploads|files/, ({ seller }) => uploadImage(seller)],
  [/tickets/, ({ seller }) => createTicket(seller)],
  [/imports/, ({ seller }) => seller.callRoute('previewImport', {}, { file: SHEET })],
  [
    /bulk-edits/,
    ({ seller }) =>
      seller.callRoute('previewBulkEdit', { selection: { filter: {} }, action: { kind: 'hide' } }),
  ],
  [/reviews/, ({ seller, product }) => createReview(seller.server, product, 5)],
];

/** A store with stock and money, and by field name the values that take a request past the lookups. */
export async function createFixture(server) {
  const seller = await createFundedSeller(server, '1000.00');
  const product = await createStockedProduct(seller, { quantity: 5000 });
  const [{ warehouseId }] = product.stockLines;
  const knownValues = {
    storeId: seller.store.id,
    productId: product.id,
    productIds: product.id,
    photoId: product.photoIds[0],
    photoIds: product.photoIds[0],
    attachmentIds: (await uploadImage(seller, 'ticket')).id,
    warehouseId,
    fromWarehouseId: warehouseId,
    toWarehouseId: (await createWarehouse(seller)).id,
    orderId: null,
    proofUploadId: null,
    compareAtPrice: null,
    cursor: undefined,
    expected: product,
    expectedQuantity: 5000,
    expectedLowStockThreshold: 10,
    password: seller.credentials.password,
    refreshToken: seller.getTokens().refreshToken,
    iban: VALID_IBAN,
    crNumber: seller.store.crNumber,
    lowStock: true,
    expires: '1',
    month: '2027-01',
    encoding: 'utf-8',
  };
  return { seller, product, knownValues };
}

export async function getKnownValues(fixture, { path }) {
  const createRecord = path.includes('{id}') && RECORD_FACTORIES.find(([pattern]) => pattern.test(path))?.[1];
  const to = path.includes('withdrawals') ? 'processing' : 'accepted';
  return { ...fixture.knownValues, to, ...(createRecord && { id: (await createRecord(fixture)).id }) };
}

export async function createValidFile({ path }) {
  return path === '/imports' ? SHEET : new File([await createImage()], 'photo.png');
}
