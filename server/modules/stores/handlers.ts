import { ApiError } from '@midmak/domain/contract/errors';
import { planStoreSave } from '@midmak/domain/rules/stores';
import type { ModuleHandlers } from '../../context';
import { writeOnce } from '../../writes/idempotency';
import { markChanged, writeStore } from '../../writes/storeWrite';
import { getStore, listStores } from './queries';

export const storeHandlers = {
  getStore: (context, { caller }) => getStore(context, caller.storeId),
  getPlatformStore: (context, { input }) => getStore(context, input.id),
  listPlatformStores: (context, { input }) => listStores(context, input),

  async createStore(context, request) {
    const fields = planStoreSave(null, request.input);
    const storeId = await writeOnce(context, request, async ({ db }, id) => {
      const inserted = await db
        .insertInto('stores')
        .values({ ...fields, id, ownerUid: request.caller.userId, createdAt: context.getNow() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!inserted) throw new ApiError('store_exists');
    });
    return getStore(context, storeId);
  },

  async updateStore(context, request) {
    await writeStore(context, request, request.caller, async (transaction) => {
      const fields = planStoreSave(transaction.store.currency, request.input);
      await transaction.db.updateTable('stores').set(fields).where('id', '=', transaction.storeId).execute();
      markChanged(transaction, 'account');
    });
    return getStore(context, request.caller.storeId);
  },
} satisfies ModuleHandlers;
