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

/** One user's queued edits. Each method is one transaction that also updates the product in the mirror. */
export interface Outbox {
  /** Oldest first. */
  entries: Observable<OutboxEntry[]>;
  /** Reads the entries, and applies them to the mirror. */
  loadEntries(): Promise<void>;
  /** An edit of a product with a rejected entry is merged into that entry, which is then sent again. */
  addEdit(product: ProductLabel, edit: Edit): Promise<void>;
  /** The replacement is other input, so it gets a new idempotency key. */
  replaceEdit(entry: OutboxEntry, edit: Edit, error: ErrorBody | null): Promise<void>;
  retryEntry(entry: OutboxEntry): Promise<void>;
  /** Discarding the creation of a product also discards its later edits. */
  discardEntry(entry: OutboxEntry): Promise<void>;
  prepareEntry(entry: OutboxEntry): Promise<void>;
  completeEntry(entry: OutboxEntry, serverProduct: Product | null): Promise<void>;
  failEntry(entry: OutboxEntry, error: ErrorBody, serverProduct: Product | null): Promise<void>;
}

type EntryChange = (sql: SqlExecutor, productEntries: OutboxEntry[]) => Promise<void>;

export function createOutbox({ database, userId, createId, onProductsChanged }: OutboxOptions): Outbox {
  const entries = createObservable<OutboxEntry[]>([]);

  /** `serverProduct` is undefined to keep the mirror's copy. */
  async function changeEntries(
    id: string,
    change: EntryChange,
    serverProduct?: Product | null,
  ): Promise<void> {
    const result = await database.runTransaction(async (sql) => {
      await change(
        sql,
        (await readEntries(sql, userId)).filter((entry) => entry.product.id === id),
      );
      const allEntries = await readEntries(sql, userId);
      const product = serverProduct === undefined ? await findServerProduct(sql, id) : serverProduct;
      return { allEntries, products: await saveProducts(sql, [{ id, product }], allEntries) };
    });
    entries.setValue(result.allEntries);
    onProductsChanged(result.products);
  }

  function insertEdit(
    sql: SqlExecutor,
    { id, nameAr, nameEn }: ProductLabel,
    edit: Edit,
    error: ErrorBody | null,
  ): Promise<void> {
    const savedAt = new Date().toISOString();
    return insertEntry(sql, userId, {
      idempotencyKey: createId(),
      product: { id, nameAr, nameEn },
      edit,
      savedAt,
      error,
    });
  }

  /** Safe only behind a rejected entry: the server has applied none of these entries. */
  async function rewriteEntries(
    sql: SqlExecutor,
    oldEntries: OutboxEntry[],
    product: ProductLabel,
    edits: Edit[],
    firstError: ErrorBody | null,
  ): Promise<void> {
    await deleteEntries(sql, oldEntries);
    for (const [index, edit] of edits.entries())
      await insertEdit(sql, product, edit, index === 0 ? firstError : null);
  }

  function saveEntry(entry: OutboxEntry): Promise<void> {
    return changeEntries(entry.product.id, (sql) => updateEntry(sql, entry));
  }

  return {
    entries,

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

    addEdit: (product, edit) =>
      changeEntries(product.id, async (sql, productEntries) => {
        const [firstEntry, ...laterEntries] = productEntries;
        if (!firstEntry?.error || !isCorrectable(firstEntry.edit))
          return insertEdit(sql, product, edit, null);
        const edits = mergeEdits(
          firstEntry.edit,
          [...laterEntries.map((entry) => entry.edit), edit],
          product.id,
        );
        await rewriteEntries(sql, productEntries, product, edits, null);
      }),

    replaceEdit: (entry, edit, error) => saveEntry({ ...entry, edit, error, idempotencyKey: createId() }),
    retryEntry: (entry) => saveEntry({ ...entry, error: null }),

    discardEntry: (entry) =>
      changeEntries(entry.product.id, (sql, productEntries) => {
        const isUnsentCreation =
          entry.edit.route === 'createProduct' && productEntries[0]?.sequence === entry.sequence;
        return deleteEntries(sql, isUnsentCreation ? productEntries : [entry]);
      }),

    async prepareEntry(entry) {
      if (entry.edit.route !== 'adjustStock' || entry.baseProduct) return;
      await saveEntry({
        ...entry,
        baseProduct: (await findServerProduct(database, entry.product.id)) ?? undefined,
      });
    },

    completeEntry: (entry, serverProduct) =>
      changeEntries(entry.product.id, (sql) => deleteEntries(sql, [entry]), serverProduct),

    failEntry(entry, error, serverProduct) {
      const failedEntry = { ...entry, error, baseProduct: undefined };
      const markFailed: EntryChange = async (sql, productEntries) => {
        const [firstEntry, ...laterEntries] = productEntries;
        if (firstEntry?.sequence !== entry.sequence) return;
        if (!hasConflict(failedEntry) || laterEntries.length === 0) return updateEntry(sql, failedEntry);
        // She is asked once, about her latest value, instead of once for each value that she passed through.
        const edits = mergeEdits(
          entry.edit,
          laterEntries.map((later) => later.edit),
          entry.product.id,
        );
        await rewriteEntries(sql, productEntries, entry.product, edits, error);
      };
      return changeEntries(entry.product.id, markFailed, serverProduct);
    },
  };
}
