import { requireRecord } from '@midmak/domain/contract/errors';
import type { BankAccount } from '@midmak/domain/contract/withdrawals';
import { planIbanChangeMail } from '@midmak/domain/rules/iban';
import { describeWithdrawalResult } from '@midmak/domain/rules/notifications';
import { planWithdrawalRequest, planWithdrawalTransition } from '@midmak/domain/rules/withdrawals';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore } from '../writes';
import { appendLedgerEntries, getFinanceSummary } from './finance';
import { createNotifications } from './notifications';
import { assertOwnPassword, queueMail } from './users';

function findBankAccount({ db }: FakeContext, storeId: string): BankAccount | null {
  return db.bankAccountsByStore.get(storeId) ?? null;
}

export const withdrawalHandlers = {
  getBankAccount: (context, { caller }) => findBankAccount(context, caller.storeId),
  listWithdrawals: ({ db }, { input, caller: { storeId } }) =>
    cutPage(db.withdrawals.listRows({ storeId }), input),
  listPlatformWithdrawals: ({ db }, { input }) =>
    cutPage(db.withdrawals.listRows({ storeId: input.storeId, status: input.status }), input),
  getPlatformWithdrawal: ({ db }, { input }) => db.withdrawals.getRow(input.id),

  async saveBankAccount(context, request) {
    const { password, ...fields } = request.input;
    const { storeId, userId } = request.caller;
    if (password) await assertOwnPassword(context, userId, password);

    writeStore(context, request, request.caller, (write) => {
      const content = planIbanChangeMail(findBankAccount(write, storeId), request.input);
      const { email, language } = write.db.users.getRow(userId);
      if (content) queueMail(write, { to: email, language, content });
      write.db.bankAccountsByStore.set(storeId, { ...fields, storeId });
      markChanged(write, 'finance');
    });
    return requireRecord(findBankAccount(context, storeId));
  },

  requestWithdrawal(context, request) {
    const { withdrawals } = context.db;
    const id = writeStore(context, request, request.caller, (write) => {
      const { storeId, now, recordId } = write;
      const fields = planWithdrawalRequest(
        getFinanceSummary(write, storeId),
        findBankAccount(write, storeId),
        request.input,
      );
      const sequence = withdrawals.takeSequence();
      withdrawals.saveRow({ ...fields, id: recordId, storeId, sequence, reason: null, createdAt: now });
      markChanged(write, 'finance', 'home');
    });
    return withdrawals.getRow(id);
  },

  transitionWithdrawal(context, request) {
    const { withdrawals } = context.db;
    const { id, to, reason } = request.input;
    const before = withdrawals.getRow(id);
    writeStore(context, request, before, (write) => {
      const summary = getFinanceSummary(write, write.storeId);
      appendLedgerEntries(write, planWithdrawalTransition(before, summary, request.input));
      createNotifications(write, describeWithdrawalResult(withdrawals.updateRow(id, { status: to, reason })));
      markChanged(write, 'finance', 'home');
    });
    return withdrawals.getRow(id);
  },
} satisfies FakeHandlers;
