import type { Account, Tokens } from '@midmak/domain/contract/accounts';
import type { RequestInput } from '@midmak/domain/contract/routes';
import { readValue, writeValue } from '../database/keyValues';
import { createObservable, type Observable } from '../observable';
import { deleteUnreferencedFiles } from '../offline/localFiles';
import { clearMirror } from '../offline/mirrorWrites';
import { createTaskQueue } from '../taskQueue';
import { openUserSession, type SessionEnvironment, type UserSession } from './userSession';

type SignInRoute = 'signIn' | 'confirmPasswordReset';

export interface Auth {
  session: Observable<UserSession | null>;
  /** Whether the last session ended because the server rejected its refresh token. */
  hasExpired: Observable<boolean>;
  signIn<Name extends SignInRoute>(route: Name, input: RequestInput<Name>): Promise<void>;
  /** Clears all that the phone holds of the user, her outbox and drafts too. It works offline. */
  signOut(): Promise<void>;
}

/** Restores the saved sign-in with no request, so that the app opens offline. */
export async function restoreAuth(environment: SessionEnvironment): Promise<Auth> {
  const { database, http, isOnline } = environment;
  const { tokenStore, fileStore } = environment.services;
  const cookie = tokenStore.usesCookie;
  const session = createObservable<UserSession | null>(null);
  const hasExpired = createObservable(false);
  /** Sign-ins, sign-outs and expiries share the token store, so they must not interleave. */
  const enqueueTask = createTaskQueue();

  async function sendPendingSignOut(): Promise<void> {
    if (!(await readValue(database, 'isSignOutPending'))) return;
    await http.callRoute('signOut', { refreshToken: (await tokenStore.loadTokens())?.refreshToken, cookie });
    await tokenStore.clearTokens();
    await writeValue(database, 'isSignOutPending', false);
  }

  /** A failure leaves the sign-out pending until the next reconnection, start or sign-in. */
  function sendSignOutInBackground(): void {
    if (isOnline.getValue()) enqueueTask(sendPendingSignOut).catch(() => undefined);
  }

  /** Clears what was read from the server. Only the user's own sign-out also clears what she wrote. */
  async function closeSession(cause: 'sign_out' | 'forced'): Promise<void> {
    const userId = session.getValue()?.account.getValue().user.id;
    if (!userId) return;
    session.getValue()?.close();
    await database.runTransaction(async (sql) => {
      await clearMirror(sql);
      await sql.runAsync('delete from query_cache', []);
      await writeValue(sql, 'account', null);
      if (cause === 'forced') return;
      await writeValue(sql, 'isSignOutPending', true);
      await sql.runAsync('delete from outbox where user_id = ?', [userId]);
      await sql.runAsync('delete from drafts where user_id = ?', [userId]);
    });
  }

  async function expireSession(expiredSession: UserSession): Promise<void> {
    // A new password ends the old session on the server, and starts a new one here.
    if (session.getValue() !== expiredSession) return;
    await closeSession('forced');
    await tokenStore.clearTokens();
    hasExpired.setValue(true);
    session.setValue(null);
  }

  async function startSession(account: Account, tokens: Tokens | null): Promise<UserSession> {
    const onExpired = (): void => void enqueueTask(() => expireSession(openedSession));
    const openedSession = await openUserSession(environment, { account, tokens, onExpired });
    session.setValue(openedSession);
    hasExpired.setValue(false);
    return openedSession;
  }

  /** A database that was copied from another phone comes without its tokens, and must not open the store. */
  async function restoreSession(account: Account): Promise<void> {
    const tokens = await tokenStore.loadTokens();
    const restoredSession = await startSession(account, tokens);
    if (!tokens && !cookie) await expireSession(restoredSession);
  }

  await deleteUnreferencedFiles(database, fileStore);
  const savedAccount = await readValue(database, 'account');
  if (savedAccount) await restoreSession(savedAccount);
  isOnline.subscribe(sendSignOutInBackground);
  sendSignOutInBackground();

  return {
    session,
    hasExpired,
    signIn: (route: SignInRoute, input) =>
      enqueueTask(async () => {
        await sendPendingSignOut();
        const { user, store, ...tokens } = await http.callRoute(route, { ...input, cookie });
        // A mailed link can sign in while another session is open.
        await closeSession('forced');
        await tokenStore.saveTokens(tokens);
        await writeValue(database, 'account', { user, store });
        await startSession({ user, store }, tokens);
      }),
    signOut: () =>
      enqueueTask(async () => {
        await closeSession('sign_out');
        session.setValue(null);
        sendSignOutInBackground();
        await deleteUnreferencedFiles(database, fileStore);
      }),
  };
}
