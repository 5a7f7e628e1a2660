import type { RouteName } from '@midmak/domain/contract/routes';
import { createObservable, type Observable } from '../observable';
import type { Drafts } from './drafts';

/** After this time, the same input is taken for a new write rather than a retry. */
const KEY_LIFETIME_MS = 24 * 3_600_000;

/** Nothing but the key stops a repeat of these, so their keys are stored for as long as their forms' drafts. */
const ADDITIVE_ROUTES: readonly RouteName[] = [
  'transferStock',
  'createWarehouse',
  'createTicket',
  'addTicketMessage',
];

/** By the JSON of the input. */
type UnconfirmedKeys = Record<string, { key: string; createdAt: number }> | undefined;

/** The idempotency keys of one route's writes that are not queued and have not succeeded. */
export interface WriteKeys {
  /** The same input gets the same key, so a retry after a lost response is applied once. */
  getKey(input: object): string;
  clearKeys(): void;
}

export function createWriteKeys(route: RouteName, drafts: Drafts, createId: () => string): WriteKeys {
  const draftKey = `writeKeys:${route}`;
  const storage: Omit<Observable<UnconfirmedKeys>, 'subscribe'> = ADDITIVE_ROUTES.includes(route)
    ? { getValue: () => drafts.getDraft(draftKey), setValue: (keys) => drafts.setDraft(draftKey, keys) }
    : createObservable<UnconfirmedKeys>(undefined);

  return {
    getKey(input) {
      const inputJson = JSON.stringify(input);
      const stored = storage.getValue()?.[inputJson];
      if (stored && Date.now() - stored.createdAt < KEY_LIFETIME_MS) return stored.key;
      const key = createId();
      storage.setValue({ ...storage.getValue(), [inputJson]: { key, createdAt: Date.now() } });
      return key;
    },
    clearKeys: () => storage.setValue(undefined),
  };
}
