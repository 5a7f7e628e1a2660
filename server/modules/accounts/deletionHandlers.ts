import type { DeletionCheck } from '@midmak/domain/contract/accounts';
import {
  assertAccountDeletable,
  checkAccountDeletion,
  planSettlementTicket,
} from '@midmak/domain/rules/accounts';
import { ZERO_MONEY } from '@midmak/domain/rules/money';
import type { Context, ModuleHandlers } from '../../context';
import { writeOnce } from '../../writes/idempotency';
import { writeStore, type StoreTransaction } from '../../writes/storeWrite';
import { getFinanceSummary } from '../finance/queries';
import { hasOpenOrders } from '../orders/openOrders';
import { announceProductChanges } from '../products/save';
import { openTicket } from '../tickets/save';
import { deleteAttachmentRows, deleteUploadFiles } from '../uploads/cleanup';
import { assertOwnPassword } from './passwords';
import { deleteUserPasswordTokens } from './passwordTokens';
import { deleteUserSessions } from './sessions';

async function getDeletionCheck(context: Context, storeId: string | null): Promise<DeletionCheck> {
  if (!storeId) return { blockers: [], balance: ZERO_MONEY };
  return checkAccountDeletion(
    await getFinanceSummary(context, storeId),
    await hasOpenOrders(context, storeId),
  );
}

/** Hides the products and erases the seller's own records. Orders, ledger and withdrawals stay. */
async function closeStore(transaction: StoreTransaction, balance: string): Promise<void> {
  const { db, storeId, store, now } = transaction;
  const hiddenProducts = await db
    .updateTable('products')
    .set({
      status: 'hidden',
      displayStatus: 'hidden',
      isLowStock: false,
      revision: store.revision,
      updatedAt: now,
    })
    .where('storeId', '=', storeId)
    .where('deletedAt', 'is', null)
    .where('displayStatus', '!=', 'hidden')
    .returning('id')
    .execute();
  announceProductChanges(
    transaction,
    hiddenProducts.map((product) => product.id),
  );

  for (const table of ['bankAccounts', 'notifications', 'tickets'] as const) {
    await db.deleteFrom(table).where('storeId', '=', storeId).execute();
  }
  await db.updateTable('stores').set({ closedAt: now }).where('id', '=', storeId).execute();

  const ticket = planSettlementTicket(balance, store.currency);
  if (ticket) await openTicket(transaction, ticket);
}

/** Resolves with the ids of the ended sessions. */
async function eraseUser(context: Context, userId: string): Promise<string[]> {
  await deleteUserPasswordTokens(context, userId);
  await context.db
    .updateTable('users')
    .set({ email: null, name: '', passwordHash: null })
    .where('id', '=', userId)
    .execute();
  return deleteUserSessions(context, userId, null);
}

export const deletionHandlers = {
  checkAccountDeletion: (context, { caller }) => getDeletionCheck(context, caller.storeId),

  async deleteAccount(context, request) {
    const { userId, storeId } = request.caller;
    await assertOwnPassword(context, request, request.input.password);

    let endedSessionIds: string[] = [];
    let attachmentIds: string[] = [];
    if (storeId) {
      await writeStore(context, request, { storeId }, async (transaction) => {
        const check = await getDeletionCheck(transaction, storeId);
        assertAccountDeletable(check, request.input.expectedBalance);
        await closeStore(transaction, check.balance);
        attachmentIds = await deleteAttachmentRows(transaction);
        endedSessionIds = await eraseUser(transaction, userId);
      });
    } else {
      await writeOnce(context, request, async ({ db }) => {
        endedSessionIds = await eraseUser({ ...context, db }, userId);
      });
    }
    context.live.disconnectSessions(endedSessionIds);
    for (const id of attachmentIds) await deleteUploadFiles(context, id);
  },
} satisfies ModuleHandlers;
