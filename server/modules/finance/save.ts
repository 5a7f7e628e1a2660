import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { NewLedgerEntry } from '@midmak/domain/rules/ledger';
import { selectJsonRows } from '../../db/expressions';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';

/** The only writer of the ledger and of the store's balance, so the two cannot disagree. */
export function appendLedgerEntries(transaction: StoreTransaction, entries: readonly NewLedgerEntry[]): void {
  if (entries.length === 0) return;
  const { storeId, now } = transaction;
  const source = selectJsonRows(
    entries.map((entry) => ({ id: randomUUID(), ...entry })),
    {
      id: 'uuid',
      type: 'ledger_type',
      amount: 'numeric',
      orderId: 'uuid',
      withdrawalId: 'uuid',
      reason: 'text',
      availableAt: 'timestamptz',
    },
  );
  transaction.sendStatement(sql`
    with entries as (
      insert into ledger_entries (
        id, type, amount, order_id, withdrawal_id, reason, available_at, store_id, created_at
      )
      select source.*, ${storeId}, ${now} from ${source}
      returning amount
    )
    update stores set balance = balance + (select sum(amount) from entries) where id = ${storeId}
  `);
  markChanged(transaction, 'finance', 'home');
}
