import { createFieldError } from '@midmak/domain/contract/errors';
import type { ModuleHandlers } from '../../context';
import { findCompletedWrite, writeOnce } from '../../writes/idempotency';
import { assertOwnPassword, hashPassword } from './passwords';
import { deleteUserPasswordTokens, derivePasswordToken, issuePasswordToken } from './passwordTokens';
import { getAccount } from './queries';
import { deleteUserSessions, lockSession } from './sessions';

export const accountHandlers = {
  getAccount: (context, { caller }) => getAccount(context, caller.userId),

  async updateProfile(context, request) {
    const { userId } = request.caller;
    await writeOnce(context, request, async ({ db }) => {
      if (Object.keys(request.input).length === 0) return;
      await db.updateTable('users').set(request.input).where('id', '=', userId).execute();
    });
    return getAccount(context, userId);
  },

  async changePassword(context, request) {
    // A repeat carries the old password, which no longer verifies.
    if (await findCompletedWrite(context, request)) return;
    const { userId, sessionId } = request.caller;
    await assertOwnPassword(context, request, request.input.password);
    const passwordHash = await hashPassword(request.input.newPassword);

    let endedSessionIds: string[] = [];
    await writeOnce(context, request, async ({ db }) => {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
      // A reset or a change that committed since the password was verified has ended this session.
      await lockSession(db, sessionId);
      await deleteUserPasswordTokens({ ...context, db }, userId);
      endedSessionIds = await deleteUserSessions({ ...context, db }, userId, sessionId);
    });
    context.live.disconnectSessions(endedSessionIds);
  },

  async inviteSeller(context, request) {
    const { email, language = 'ar' } = request.input;
    // The user's id seeds the token, so that a repeat can answer with the same one.
    const userId = await writeOnce(context, request, async ({ db }, id) => {
      const inserted = await db
        .insertInto('users')
        .values({ id, email, language, createdAt: context.getNow() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!inserted) throw createFieldError('email', 'email_taken');
      await issuePasswordToken({ ...context, db }, { email, language, kind: 'welcome' }, id);
    });
    return { userId, token: derivePasswordToken(context, userId) };
  },
} satisfies ModuleHandlers;
