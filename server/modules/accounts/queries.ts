import type { Selectable } from 'kysely';
import type { Account, User } from '@midmak/domain/contract/accounts';
import { ApiError } from '@midmak/domain/contract/errors';
import type { Context } from '../../context';
import type { Users } from '../../db/schema.generated';
import { findStoreByOwner } from '../stores/queries';

export function findUserByEmail({ db }: Context, email: string): Promise<Selectable<Users> | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function getUser({ db }: Context, id: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['email', 'name', 'language'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!user?.email) throw new ApiError('unauthorized');
  return { ...user, id, email: user.email };
}

export async function getAccount(context: Context, userId: string): Promise<Account> {
  return { user: await getUser(context, userId), store: await findStoreByOwner(context, userId) };
}
