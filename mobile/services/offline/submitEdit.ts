import { ApiError } from '@midmak/domain/contract/errors';
import type { ProductUpdate } from '@midmak/domain/contract/products';
import { isEmptyUpdate } from '@midmak/domain/rules/productUpdates';
import type { SqlExecutor } from '../database/localDatabase';
import type { Observable } from '../observable';
import type { Edit, OutboxEntry, ProductLabel } from './edits';
import { isCorrectable } from './mergeEdits';
import { findServerProduct } from './mirrorReads';
import type { Outbox } from './outbox';
import { hasConflict, listConflicts } from './resolveConflict';
import type { SyncEngine } from './syncEngine';

/** On a slow connection the form closes after this time, and the edit goes on in the background. */
const RESPONSE_TIMEOUT_MS = 4000;

export type EditOutcome = 'synced' | 'queued' | 'conflict';

interface Submitter {
  database: SqlExecutor;
  outbox: Outbox;
  sync: SyncEngine;
  isOnline: Observable<boolean>;
}

export function findFirstEntry(outbox: Outbox, productId: string): OutboxEntry | undefined {
  return outbox.entries.getValue().find((entry) => entry.product.id === productId);
}

function waitForResponse({ outbox, sync }: Submitter, productId: string): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, RESPONSE_TIMEOUT_MS);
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
 * Queues a form's edit and, online, waits for the response. A rejection is thrown for the form to show,
 * and the edit leaves the outbox unless it has been merged with earlier ones.
 */
export async function submitEdit(
  submitter: Submitter,
  product: ProductLabel,
  edit: Edit,
  onQueued?: () => void,
): Promise<EditOutcome> {
  const { outbox, isOnline } = submitter;
  const earlierEntry = findFirstEntry(outbox, product.id);
  await outbox.addEdit(product, edit);
  onQueued?.();
  const addedEntry = outbox.entries
    .getValue()
    .filter((entry) => entry.product.id === product.id)
    .at(-1);

  const response = waitForResponse(submitter, product.id);
  if (isOnline.getValue()) await response;

  const entry = findFirstEntry(outbox, product.id);
  if (!entry) return 'synced';
  if (!entry.error) return 'queued';
  if (hasConflict(entry)) return 'conflict';

  const isMerged = earlierEntry?.error && isCorrectable(earlierEntry.edit) && isCorrectable(edit);
  if (!isMerged) {
    if (entry.sequence !== addedEntry?.sequence) return 'queued';
    await outbox.discardEntry(entry);
  }
  throw new ApiError(entry.error.code, entry.error);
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
