import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { requireRecord } from '@midmak/domain/contract/errors';
import type { DailyRelease, FinanceSummary, LedgerEntry, Statement } from '@midmak/domain/contract/finance';
import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import type { Store } from '@midmak/domain/contract/stores';
import { buildStatement, listDailyReleases, summarizeFinance } from '@midmak/domain/rules/ledger';
import { addMonths, getPeriodStart, getStoreDate } from '@midmak/domain/rules/time';
import type { Context } from '../../context';
import { equalsEnumValue } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';
import type { DB } from '../../db/schema.generated';

function selectLedgerEntries(
  { db }: Context,
  storeId: string,
): SelectQueryBuilder<DB, 'ledgerEntries', LedgerEntry> {
  return db
    .selectFrom('ledgerEntries')
    .select(['id', 'storeId', 'type', 'amount', 'orderId', 'withdrawalId', 'reason'])
    .select(['sequence', 'availableAt', 'createdAt'])
    .select((eb) =>
      eb.selectFrom('orders').select('number').whereRef('orders.id', '=', 'orderId').as('orderNumber'),
    )
    .where('storeId', '=', storeId);
}

/** Whole days come from the daily totals, so the entries of one day are read at most. */
function sumAvailableAfter(storeId: string, time: string): RawBuilder<string> {
  const dayEnd = sql`date_trunc('day', ${time}::timestamptz, 'UTC') + interval '24 hours'`;
  return sql`(select coalesce(sum(amount), 0) from (
    select amount from ledger_entries
    where store_id = ${storeId} and available_at > ${time} and available_at < ${dayEnd}
    union all
    select available_amount from daily_ledger_totals where store_id = ${storeId} and day_start >= ${dayEnd}
  ) as amounts)`;
}

function sumCreatedBefore(storeId: string, time: string): RawBuilder<string> {
  const dayStart = sql`date_trunc('day', ${time}::timestamptz, 'UTC')`;
  return sql`(select coalesce(sum(amount), 0.00) from (
    select amount from ledger_entries
    where store_id = ${storeId} and created_at >= ${dayStart} and created_at < ${time}
    union all
    select created_amount from daily_ledger_totals where store_id = ${storeId} and day_start < ${dayStart}
  ) as amounts)`;
}

/** One statement, so that the three totals come from one snapshot. */
export async function getFinanceSummary(context: Context, storeId: string): Promise<FinanceSummary> {
  const { rows } = await sql<Pick<FinanceSummary, 'balance' | 'onHold' | 'inWithdrawal'>>`
    select
      balance,
      ${sumAvailableAfter(storeId, context.getNow())} as on_hold,
      (select coalesce(sum(amount), 0) from withdrawals
        where store_id = stores.id and status in ('requested', 'processing')) as in_withdrawal
    from stores where id = ${storeId}
  `.execute(context.db);
  return summarizeFinance(requireRecord(rows[0]));
}

export async function getLedgerEntry(context: Context, storeId: string, id: string): Promise<LedgerEntry> {
  return requireRecord(await selectLedgerEntries(context, storeId).where('id', '=', id).executeTakeFirst());
}

export function listLedgerEntries(
  context: Context,
  storeId: string,
  input: ParsedInput<'listLedgerEntries'>,
): Promise<Page<LedgerEntry>> {
  const query = selectLedgerEntries(context, storeId);
  return fetchPage(
    input.type ? query.where(equalsEnumValue('type', input.type)) : query,
    'ledgerEntries',
    input,
  );
}

export async function listUpcomingReleases(context: Context, store: Store): Promise<DailyRelease[]> {
  const now = context.getNow();
  const { rows } = await sql<DailyRelease>`
    select (available_at at time zone ${store.timeZone})::date as date, sum(amount) as amount
    from ledger_entries
    where store_id = ${store.id} and available_at > ${now}
    group by 1
  `.execute(context.db);
  return listDailyReleases(getStoreDate(now, store.currency), rows);
}

export async function getStatement(context: Context, store: Store, month: string): Promise<Statement> {
  const monthStart = getPeriodStart(month, store.currency);
  const monthEnd = getPeriodStart(addMonths(month, 1), store.currency);
  const { openingBalance } = await context.db
    .selectNoFrom(sumCreatedBefore(store.id, monthStart).as('openingBalance'))
    .executeTakeFirstOrThrow();
  const entries = await selectLedgerEntries(context, store.id)
    .where('createdAt', '>=', monthStart)
    .where('createdAt', '<', monthEnd)
    .orderBy('createdAt')
    .orderBy('sequence')
    .execute();
  return buildStatement(month, openingBalance, entries);
}
