import { hash, verify } from '@node-rs/argon2';
import { createFieldError } from '@midmak/domain/contract/errors';
import type { Context } from '../../context';
import type { UserCaller } from '../../http/handlers';

/** The library's defaults are argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long for an account with no hash, so that timing does not tell which addresses are known. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Confirms a sensitive action of a signed-in user. It fails with 422, since a 401 would end her sign-in. */
export async function assertOwnPassword(
  context: Context,
  request: { caller: UserCaller; clientIp: string },
  password: string,
): Promise<void> {
  const { userId } = request.caller;
  const user = await context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  const isCorrect = await context.attemptLimiters.limitPasswordAttempts(userId, request.clientIp, () =>
    verifyPassword(user?.passwordHash, password),
  );
  if (!isCorrect) throw createFieldError('password', 'password_incorrect');
}
