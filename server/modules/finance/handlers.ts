import type { ModuleHandlers } from '../../context';
import { writeStore } from '../../writes/storeWrite';
import { getStore } from '../stores/queries';
import {
  getFinanceSummary,
  getLedgerEntry,
  getStatement,
  listLedgerEntries,
  listUpcomingReleases,
} from './queries';
import { appendLedgerEntries } from './save';

export const financeHandlers = {
  getFinanceSummary: (context, { caller }) => getFinanceSummary(context, caller.storeId),
  getPlatformFinanceSummary: (context, { input }) => getFinanceSummary(context, input.id),
  listLedgerEntries: (context, { input, caller }) => listLedgerEntries(context, caller.storeId, input),

  async listUpcomingReleases(context, { caller }) {
    return { days: await listUpcomingReleases(context, await getStore(context, caller.storeId)) };
  },

  async getStatement(context, { input, caller }) {
    return getStatement(context, await getStore(context, caller.storeId), input.month);
  },

  async createAdjustment(context, request) {
    const { id: storeId, externalId, amount, reason } = request.input;
    const target = { storeId, externalKey: { parentId: storeId, externalId } };
    const entryId = await writeStore(context, request, target, (transaction) =>
      appendLedgerEntries(transaction, [
        { id: transaction.recordId, type: 'adjustment', amount, reason, availableAt: transaction.now },
      ]),
    );
    return getLedgerEntry(context, storeId, entryId);
  },
} satisfies ModuleHandlers;
