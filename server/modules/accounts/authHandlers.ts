import { ApiError } from '@midmak/domain/contract/errors';
import { planPasswordMail } from '@midmak/domain/rules/accounts';
import type { Context, ModuleHandlers } from '../../context';
import type { ApiRequest } from '../../http/handlers';
import { hashPassword, verifyPassword } from './passwords';
import { consumePasswordToken, getTokenRecipient, issuePasswordToken } from './passwordTokens';
import { findUserByEmail, getAccount } from './queries';
import { deliverTokens, readRefreshToken } from './refreshTokens';
import { deleteUserSessions, endSession, rotateSession, startSession } from './sessions';

async function mailPasswordLink(
  context: Context,
  request: ApiRequest<'signUp' | 'requestPasswordReset'>,
): Promise<void> {
  const { routeName, input, clientIp } = request;
  const mail = planPasswordMail(routeName, input, await findUserByEmail(context, input.email));
  // A reset for an unknown address sends nothing, so it must not use up that address's mails.
  const isAllowed = await context.attemptLimiters.reserveMail(mail?.email ?? '', clientIp);
  if (!mail || !isAllowed) return;
  await context.runTransaction(({ db }) => issuePasswordToken({ ...context, db }, mail));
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

    const { userId, endedSessionIds } = await context.runTransaction(async ({ db }) => {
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
