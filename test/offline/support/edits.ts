import { randomUUID } from 'node:crypto';
import { routes } from '@midmak/domain/contract/routes';
import { applyProductCreation, createFieldUpdate } from '@midmak/domain/rules/productUpdates';
import { getProductUpdate } from '@midmak/mobile/services/offline/edits';
import { findServerProduct } from '@midmak/mobile/services/offline/mirrorReads';
import {
  listConflicts,
  resolveFieldConflict,
  resolveLineConflict,
} from '@midmak/mobile/services/offline/resolveConflict';
import { saveResolution, submitEdit } from '@midmak/mobile/services/offline/submitEdit';
import { buildStockCount } from '../../support/actions';
import { buildProductInput } from '../../support/factories';

/** Longer than the app's, so that a loaded machine does not change an outcome. */
const RESPONSE_TIMEOUT_MS = 60_000;

/** Submits an edit that is built, as on a screen, from the product that the phone shows. */
async function editShownProduct(phone, product, route, buildInput, options) {
  const shown = await phone.readProduct(product);
  return submitEdit(
    phone.session,
    shown,
    { route, input: buildInput(shown) },
    { responseTimeoutMs: RESPONSE_TIMEOUT_MS, ...options },
  );
}

export function editFields(phone, product, fields, options) {
  return editShownProduct(
    phone,
    product,
    'updateProduct',
    (shown) => createFieldUpdate(shown, fields),
    options,
  );
}

export function countStock(phone, product, quantity) {
  return editShownProduct(phone, product, 'setStockLine', (shown) => buildStockCount(shown, quantity));
}

/** Receives a positive `delta`, and writes off a negative one. */
export function adjustStock(phone, product, delta, { note = 'ملاحظة', ...options } = {}) {
  const buildInput = (shown) => ({
    productId: shown.id,
    warehouseId: shown.stockLines[0].warehouseId,
    reason: delta > 0 ? 'received' : 'written_off',
    quantity: Math.abs(delta),
    note,
  });
  return editShownProduct(phone, product, 'adjustStock', buildInput, options);
}

export function deleteProduct(phone, product) {
  return editShownProduct(phone, product, 'deleteProduct', ({ id }) => ({ id }));
}

/** Resolves with the new product. */
export async function addProduct(phone, { photoColours = [], ...fields } = {}) {
  const input = routes.createProduct.input.parse(buildProductInput({ id: randomUUID(), ...fields }));
  input.photoIds = await Promise.all(photoColours.map(phone.session.localFiles.saveFile));
  const product = applyProductCreation(input, []);
  await submitEdit(phone.session, product, { route: 'createProduct', input });
  return product;
}

/** What the conflict sheet asks about an entry. `chooseResolution` takes a side for a field, and a value for a line. */
export async function readConflict(phone, entry = phone.listEntries()[0]) {
  const serverProduct = await findServerProduct(phone.session.database, entry.product.id);
  const conflict = serverProduct && listConflicts(entry, serverProduct)[0];
  const update = getProductUpdate(entry.edit);

  async function chooseResolution(choice) {
    const resolved =
      conflict.kind === 'field'
        ? resolveFieldConflict(update, conflict, serverProduct, choice)
        : resolveLineConflict(update, conflict, choice);
    await saveResolution(phone.session, entry, resolved);
    await phone.syncNow();
  }
  return { conflict, serverProduct, update, chooseResolution };
}
