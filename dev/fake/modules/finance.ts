import { randomUUID } from 'node:crypto';
import type { FinanceSummary, LedgerEntry } from '@midmak/domain/contract/finance';
import { listDailyReleases, summarizeFinance, type NewLedgerEntry } from '@midmak/domain/rules/ledger';
import { sumMoney } from '@midmak/domain/rules/money';
import { getStoreDate } from '@midmak/domain/rules/time';
import { OPEN_WITHDRAWAL_STATUSES } from '@midmak/domain/rules/withdrawals';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore, type FakeWrite } from '../writes';

function sumAmounts(rows: readonly { amount: string }[]): string {
  return sumMoney(rows.map((row) => row.amount));
}

function listHeldEntries(context: FakeContext, storeId: string): LedgerEntry[] {
  const now = context.getNow();
  return context.db.ledgerEntries.listRows({ storeId }).filter((entry) => entry.availableAt > now);
}

export function getFinanceSummary(context: FakeContext, storeId: string): FinanceSummary {
  const { ledgerEntries, withdrawals } = context.db;
  return summarizeFinance({
    balance: sumAmounts(ledgerEntries.listRows({ storeId })),
    onHold: sumAmounts(listHeldEntries(context, storeId)),
    inWithdrawal: sumAmounts(
      OPEN_WITHDRAWAL_STATUSES.flatMap((status) => withdrawals.listRows({ storeId, status })),
    ),
  });
}

export function appendLedgerEntries(write: FakeWrite, entries: readonly NewLedgerEntry[]): void {
  const { db, storeId, now } = write;
  for (const entry of entries) {
    db.ledgerEntries.saveRow({
      id: randomUUID(),
      storeId,
      sequence: db.ledgerEntries.takeSequence(),
      orderId: null,
      orderNumber: entry.orderId ? db.orders.getRow(entry.orderId).number : null,
      withdrawalId: null,
      reason: null,
      createdAt: now,
      ...entry,
    });
    markChanged(write, 'finance', 'home');
  }
}

export const financeHandlers = {
  getFinanceSummary: (context, { caller }) => getFinanceSummary(context, caller.storeId),
  getPlatformFinanceSummary: (context, { input }) =>
    getFinanceSummary(context, context.db.stores.getRow(input.id).id),
  listLedgerEntries: ({ db }, { input, caller: { storeId } }) =>
    cutPage(db.ledgerEntries.listRows({ storeId, type: input.type }), input),

  listUpcomingReleases(context, { caller }) {
    const { currency } = context.db.stores.getRow(caller.storeId);
    const releases = listHeldEntries(context, caller.storeId).map(({ availableAt, amount }) => ({
      date: getStoreDate(availableAt, currency),
      amount,
    }));
    return { days: listDailyReleases(getStoreDate(context.getNow(), currency), releases) };
  },

  createAdjustment(context, request) {
    const { id: storeId, externalId, ...fields } = request.input;
    const externalKey = { parentId: storeId, externalId };
    const entryId = writeStore(context, request, { storeId, externalKey }, (write) =>
      appendLedgerEntries(write, [
        { ...fields, id: write.recordId, type: 'adjustment', availableAt: write.now },
      ]),
    );
    return context.db.ledgerEntries.getRow(entryId);
  },
} satisfies FakeHandlers;
