import { randomUUID } from 'node:crypto';
import type { Language } from '@midmak/domain/contract/accounts';
import { createFieldError } from '@midmak/domain/contract/errors';
import { addHours } from '@midmak/domain/rules/time';
import type { Context } from '../../context';
import { hashSha256, signText } from '../../crypto';
import { queueJob } from '../../jobs/queue';

const LIFETIME_HOURS = { welcome: 72, password_reset: 2 };

interface Recipient {
  email: string;
  language: Language;
}

export function derivePasswordToken(context: Context, tokenSeed: string): string {
  return signText(context.settings.authSecret, 'password-token', tokenSeed);
}

/** Stores the token's hash and queues its mail. `context.db` must be a transaction. */
export async function issuePasswordToken(
  context: Context,
  { email, language }: Recipient,
  kind: keyof typeof LIFETIME_HOURS,
  tokenSeed: string = randomUUID(),
): Promise<string> {
  const token = derivePasswordToken(context, tokenSeed);
  const expiresAt = addHours(context.getNow(), LIFETIME_HOURS[kind]);
  await context.db
    .insertInto('passwordTokens')
    .values({ tokenHash: hashSha256(token), email, language, expiresAt })
    .execute();
  await queueJob(context.db, 'sendMail', { to: email, language, content: { kind, tokenSeed } });
  return token;
}

export async function getTokenRecipient(context: Context, token: string): Promise<Recipient> {
  const recipient = await context.db
    .selectFrom('passwordTokens')
    .select(['email', 'language'])
    .where('tokenHash', '=', hashSha256(token))
    .where('expiresAt', '>', context.getNow())
    .executeTakeFirst();
  if (!recipient) throw createFieldError('token', 'token_invalid');
  return recipient;
}

/** Deletes every token of the address, and fails if a concurrent request has already used `token`. */
export async function consumePasswordToken(context: Context, token: string, email: string): Promise<void> {
  const deleted = await context.db
    .deleteFrom('passwordTokens')
    .where('email', '=', email)
    .returning('tokenHash')
    .execute();
  const tokenHash = hashSha256(token);
  if (!deleted.some((row) => row.tokenHash === tokenHash)) throw createFieldError('token', 'token_invalid');
}

export async function deleteUserPasswordTokens({ db }: Context, userId: string): Promise<void> {
  await db
    .deleteFrom('passwordTokens')
    .where('email', '=', db.selectFrom('users').select('email').where('id', '=', userId))
    .execute();
}
