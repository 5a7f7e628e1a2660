import type { DeletionCheck } from '@midmak/domain/contract/accounts';
import {
  assertAccountDeletable,
  checkAccountDeletion,
  planSettlementTicket,
} from '@midmak/domain/rules/accounts';
import { ZERO_MONEY } from '@midmak/domain/rules/money';
import { isOpenStatus } from '@midmak/domain/rules/orders';
import { hashPassword } from '@midmak/server/modules/accounts/passwords';
import type { FakeContext, FakeHandlers } from '../context';
import { writeStore, type FakeWrite } from '../writes';
import { listStoreProducts, saveProductChanges } from './catalogue';
import { getFinanceSummary } from './finance';
import { openTicket } from './tickets';
import { assertOwnPassword, getAccount, revokeAccess } from './users';

function getDeletionCheck(context: FakeContext, storeId: string | null): DeletionCheck {
  if (!storeId) return { blockers: [], balance: ZERO_MONEY };
  const hasOpenOrders = context.db.orders.listRows({ storeId }).some((order) => isOpenStatus(order.status));
  return checkAccountDeletion(getFinanceSummary(context, storeId), hasOpenOrders);
}

function closeStore(write: FakeWrite, expectedBalance: string): void {
  const { db, storeId, now } = write;
  assertAccountDeletable(getDeletionCheck(write, storeId), expectedBalance);

  saveProductChanges(
    write,
    listStoreProducts(write, storeId).map((before) => ({ before, after: { ...before, status: 'hidden' } })),
    { reason: 'counted' },
  );
  db.bankAccountsByStore.delete(storeId);
  db.notifications.deleteRows({ storeId });
  db.tickets.deleteRows({ storeId });
  db.uploads.deleteRows({ storeId, purpose: 'ticket' });

  const { currency } = db.stores.updateRow(storeId, { closedAt: now });
  const ticket = planSettlementTicket(expectedBalance, currency);
  if (ticket) openTicket(write, ticket);
}

export const accountHandlers = {
  getAccount: (context, { caller }) => getAccount(context, caller.userId),
  checkAccountDeletion: (context, { caller }) => getDeletionCheck(context, caller.storeId),

  updateProfile(context, { input, caller }) {
    context.db.users.updateRow(caller.userId, input);
    return getAccount(context, caller.userId);
  },

  async changePassword(context, { input, caller }) {
    await assertOwnPassword(context, caller.userId, input.password);
    const passwordHash = await hashPassword(input.newPassword);
    revokeAccess(context, context.db.users.updateRow(caller.userId, { passwordHash }), caller.sessionId);
  },

  async deleteAccount(context, request) {
    const { userId, storeId } = request.caller;
    const { password, expectedBalance } = request.input;
    await assertOwnPassword(context, userId, password);
    if (storeId) writeStore(context, request, { storeId }, (write) => closeStore(write, expectedBalance));
    revokeAccess(context, context.db.users.getRow(userId));
    context.db.users.deleteRows({ id: userId });
  },
} satisfies FakeHandlers;
