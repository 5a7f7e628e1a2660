import type { ChangeHint } from '@midmak/domain/contract/live';
import type { BatchLoader } from './db/batchLoader';
import type { Database } from './db/database';
import type { TransactionRunner } from './db/transaction';
import type { Handlers, UserCaller } from './http/handlers';
import type { AttemptLimiters } from './modules/accounts/attemptLimits';
import type { Services } from './services';
import type { Settings } from './settings';
import type { StoreQueue } from './writes/storeQueue';

export interface LiveUpdates {
  publishHint(storeId: string, hint: ChangeHint): void;
  disconnectSessions(sessionIds: readonly string[]): void;
}

/** The part of the context that signs tokens and links. */
export interface SigningContext {
  apiUrl: string;
  settings: Pick<Settings, 'authSecret' | 'appUrl'>;
  getNow: Services['getNow'];
}

/** Everything that handlers and jobs share within one instance. */
export interface Context extends Services {
  settings: Settings;
  /** The public address of the API, with no trailing slash. */
  apiUrl: string;
  db: Database;
  runTransaction: TransactionRunner;
  /** Looks up a session by its id. */
  findCaller: BatchLoader<UserCaller>;
  live: LiveUpdates;
  attemptLimiters: AttemptLimiters;
  storeQueue: StoreQueue;
}

export type ModuleHandlers = Partial<Handlers<Context>>;
