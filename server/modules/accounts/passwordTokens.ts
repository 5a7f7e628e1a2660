import { randomUUID } from 'node:crypto';
import { createFieldError } from '@midmak/domain/contract/errors';
import { getPasswordTokenExpiry, type PasswordMail } from '@midmak/domain/rules/accounts';
import type { Context, SigningContext } from '../../context';
import { hashSha256, signText } from '../../crypto';
import { queueJob } from '../../jobs/queue';

type Recipient = Omit<PasswordMail, 'kind'>;

export function derivePasswordToken(context: SigningContext, tokenSeed: string): string {
  return signText(context.settings.authSecret, 'password-token', tokenSeed);
}

/** Stores the token's hash and queues its mail. `context.db` must be a transaction. */
export async function issuePasswordToken(
  context: Context,
  { email, language, kind }: PasswordMail,
  tokenSeed: string = randomUUID(),
): Promise<void> {
  const token = derivePasswordToken(context, tokenSeed);
  const expiresAt = getPasswordTokenExpiry(kind, context.getNow());
  await context.db
    .insertInto('passwordTokens')
    .values({ tokenHash: hashSha256(token), email, language, expiresAt })
    .execute();
  await queueJob(context.db, 'sendMail', { to: email, language, content: { kind, tokenSeed } });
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
