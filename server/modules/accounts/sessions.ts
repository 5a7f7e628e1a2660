import { randomUUID } from 'node:crypto';
import type { Tokens } from '@midmak/domain/contract/accounts';
import { ApiError } from '@midmak/domain/contract/errors';
import { addHours } from '@midmak/domain/rules/time';
import type { Context } from '../../context';
import { createBatchLoader, type BatchLoader } from '../../db/batchLoader';
import type { Database } from '../../db/database';
import { isAnyOf } from '../../db/expressions';
import { precompileQuery } from '../../db/precompile';
import type { UserCaller } from '../../http/handlers';
import { verifyAccessToken } from './accessTokens';
import {
  issueTokens,
  parseSessionId,
  SESSION_IDLE_DAYS,
  verifyRefreshToken,
  type TokenSource,
} from './refreshTokens';

const selectCallers = precompileQuery<{ sessionIds: string[] }>()((db, param) =>
  db
    .selectFrom('sessions')
    .select((eb) => [
      'id as sessionId',
      'userId',
      eb.selectFrom('stores').select('stores.id').whereRef('ownerUid', '=', 'userId').as('storeId'),
    ])
    .where(isAnyOf('sessions.id', param('sessionIds'))),
);

export function createCallerLoader(db: Database): BatchLoader<UserCaller> {
  return createBatchLoader(async (sessionIds) => {
    const callers = await selectCallers(db, { sessionIds });
    return new Map(callers.map((caller) => [caller.sessionId, caller]));
  });
}

/** Reads the session on every request, so that a sign-out holds at once on all instances. */
export async function authenticateUser(context: Context, accessToken: string): Promise<UserCaller> {
  const caller = await context.findCaller(verifyAccessToken(context, accessToken));
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}

/** Rejects if the session has ended since the request was authenticated, and keeps it until the commit. */
export async function lockSession(transaction: Database, sessionId: string): Promise<void> {
  const session = await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthorized');
}

function getExpiry(context: Context): string {
  return addHours(context.getNow(), SESSION_IDLE_DAYS * 24);
}

async function findTokenSource(context: Context, refreshToken: string): Promise<TokenSource | undefined> {
  const id = parseSessionId(refreshToken);
  if (!id) return undefined;
  const session = await context.db
    .selectFrom('sessions')
    .select(['id', 'salt'])
    .where('id', '=', id)
    .where('expiresAt', '>', context.getNow())
    .executeTakeFirst();
  return session && verifyRefreshToken(context, refreshToken, session);
}

/** Starts no session if the password has changed since `passwordHash` was read. */
export function startSession(
  context: Context,
  userId: string,
  passwordHash: string,
): Promise<Required<Tokens>> {
  return context.runTransaction(async ({ db }) => {
    const user = await db
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .forShare()
      .executeTakeFirst();
    if (user?.passwordHash !== passwordHash) throw new ApiError('invalid_credentials');
    const source = { id: randomUUID(), salt: randomUUID(), generation: 0 };
    await db
      .insertInto('sessions')
      .values({ ...source, userId, expiresAt: getExpiry(context) })
      .execute();
    return issueTokens(context, source);
  });
}

async function deleteSession(context: Context, sessionId: string): Promise<void> {
  await context.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  context.live.disconnectSessions([sessionId]);
}

/** A repeat gives the same successor until that successor is used. A reuse after that ends the session. */
export async function rotateSession(context: Context, refreshToken: string): Promise<Required<Tokens>> {
  const source = await findTokenSource(context, refreshToken);
  if (!source) throw new ApiError('unauthorized');

  const generation = source.generation + 1;
  const { numUpdatedRows } = await context.db
    .updateTable('sessions')
    .set({ generation, expiresAt: getExpiry(context) })
    .where('id', '=', source.id)
    .where('generation', '<=', generation)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    await deleteSession(context, source.id);
    throw new ApiError('unauthorized');
  }
  return issueTokens(context, { ...source, generation });
}

export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const source = await findTokenSource(context, refreshToken);
  if (source) await deleteSession(context, source.id);
}

/** Resolves with the deleted ids, whose sockets the caller disconnects after its commit. */
export async function deleteUserSessions(
  context: Context,
  userId: string,
  keptSessionId: string | null,
): Promise<string[]> {
  const sessions = await context.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  return sessions.map((session) => session.id);
}
