import { requireRecord } from '@midmak/domain/contract/errors';
import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import type { BankAccount, Withdrawal } from '@midmak/domain/contract/withdrawals';
import type { Context } from '../../context';
import { equalsEnumValue } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';

export async function findBankAccount({ db }: Context, storeId: string): Promise<BankAccount | null> {
  return (
    (await db.selectFrom('bankAccounts').selectAll().where('storeId', '=', storeId).executeTakeFirst()) ??
    null
  );
}

export async function getWithdrawal({ db }: Context, id: string): Promise<Withdrawal> {
  return requireRecord(
    await db.selectFrom('withdrawals').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

export function listWithdrawals(
  { db }: Context,
  filter: ParsedInput<'listPlatformWithdrawals'>,
): Promise<Page<Withdrawal>> {
  let query = db.selectFrom('withdrawals').selectAll();
  if (filter.storeId) query = query.where('storeId', '=', filter.storeId);
  if (filter.status) query = query.where(equalsEnumValue('status', filter.status));
  return fetchPage(query, 'withdrawals', filter);
}
