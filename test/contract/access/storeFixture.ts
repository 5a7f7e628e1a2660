import { createFundedSeller, createReview, createTicket, orderProduct } from '../../support/actions';
import {
  adjustBalance,
  advanceOrder,
  createImage,
  createProduct,
  createUser,
  createWarehouse,
  uploadImage,
  VALID_IBAN,
} from '../../support/factories';

export const FIXTURE_TIME = '2027-01-08T10:00:00.000Z';

function createSheet(label) {
  return new File([`sku,name,price,unit\n${label},${label},20,bag\n`], 'products.csv');
}

const RECORD_FACTORIES = {
  warehouse: ({ seller, label }) => createWarehouse(seller, { name: label }),
  emptyWarehouse: ({ seller, label }) => createWarehouse(seller, { name: `${label} 2` }),
  photo: ({ seller }) => uploadImage(seller, 'product'),
  proof: ({ seller }) => uploadImage(seller, 'proof'),
  attachment: ({ seller }) => uploadImage(seller, 'ticket'),
  ticket: ({ seller, label }) => createTicket(seller, { subject: label }),
  import: ({ seller, label }) => seller.callRoute('previewImport', {}, { file: createSheet(label) }),
  order: async ({ seller, getRecord }) => orderProduct(seller, await getRecord('product'), 1),
  review: async ({ seller, getRecord }) => createReview(seller.server, await getRecord('product'), 4),

  async product({ seller, label, getRecord }) {
    const stockLines = [
      { warehouseId: (await getRecord('warehouse')).id, quantity: 1 },
      { warehouseId: (await getRecord('emptyWarehouse')).id, quantity: 0 },
    ];
    const photoIds = [(await getRecord('photo')).id];
    return createProduct(seller, { nameAr: label, status: 'published', photoIds, stockLines });
  },

  async notification({ seller, getRecord }) {
    await getRecord('review');
    return (await seller.listAll('listNotifications'))[0];
  },

  async bulkEdit({ seller, getRecord }) {
    const selection = { productIds: [(await getRecord('product')).id] };
    return seller.callRoute('previewBulkEdit', { selection, action: { kind: 'hide' } });
  },
};

/** A store with one record of each kind, created on first use. Their texts contain `label`. */
export async function createStoreFixture(server, label) {
  const records = {};
  const fixture = {
    label,
    seller: await createFundedSeller(server, '300.00'),
    getRecord: (kind) => (records[kind] ??= RECORD_FACTORIES[kind](fixture)),
  };
  return fixture;
}

export async function createFilledStoreFixture(server, label) {
  const fixture = await createStoreFixture(server, label);
  await Promise.all(Object.keys(RECORD_FACTORIES).map(fixture.getRecord));
  return fixture;
}

const STORE_FIELDS = { crNumber: '1010123456' };
const MONTH_FIELDS = { month: FIXTURE_TIME.slice(0, 7) };

/**
 * What a route needs beyond its schema in order to succeed on a fixture: `fields` of the input, a `file`,
 * another `client`, or a record in another state.
 */
export const ROUTE_PREPARATIONS = {
  createStore: async ({ seller }) => ({ client: await createUser(seller.server), fields: STORE_FIELDS }),
  updateStore: () => ({ fields: STORE_FIELDS }),
  getStatement: () => ({ fields: MONTH_FIELDS }),
  exportStatement: () => ({ fields: MONTH_FIELDS }),
  createUpload: async () => ({ file: new File([await createImage()], 'photo.png') }),
  previewImport: () => ({ file: createSheet('sheet') }),
  // Here `id` is the id to give to the new record, and refers to none.
  createProduct: () => ({ fields: { id: undefined } }),
  deleteStockLine: () => ({ fields: { warehouseId: '<emptyWarehouse>' } }),
  moveOrderItem: () => ({ fields: { itemIndex: 0 } }),
  saveBankAccount: () => ({ fields: { iban: VALID_IBAN } }),
  requestWithdrawal: () => ({ fields: { iban: VALID_IBAN } }),
  changePassword: ({ seller }) => ({ fields: { ...seller.credentials, newPassword: 'a new password' } }),

  async transitionOrder({ seller, getRecord }) {
    await advanceOrder(seller, await getRecord('order'), 'shipped');
    return { fields: { expectedFrom: 'shipped', to: 'delivered' } };
  },

  async deleteProduct({ seller, getRecord }) {
    await advanceOrder(seller, await getRecord('order'), 'delivered');
  },

  async undoBulkEdit({ seller, getRecord }) {
    await seller.callRoute('applyBulkEdit', { id: (await getRecord('bulkEdit')).id });
  },

  async deleteAccount({ seller }) {
    await adjustBalance(seller, '-300.00');
    return { fields: { ...seller.credentials, expectedBalance: '0.00' } };
  },
};
