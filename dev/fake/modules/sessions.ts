import { randomUUID } from 'node:crypto';
import type { Tokens } from '@midmak/domain/contract/accounts';
import { ApiError } from '@midmak/domain/contract/errors';
import type { UserCaller } from '@midmak/server/http/handlers';
import { verifyAccessToken } from '@midmak/server/modules/accounts/accessTokens';
import {
  issueTokens,
  parseSessionId,
  verifyRefreshToken,
  type TokenSource,
} from '@midmak/server/modules/accounts/refreshTokens';
import type { FakeContext, SessionRow } from '../context';

/** The test user's access token. It never expires, and stands for her newest session. */
export const FIXED_ACCESS_TOKEN = 'fake-access-token';

function isTestUserSession({ db, testUserEmail }: FakeContext, session: SessionRow): boolean {
  return db.users.getRow(session.userId).email === testUserEmail;
}

export async function authenticateUser(context: FakeContext, accessToken: string): Promise<UserCaller> {
  const { sessions, stores } = context.db;
  const session =
    accessToken === FIXED_ACCESS_TOKEN
      ? sessions.listRows().findLast((row) => isTestUserSession(context, row))
      : sessions.findRow(verifyAccessToken(context, accessToken));
  if (!session) throw new ApiError('unauthorized');

  const [store] = stores.listRows({ ownerUid: session.userId });
  return { sessionId: session.id, userId: session.userId, storeId: store?.id ?? null };
}

function issueSessionTokens(context: FakeContext, session: SessionRow): Required<Tokens> {
  const tokens = issueTokens(context, session);
  return isTestUserSession(context, session) ? { ...tokens, accessToken: FIXED_ACCESS_TOKEN } : tokens;
}

export function startSession(context: FakeContext, userId: string): Required<Tokens> {
  const session = context.db.sessions.saveRow({
    id: randomUUID(),
    salt: randomUUID(),
    generation: 0,
    userId,
  });
  return issueSessionTokens(context, session);
}

function findTokenSource(context: FakeContext, refreshToken: string): TokenSource | undefined {
  const session = context.db.sessions.findRow(parseSessionId(refreshToken) ?? '');
  return session && verifyRefreshToken(context, refreshToken, session);
}

function deleteSession({ db, live }: FakeContext, id: string): void {
  db.sessions.deleteRows({ id });
  live.disconnectSessions([id]);
}

export function rotateSession(context: FakeContext, refreshToken: string): Required<Tokens> {
  const { sessions } = context.db;
  const source = findTokenSource(context, refreshToken);
  if (!source) throw new ApiError('unauthorized');

  const generation = source.generation + 1;
  if (sessions.getRow(source.id).generation > generation) {
    deleteSession(context, source.id);
    throw new ApiError('unauthorized');
  }
  return issueSessionTokens(context, sessions.updateRow(source.id, { generation }));
}

export function endSession(context: FakeContext, refreshToken: string): void {
  const source = findTokenSource(context, refreshToken);
  if (source) deleteSession(context, source.id);
}

export function endUserSessions(context: FakeContext, userId: string, keptSessionId?: string): void {
  for (const { id } of context.db.sessions.listRows({ userId })) {
    if (id !== keptSessionId) deleteSession(context, id);
  }
}
