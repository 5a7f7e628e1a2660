import { ApiError, type ErrorBody } from '@midmak/domain/contract/errors';
import type { ProductState, ProductUpdate } from '@midmak/domain/contract/products';
import { isEmptyUpdate } from '@midmak/domain/rules/productUpdates';
import type { SqlExecutor } from '../database/localDatabase';
import type { Observable } from '../observable';
import { checkEdit } from './checkEdit';
import type { Drafts } from './drafts';
import type { Edit, OutboxEntry } from './edits';
import { findServerProduct, listWarehouses } from './mirrorReads';
import type { Outbox } from './outbox';
import { hasConflict, listConflicts } from './resolveConflict';
import type { SyncEngine } from './syncEngine';

/** On a slow connection the form closes after this time, and the edit goes on in the background. */
const RESPONSE_TIMEOUT_MS = 4000;

/** A parked edit stays in the outbox, in or behind a rejected entry, until the seller acts on that entry. */
export type EditOutcome = 'synced' | 'queued' | 'conflict' | 'parked';

interface Submitter {
  database: SqlExecutor;
  drafts: Drafts;
  outbox: Outbox;
  sync: SyncEngine;
  isOnline: Observable<boolean>;
}

export interface SubmitOptions {
  /** The draft that holds the edit's values. One transaction moves them to the outbox, or back. */
  draftKey?: string;
  /** Runs as soon as the edit is in SQLite. */
  onQueued?: () => void;
  /** Whether the caller is still on the screen to show a rejection. Otherwise the edit is parked. */
  canShowRejection?: () => boolean;
  responseTimeoutMs?: number;
}

export function findFirstEntry(outbox: Outbox, productId: string): OutboxEntry | undefined {
  return outbox.entries.getValue().find((entry) => entry.product.id === productId);
}

function getOutcome(firstEntry: OutboxEntry | undefined): EditOutcome {
  if (!firstEntry) return 'synced';
  if (!firstEntry.error) return 'queued';
  return hasConflict(firstEntry) ? 'conflict' : 'parked';
}

function waitForResponse({ outbox, sync }: Submitter, productId: string, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = outbox.entries.subscribe(() => {
      const entry = findFirstEntry(outbox, productId);
      if (!entry || entry.error) stopWaiting();
    });
    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    void sync.runSync().then(stopWaiting);
  });
}

/**
 * Queues an edit of `product`, which is as the seller saw it, and, online, waits for the response.
 * If it rejects, the edit is not in the outbox and its draft is in place.
 */
export async function submitEdit(
  submitter: Submitter,
  product: ProductState,
  edit: Edit,
  {
    draftKey,
    onQueued,
    canShowRejection = () => true,
    responseTimeoutMs = RESPONSE_TIMEOUT_MS,
  }: SubmitOptions = {},
): Promise<EditOutcome> {
  const { database, drafts, outbox, sync, isOnline } = submitter;
  const draft = draftKey && drafts.getDraft(draftKey);

  /** What she has typed since the submission is newer, and stays. */
  function restoreDraft(): void {
    if (draftKey) drafts.stageDraft(draftKey, drafts.getDraft(draftKey) ?? draft);
  }
  async function flushDraft(transaction: SqlExecutor): Promise<void> {
    if (draftKey) await drafts.flushDraft(transaction, draftKey);
  }

  let idempotencyKey: string | null;
  try {
    if (draftKey) drafts.stageDraft(draftKey, undefined);
    checkEdit(product, edit, await listWarehouses(database), isOnline.getValue());
    idempotencyKey = await outbox.addEdit(product, edit, flushDraft);
  } catch (error) {
    restoreDraft();
    throw error;
  }
  onQueued?.();

  let rejection: ApiError | undefined;
  async function returnToDraft(transaction: SqlExecutor, error: ErrorBody): Promise<boolean> {
    if (!canShowRejection()) return false;
    rejection = new ApiError(error.code, error);
    restoreDraft();
    await flushDraft(transaction);
    return true;
  }

  if (isOnline.getValue()) {
    if (idempotencyKey) outbox.rejectionHandlers.set(idempotencyKey, returnToDraft);
    await waitForResponse(submitter, product.id, responseTimeoutMs);
    if (idempotencyKey) outbox.rejectionHandlers.delete(idempotencyKey);
  } else {
    void sync.runSync();
  }
  if (rejection) throw rejection;
  return getOutcome(findFirstEntry(outbox, product.id));
}

/** Replaces a conflicting entry's edit with the seller's decision. It is sent once no conflict remains. */
export async function saveResolution(
  { database, outbox, sync }: Submitter,
  entry: OutboxEntry,
  update: ProductUpdate,
): Promise<void> {
  const edit: Edit = { route: 'updateProduct', input: update };
  const serverProduct = await findServerProduct(database, update.id);
  const hasMoreConflicts = serverProduct && listConflicts({ ...entry, edit }, serverProduct).length > 0;
  if (isEmptyUpdate(update)) await outbox.discardEntry(entry);
  else await outbox.replaceEdit(entry, edit, hasMoreConflicts ? entry.error : null);
  void sync.runSync();
}
