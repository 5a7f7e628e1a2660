import type { QueryClient } from '@tanstack/react-query';
import type { Account, Tokens } from '@midmak/domain/contract/accounts';
import { ApiError } from '@midmak/domain/contract/errors';
import { createAuthorizedClient, type AuthorizedClient } from '../api/authorizedClient';
import type { ApiClient } from '../api/httpClient';
import type { AppServices } from '../appServices';
import { writeValue } from '../database/keyValues';
import type { LocalDatabase } from '../database/localDatabase';
import { createObservable, type Observable } from '../observable';
import { openChangeFeed, type ChangeFeed } from '../offline/changeFeed';
import { loadDrafts, type Drafts } from '../offline/drafts';
import { createLocalFiles, type LocalFiles } from '../offline/localFiles';
import { createOutbox, type Outbox } from '../offline/outbox';
import { createProductChangeListener } from '../offline/productCache';
import { invalidateMirror, restoreQueryClient } from '../offline/queryCache';
import { createSyncEngine, type SyncEngine } from '../offline/syncEngine';

export interface SessionEnvironment {
  services: AppServices;
  database: LocalDatabase;
  /** The client for routes that need no sign-in. */
  http: ApiClient;
  isOnline: Observable<boolean>;
}

/** Everything that belongs to one sign-in. After `close`, none of it can send a request or write a row. */
export interface UserSession {
  id: string;
  account: Observable<Account>;
  saveAccount(account: Account): Promise<void>;
  api: AuthorizedClient;
  database: LocalDatabase;
  isOnline: Observable<boolean>;
  queryClient: QueryClient;
  drafts: Drafts;
  localFiles: LocalFiles;
  outbox: Outbox;
  feed: ChangeFeed;
  sync: SyncEngine;
  close(): void;
}

/** Keeps a response that arrives after sign-out from reaching the next user's mirror. */
function restrictDatabase(database: LocalDatabase, signal: AbortSignal): LocalDatabase {
  function getDatabase(): LocalDatabase {
    if (signal.aborted) throw new ApiError('unauthorized');
    return database;
  }
  return {
    runAsync: async (statement, params) => getDatabase().runAsync(statement, params),
    getAllAsync: async (statement, params) => getDatabase().getAllAsync(statement, params),
    runTransaction: async (work) => getDatabase().runTransaction(work),
  };
}

export async function openUserSession(
  environment: SessionEnvironment,
  signIn: { account: Account; tokens: Tokens | null; onExpired: () => void },
): Promise<UserSession> {
  const { services, http, isOnline } = environment;
  const userId = signIn.account.user.id;
  const controller = new AbortController();
  const { signal } = controller;

  const account = createObservable(signIn.account);
  const database = restrictDatabase(environment.database, signal);
  const api = createAuthorizedClient({
    http,
    services,
    userId,
    initialTokens: signIn.tokens,
    signal,
    onExpired: signIn.onExpired,
  });
  const queryClient = await restoreQueryClient(database);
  const localFiles = createLocalFiles(database, api, services);
  const outbox = createOutbox({
    database,
    userId,
    createId: services.createId,
    onProductsChanged: createProductChangeListener(queryClient),
  });
  await outbox.loadEntries();
  const feed = await openChangeFeed({
    api,
    database,
    outbox,
    userId,
    onTableChanged: (table) => invalidateMirror(queryClient, table),
  });

  return {
    id: services.createId(),
    account,
    api,
    database,
    isOnline,
    queryClient,
    localFiles,
    outbox,
    feed,
    drafts: await loadDrafts(database, userId),
    sync: createSyncEngine({ api, database, outbox, feed, localFiles, isOnline, signal }),
    async saveAccount(nextAccount) {
      if (JSON.stringify(nextAccount) === JSON.stringify(account.getValue())) return;
      await writeValue(database, 'account', nextAccount);
      account.setValue(nextAccount);
    },
    close() {
      controller.abort();
      queryClient.clear();
    },
  };
}
