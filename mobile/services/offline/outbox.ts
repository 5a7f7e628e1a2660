import type { ErrorBody } from '@midmak/domain/contract/errors';
import type { Product } from '@midmak/domain/contract/products';
import type { LocalDatabase, SqlExecutor } from '../database/localDatabase';
import { createObservable, type Observable } from '../observable';
import type { Edit, LocalProduct, OutboxEntry, ProductLabel } from './edits';
import { isCorrectable, mergeEdits } from './mergeEdits';
import { findServerProduct } from './mirrorReads';
import { saveProducts } from './mirrorWrites';
import { deleteEntries, insertEntry, readEntries, updateEntry } from './outboxRows';
import { hasConflict } from './resolveConflict';

interface OutboxOptions {
  database: LocalDatabase;
  userId: string;
  createId: () => string;
  onProductsChanged: (products: LocalProduct[]) => void;
}

/** The caller's own write, which commits or fails together with the outbox's. */
type ExtraWrite = (transaction: SqlExecutor) => Promise<void>;

/** Runs in the transaction that records a rejection. If it resolves with true, the entry is deleted, not parked. */
type RejectionHandler = (transaction: SqlExecutor, error: ErrorBody) => Promise<boolean>;

/** One user's queued edits. Each method is one transaction that also updates the product in the mirror. */
export interface Outbox {
  /** Oldest first. */
  entries: Observable<OutboxEntry[]>;
  /** By idempotency key. None is called for a conflict, or for an entry that has later ones behind it. */
  rejectionHandlers: Map<string, RejectionHandler>;
  /** Reads the entries, and applies them to the mirror. */
  loadEntries(): Promise<void>;
  /**
   * Resolves with the new entry's idempotency key, or null if there is no new entry: an edit that follows a
   * rejected one is merged into it and sent again, and a deletion cancels a product that the server never had.
   */
  addEdit(product: ProductLabel, edit: Edit, extraWrite?: ExtraWrite): Promise<string | null>;
  /** For a rejected entry. The replacement is other input, so it gets a new idempotency key. */
  replaceEdit(entry: OutboxEntry, edit: Edit, error: ErrorBody | null): Promise<unknown>;
  retryEntry(entry: OutboxEntry): Promise<unknown>;
  /** Discarding the creation of a product also discards its later edits. */
  discardEntry(entry: OutboxEntry): Promise<void>;
  /** Call right before the request. Resolves with false if the entry has been discarded. */
  markSent(entry: OutboxEntry, baseProduct: Product | undefined): Promise<boolean>;
  completeEntry(entry: OutboxEntry, serverProduct: Product | null): Promise<void>;
  failEntry(entry: OutboxEntry, error: ErrorBody, serverProduct: Product | null): Promise<void>;
}

type EntryChange<Result = void> = (sql: SqlExecutor, productEntries: OutboxEntry[]) => Promise<Result>;

