import { requireRecord } from '@midmak/domain/contract/errors';
import { planIbanChangeMail } from '@midmak/domain/rules/iban';
import { describeWithdrawalResult } from '@midmak/domain/rules/notifications';
import { planWithdrawalRequest, planWithdrawalTransition } from '@midmak/domain/rules/withdrawals';
import type { ModuleHandlers } from '../../context';
import { queueJob } from '../../jobs/queue';
import { queueWebhook } from '../../jobs/webhooks';
import { markChanged, writeStore } from '../../writes/storeWrite';
import { assertOwnPassword } from '../accounts/passwords';
import { getUser } from '../accounts/queries';
import { getFinanceSummary } from '../finance/queries';
import { appendLedgerEntries } from '../finance/save';
import { createNotifications } from '../notifications/save';
import { findBankAccount, getWithdrawal, listWithdrawals } from './queries';

export const withdrawalHandlers = {
  getBankAccount: (context, { caller }) => findBankAccount(context, caller.storeId),
  listWithdrawals: (context, { input, caller }) =>
    listWithdrawals(context, { ...input, storeId: caller.storeId }),
  listPlatformWithdrawals: (context, { input }) => listWithdrawals(context, input),
  getPlatformWithdrawal: (context, { input }) => getWithdrawal(context, input.id),

  async saveBankAccount(context, request) {
    const { holder, iban, password } = request.input;
    const { storeId, userId } = request.caller;
    if (password) await assertOwnPassword(context, request, password);

    await writeStore(context, request, request.caller, async (transaction) => {
      const content = planIbanChangeMail(await findBankAccount(transaction, storeId), request.input);
      if (content) {
        const { email, language } = await getUser(transaction, userId);
        await queueJob(transaction.db, 'sendMail', { to: email, language, content });
      }
      await transaction.db
        .insertInto('bankAccounts')
        .values({ storeId, holder, iban })
        .onConflict((conflict) => conflict.column('storeId').doUpdateSet({ holder, iban }))
        .execute();
      markChanged(transaction, 'finance');
    });
    return requireRecord(await findBankAccount(context, storeId));
  },

  async requestWithdrawal(context, request) {
    const id = await writeStore(context, request, request.caller, async (transaction) => {
      const { db, storeId, now, recordId } = transaction;
      const summary = await getFinanceSummary(transaction, storeId);
      const fields = planWithdrawalRequest(
        summary,
        await findBankAccount(transaction, storeId),
        request.input,
      );
      await db
        .insertInto('withdrawals')
        .values({ ...fields, id: recordId, storeId, createdAt: now })
        .execute();
      queueWebhook(transaction, 'withdrawal.requested', {
        withdrawalId: recordId,
        amount: fields.amount,
      });
      markChanged(transaction, 'finance', 'home');
    });
    return getWithdrawal(context, id);
  },

  async transitionWithdrawal(context, request) {
    const { id, to, reason } = request.input;
    const { storeId } = await getWithdrawal(context, id);
    await writeStore(context, request, { storeId }, async (transaction) => {
      const summary = await getFinanceSummary(transaction, storeId);
      const withdrawal = await getWithdrawal(transaction, id);
      const ledgerEntries = planWithdrawalTransition(withdrawal, summary, request.input);
      await transaction.db
        .updateTable('withdrawals')
        .set({ status: to, reason })
        .where('id', '=', id)
        .execute();
      appendLedgerEntries(transaction, ledgerEntries);
      createNotifications(transaction, describeWithdrawalResult({ ...withdrawal, status: to }));
      markChanged(transaction, 'finance', 'home');
    });
    return getWithdrawal(context, id);
  },
} satisfies ModuleHandlers;
