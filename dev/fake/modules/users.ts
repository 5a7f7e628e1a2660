import { randomUUID } from 'node:crypto';
import type { Account } from '@midmak/domain/contract/accounts';
import { createFieldError } from '@midmak/domain/contract/errors';
import { getPasswordTokenExpiry, type PasswordMail } from '@midmak/domain/rules/accounts';
import { sendMail } from '@midmak/server/jobs/mail';
import type { JobPayloads } from '@midmak/server/jobs/queue';
import { verifyPassword } from '@midmak/server/modules/accounts/passwords';
import { derivePasswordToken } from '@midmak/server/modules/accounts/passwordTokens';
import type { FakeContext, UserRow } from '../context';
import { endUserSessions } from './sessions';

export function getAccount({ db }: FakeContext, userId: string): Account {
  const { passwordHash: _passwordHash, ...user } = db.users.getRow(userId);
  return { user, store: db.stores.listRows({ ownerUid: userId })[0] ?? null };
}

/** Makes one attempt, which the request does not wait for. */
export function queueMail(context: FakeContext, mail: JobPayloads['sendMail']): void {
  sendMail(context, mail).catch((error: Error) =>
    context.logger.warn('Mail was not sent', { reason: error.message }),
  );
}

export function issuePasswordToken(
  context: FakeContext,
  { email, language, kind }: PasswordMail,
  tokenSeed: string = randomUUID(),
): void {
  const expiresAt = getPasswordTokenExpiry(kind, context.getNow());
  context.db.passwordTokens.saveRow({
    id: derivePasswordToken(context, tokenSeed),
    email,
    language,
    expiresAt,
  });
  queueMail(context, { to: email, language, content: { kind, tokenSeed } });
}

/** Voids the user's mailed links, and ends her sessions except `keptSessionId`. */
export function revokeAccess(context: FakeContext, user: UserRow, keptSessionId?: string): void {
  context.db.passwordTokens.deleteRows({ email: user.email });
  endUserSessions(context, user.id, keptSessionId);
}

export async function assertOwnPassword(
  { db }: FakeContext,
  userId: string,
  password: string,
): Promise<void> {
  const isCorrect = await verifyPassword(db.users.getRow(userId).passwordHash, password);
  if (!isCorrect) throw createFieldError('password', 'password_incorrect');
}
