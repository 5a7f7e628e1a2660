import { randomUUID } from 'node:crypto';
import { ApiError } from '@midmak/domain/contract/errors';
import { getProductUpdate } from '@midmak/mobile/services/offline/edits';
import { getRebasedQuantity, hasConflict } from '@midmak/mobile/services/offline/resolveConflict';
import { orderProduct } from '../../support/actions';
import { addProduct, adjustStock, countStock, deleteProduct, editFields, readConflict } from './edits';

/**
 * The steps of the two-phone property test. Each edit is logged with a `value` that no other edit has, by
 * which it is recognised in an outbox and in the server's history.
 */

function pickItem(items, index) {
  return items[index % items.length];
}

function listProductEntries(phone, { id }) {
  return phone.listEntries().filter((entry) => entry.product.id === id);
}

export function containsEdit({ product, edit }, { productId, kind, value }) {
  const lines = (getProductUpdate(edit) ?? edit.input).stockLines ?? [];
  const matches = {
    creation: edit.route === 'createProduct',
    deletion: edit.route === 'deleteProduct',
    count: lines.some((line) => line.quantity === value),
    adjustment: edit.input.note === value,
    description: edit.input.description === value,
  };
  return product.id === productId && matches[kind];
}

function logEdit({ phone, editLog }, product, fields) {
  const record = { phone, productId: product.id, ...fields };
  editLog.push(record);
  return record;
}

async function submitLoggedEdit(step, product, fields, submit) {
  const record = logEdit(step, product, fields);
  try {
    await submit();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    record.isReturnedToForm = true;
  }
}

function markDiscarded({ phone, editLog }, entries, kind) {
  for (const record of editLog) {
    if (record.phone !== phone || (kind && record.kind !== kind)) continue;
    const entry = entries.find((candidate) => containsEdit(candidate, record));
    if (entry) Object.assign(record, { isDiscarded: true, wasSent: entry.isSent });
  }
}

/** Runs `edit` on one of the products that the phone shows. */
const withProduct = (edit) => async (step) => {
  const product = pickItem(await step.phone.listProducts(), step.choice);
  if (product) await edit(step, product);
};

export const STEPS = {
  count: withProduct((step, product) => {
    const value = 1000 * (step.editLog.length + 1);
    const seenQuantity = product.stockLines[0].quantity;
    return submitLoggedEdit(step, product, { kind: 'count', value, seenQuantity }, () =>
      countStock(step.phone, product, value),
    );
  }),

  adjust: withProduct((step, product) => {
    const note = randomUUID();
    const delta = step.amount % 2 ? step.amount : -step.amount;
    return submitLoggedEdit(step, product, { kind: 'adjustment', value: note }, () =>
      adjustStock(step.phone, product, delta, { note }),
    );
  }),

  /** Every other edit also takes a SKU that only one product can have, or gives it up. */
  describe: withProduct((step, product) => {
    const description = randomUUID();
    const sku = pickItem([undefined, 'CONTESTED', undefined, description], step.amount);
    return submitLoggedEdit(step, product, { kind: 'description', value: description }, () =>
      editFields(step.phone, product, { description, sku }),
    );
  }),

  delete: withProduct((step, product) => {
    const entries = listProductEntries(step.phone, product);
    const isDiscarded = entries[0]?.edit.route === 'createProduct' && !entries[0].isSent;
    if (isDiscarded) markDiscarded(step, entries);
    return submitLoggedEdit(step, product, { kind: 'deletion', isDiscarded }, () =>
      deleteProduct(step.phone, product),
    );
  }),

  create(step) {
    const id = randomUUID();
    const stockLines = [{ warehouseId: step.warehouse.id, quantity: 100 }];
    const fields = { id, stockLines, photoColours: ['red'], sku: step.amount % 3 ? id : 'CONTESTED' };
    return submitLoggedEdit(step, fields, { kind: 'creation' }, () => addProduct(step.phone, fields));
  },

  async ship({ seller, choice, amount }) {
    const product = pickItem(await seller.listAll('listProducts', { status: 'published' }), choice);
    if (product?.availableQuantity >= amount) await orderProduct(seller, product, amount, 'shipped');
  },

  async resolve(step) {
    const entry = pickItem(step.phone.listEntries().filter(hasConflict), step.choice);
    const { conflict, chooseResolution } = entry ? await readConflict(step.phone, entry) : {};
    if (conflict?.kind === 'field') {
      const side = pickItem(['server', 'local'], step.amount);
      if (side === 'server') markDiscarded(step, [entry], conflict.path);
      await chooseResolution(side);
    } else if (conflict) {
      // Counts are multiples of 1,000, so a rebased quantity that is one would not be unique.
      const rebased = getRebasedQuantity(conflict);
      const isUsable =
        rebased > 0 && rebased % 1000 > 0 && step.editLog.every(({ value }) => value !== rebased);
      const value = pickItem([undefined, conflict.requested, isUsable ? rebased : undefined], step.amount);
      if (value !== conflict.requested) markDiscarded(step, [entry], 'count');
      if (value) logEdit(step, entry.product, { kind: 'count', value, seenQuantity: conflict.current });
      await chooseResolution(value);
    }
  },

  async discard(step) {
    const { phone, choice } = step;
    const entry = pickItem(phone.listEntries(), choice);
    if (!entry) return;
    markDiscarded(
      step,
      entry.edit.route === 'createProduct' ? listProductEntries(phone, entry.product) : [entry],
    );
    await phone.session.outbox.discardEntry(entry);
  },

  async retry({ phone, choice }) {
    const entry = pickItem(
      phone.listEntries().filter(({ error }) => error),
      choice,
    );
    if (entry) await phone.session.outbox.retryEntry(entry);
    await phone.syncNow();
  },

  /** Kills the app in the middle of a sync. */
  async restart({ phone, amount }) {
    await Promise.race([phone.killAfter(amount), phone.syncNow()]);
    await phone.restart();
  },
};
