import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError } from '@midmak/domain/contract/errors';
import type { RouteOutput } from '@midmak/domain/contract/routes';
import { planPasswordMail } from '@midmak/domain/rules/accounts';
import type { ApiRequest } from '@midmak/server/http/handlers';
import { hashPassword, verifyPassword } from '@midmak/server/modules/accounts/passwords';
import { derivePasswordToken } from '@midmak/server/modules/accounts/passwordTokens';
import { deliverTokens, readRefreshToken } from '@midmak/server/modules/accounts/refreshTokens';
import type { FakeContext, FakeHandlers } from '../context';
import { writeOnce } from '../writes';
import { endSession, rotateSession, startSession } from './sessions';
import { getAccount, issuePasswordToken, revokeAccess } from './users';

function signInUser(
  context: FakeContext,
  request: ApiRequest<'signIn' | 'confirmPasswordReset'>,
  userId: string,
): RouteOutput<'signIn'> {
  return { ...deliverTokens(request, startSession(context, userId)), ...getAccount(context, userId) };
}

function mailPasswordLink(
  context: FakeContext,
  { routeName, input }: ApiRequest<'signUp' | 'requestPasswordReset'>,
): void {
  const mail = planPasswordMail(routeName, input, context.db.users.listRows({ email: input.email })[0]);
  if (mail) issuePasswordToken(context, mail);
}

export const authHandlers = {
  signUp: mailPasswordLink,
  requestPasswordReset: mailPasswordLink,
  refreshTokens: (context, request) =>
    deliverTokens(request, rotateSession(context, readRefreshToken(request))),

  async signIn(context, request) {
    const [user] = context.db.users.listRows({ email: request.input.email });
    const isCorrect = await verifyPassword(user?.passwordHash, request.input.password);
    if (!isCorrect || !user) throw new ApiError('invalid_credentials');
    return signInUser(context, request, user.id);
  },

  async confirmPasswordReset(context, request) {
    const { users, passwordTokens } = context.db;
    const passwordHash = await hashPassword(request.input.password);
    const token = passwordTokens.findRow(request.input.token);
    if (!token || token.expiresAt <= context.getNow()) throw createFieldError('token', 'token_invalid');

    const { email, language } = token;
    const [knownUser] = users.listRows({ email });
    const user = users.saveRow({ id: randomUUID(), email, name: '', language, ...knownUser, passwordHash });
    revokeAccess(context, user);
    return signInUser(context, request, user.id);
  },

  signOut(context, request) {
    endSession(context, readRefreshToken(request));
    if (request.input.cookie) request.refreshCookie.clear();
  },

  inviteSeller(context, request) {
    const { email, language = 'ar' } = request.input;
    const userId = writeOnce(context, request, (id) => {
      if (context.db.users.listRows({ email }).length > 0) throw createFieldError('email', 'email_taken');
      context.db.users.saveRow({ id, email, name: '', language, passwordHash: null });
      issuePasswordToken(context, { email, language, kind: 'welcome' }, id);
    });
    return { userId, token: derivePasswordToken(context, userId) };
  },
} satisfies FakeHandlers;