export function createOutbox({ database, userId, createId, onProductsChanged }: OutboxOptions): Outbox {
  const entries = createObservable<OutboxEntry[]>([]);
  const rejectionHandlers = new Map<string, RejectionHandler>();

  /** `serverProduct` is undefined to keep the mirror's copy. */
  async function changeEntries<Result>(
    id: string,
    change: EntryChange<Result>,
    serverProduct?: Product | null,
  ): Promise<Result> {
    const saved = await database.runTransaction(async (sql) => {
      const productEntries = (await readEntries(sql, userId)).filter((entry) => entry.product.id === id);
      const result = await change(sql, productEntries);
      const allEntries = await readEntries(sql, userId);
      const product = serverProduct === undefined ? await findServerProduct(sql, id) : serverProduct;
      return { result, allEntries, products: await saveProducts(sql, [{ id, product }], allEntries) };
    });
    entries.setValue(saved.allEntries);
    onProductsChanged(saved.products);
    return saved.result;
  }

  /** The caller's copy may be stale, so `change` receives the stored entry. Resolves with whether there is one. */
  function changeStoredEntry(
    { product, idempotencyKey }: OutboxEntry,
    change: (storedEntry: OutboxEntry) => OutboxEntry,
  ): Promise<boolean> {
    return changeEntries(product.id, async (sql, productEntries) => {
      const storedEntry = productEntries.find((entry) => entry.idempotencyKey === idempotencyKey);
      if (storedEntry) await updateEntry(sql, change(storedEntry));
      return storedEntry !== undefined;
    });
  }

  async function insertEdit(
    sql: SqlExecutor,
    { id, nameAr, nameEn }: ProductLabel,
    edit: Edit,
    error: ErrorBody | null,
  ): Promise<string> {
    const idempotencyKey = createId();
    const savedAt = new Date().toISOString();
    await insertEntry(sql, userId, { idempotencyKey, product: { id, nameAr, nameEn }, edit, savedAt, error });
    return idempotencyKey;
  }

  /** Safe only if the first of `productEntries` is rejected: the server has then applied none of them. */
  async function mergeEntries(
    sql: SqlExecutor,
    productEntries: OutboxEntry[],
    { product, edit, error }: OutboxEntry,
    addedEdits: Edit[] = [],
  ): Promise<void> {
    const laterEdits = [...productEntries.slice(1).map((entry) => entry.edit), ...addedEdits];
    await deleteEntries(sql, productEntries);
    for (const [index, mergedEdit] of mergeEdits(edit, laterEdits, product.id).entries())
      await insertEdit(sql, product, mergedEdit, index === 0 ? error : null);
  }

  return {
    entries,
    rejectionHandlers,

    async loadEntries() {
      const result = await database.runTransaction(async (sql) => {
        const allEntries = await readEntries(sql, userId);
        const copies = [];
        for (const id of new Set(allEntries.map((entry) => entry.product.id))) {
          copies.push({ id, product: await findServerProduct(sql, id) });
        }
        return { allEntries, products: await saveProducts(sql, copies, allEntries) };
      });
      entries.setValue(result.allEntries);
      onProductsChanged(result.products);
    },

    addEdit: (product, edit, extraWrite) =>
      changeEntries(product.id, async (sql, productEntries) => {
        await extraWrite?.(sql);
        const [firstEntry] = productEntries;
        const isOnlyLocal = firstEntry?.edit.route === 'createProduct' && !firstEntry.isSent;
        if (isOnlyLocal && edit.route === 'deleteProduct') {
          await deleteEntries(sql, productEntries);
          return null;
        }
        if (firstEntry?.error && isCorrectable(firstEntry.edit)) {
          await mergeEntries(sql, productEntries, { ...firstEntry, product, error: null }, [edit]);
          return null;
        }
        return insertEdit(sql, product, edit, null);
      }),

    replaceEdit: (entry, edit, error) =>
      changeStoredEntry(entry, (stored) =>
        stored.error ? { ...stored, edit, error, idempotencyKey: createId() } : stored,
      ),
    retryEntry: (entry) => changeStoredEntry(entry, (stored) => ({ ...stored, error: null })),
    markSent: (entry, baseProduct) =>
      changeStoredEntry(entry, (stored) => ({ ...stored, isSent: true, baseProduct })),

    discardEntry: (entry) =>
      changeEntries(entry.product.id, async (sql, productEntries) => {
        const isCreation =
          entry.edit.route === 'createProduct' && productEntries[0]?.sequence === entry.sequence;
        await deleteEntries(sql, isCreation ? productEntries : [entry]);
      }),

    completeEntry: (entry, serverProduct) =>
      changeEntries(entry.product.id, (sql) => deleteEntries(sql, [entry]), serverProduct),

    failEntry(entry, error, serverProduct) {
      const failedEntry = { ...entry, error, isSent: undefined, baseProduct: undefined };
      const markFailed: EntryChange = async (sql, productEntries) => {
        if (productEntries[0]?.sequence !== entry.sequence) return;
        const isOnlyEntry = productEntries.length === 1;
        if (hasConflict(failedEntry)) {
          // She is asked once, about her latest value, instead of once for each value that she passed through.
          if (!isOnlyEntry) return mergeEntries(sql, productEntries, failedEntry);
        } else if (isOnlyEntry && (await rejectionHandlers.get(entry.idempotencyKey)?.(sql, error))) {
          return deleteEntries(sql, productEntries);
        }
        await updateEntry(sql, failedEntry);
      };
      return changeEntries(entry.product.id, markFailed, serverProduct);
    },
  };
}
