import type { Tokens } from '@midmak/domain/contract/accounts';
import { ApiError } from '@midmak/domain/contract/errors';
import type { Context, ModuleHandlers } from '../../context';
import type { ApiRequest } from '../../http/handlers';
import { hashPassword, verifyPassword } from './passwords';
import { consumePasswordToken, getTokenRecipient, issuePasswordToken } from './passwordTokens';
import { findUserByEmail, getAccount } from './queries';
import { deleteUserSessions, endSession, rotateSession, SESSION_IDLE_DAYS, startSession } from './sessions';

/** With `cookie`, the refresh token travels as a cookie and is left out of the body. */
function deliverTokens(
  request: ApiRequest<'signIn' | 'confirmPasswordReset' | 'refreshTokens'>,
  tokens: Required<Tokens>,
): Tokens {
  if (!request.input.cookie) return tokens;
  request.refreshCookie.write(tokens.refreshToken, SESSION_IDLE_DAYS);
  return { accessToken: tokens.accessToken };
}

function readRefreshToken({ input, refreshCookie }: ApiRequest<'refreshTokens' | 'signOut'>): string {
  return (input.cookie ? refreshCookie.read() : input.refreshToken) ?? '';
}

async function mailPasswordLink(
  context: Context,
  request: ApiRequest<'signUp' | 'requestPasswordReset'>,
): Promise<void> {
  const { email } = request.input;
  const user = await findUserByEmail(context, email);
  const isMailDue = user !== undefined || request.routeName === 'signUp';
  // A reset for an unknown address sends nothing, so it must not use up that address's mails.
  const isAllowed = await context.attemptLimiters.reserveMail(isMailDue ? email : '', request.clientIp);
  if (!isMailDue || !isAllowed) return;

  const language = request.input.language ?? user?.language ?? 'ar';
  const kind = user?.passwordHash ? 'password_reset' : 'welcome';
  await context.db
    .transaction()
    .execute((db) => issuePasswordToken({ ...context, db }, { email, language }, kind));
}

export const authHandlers = {
  async signIn(context, request) {
    const { email, password } = request.input;
    const user = await findUserByEmail(context, email);
    const isCorrect = await context.attemptLimiters.limitPasswordAttempts(email, request.clientIp, () =>
      verifyPassword(user?.passwordHash, password),
    );
    if (!isCorrect || !user?.passwordHash) throw new ApiError('invalid_credentials');

    const tokens = await startSession(context, user.id, user.passwordHash);
    return { ...deliverTokens(request, tokens), ...(await getAccount(context, user.id)) };
  },

  signUp: mailPasswordLink,
  requestPasswordReset: mailPasswordLink,

  async confirmPasswordReset(context, request) {
    const { token, password } = request.input;
    const recipient = await getTokenRecipient(context, token);
    const passwordHash = await hashPassword(password);

    const { userId, endedSessionIds } = await context.db.transaction().execute(async (db) => {
      const { id } = await db
        .insertInto('users')
        .values({ ...recipient, id: crypto.randomUUID(), passwordHash, createdAt: context.getNow() })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await consumePasswordToken({ ...context, db }, token, recipient.email);
      return { userId: id, endedSessionIds: await deleteUserSessions({ ...context, db }, id, null) };
    });
    context.live.disconnectSessions(endedSessionIds);

    const tokens = await startSession(context, userId, passwordHash);
    return { ...deliverTokens(request, tokens), ...(await getAccount(context, userId)) };
  },

  async refreshTokens(context, request) {
    return deliverTokens(request, await rotateSession(context, readRefreshToken(request)));
  },

  async signOut(context, request) {
    await endSession(context, readRefreshToken(request));
    if (request.input.cookie) request.refreshCookie.clear();
  },
} satisfies ModuleHandlers;
