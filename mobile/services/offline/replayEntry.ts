import type { ApiError } from '@midmak/domain/contract/errors';
import type { Product } from '@midmak/domain/contract/products';
import { getAvailableQuantity, getTotalQuantity } from '@midmak/domain/rules/products';
import { findStockLine, upsertStockLine } from '@midmak/domain/rules/stockLines';
import { isRejection, resolveNotFound } from '../api/errors';
import type { ApiClient } from '../api/httpClient';
import type { SqlExecutor } from '../database/localDatabase';
import type { Edit, OutboxEntry } from './edits';
import type { FileReference, LocalFiles } from './localFiles';
import { findServerProduct } from './mirrorReads';
import type { Outbox } from './outbox';

export interface Replayer {
  api: ApiClient;
  database: SqlExecutor;
  localFiles: LocalFiles;
  outbox: Outbox;
}

function referToFiles(ids: readonly string[] = []): FileReference[] {
  return ids.map((id) => ({ id }));
}

/** Resolves with the edit in which the server's ids replace the photos' local ids. */
async function uploadPhotos(localFiles: LocalFiles, edit: Edit): Promise<Edit> {
  async function replaceIds<Fields extends { photoIds?: string[] }>(fields: Fields): Promise<Fields> {
    if (!fields.photoIds) return fields;
    return { ...fields, photoIds: await localFiles.uploadFiles(referToFiles(fields.photoIds), 'product') };
  }

  if (edit.route === 'createProduct') return { ...edit, input: await replaceIds(edit.input) };
  if (edit.route !== 'updateProduct') return edit;
  const expected = await replaceIds(edit.input.expected);
  return { ...edit, input: await replaceIds({ ...edit.input, expected }) };
}

/** Resolves with the server's copy of the product after the edit. */
async function sendEdit(
  { api, database }: Replayer,
  edit: Edit,
  idempotencyKey: string,
): Promise<Product | null> {
  if (edit.route !== 'setStockLine') return api.callRoute(edit.route, edit.input, { idempotencyKey });
  const line = await api.callRoute(edit.route, edit.input, { idempotencyKey });
  const product = await findServerProduct(database, line.productId);
  if (!product || !findStockLine(product, line.warehouseId)) return product;
  const counted = upsertStockLine(product, line);
  return {
    ...counted,
    totalQuantity: getTotalQuantity(counted),
    availableQuantity: getAvailableQuantity(counted),
  };
}

/** The server stores a key only with its effect, and takes a repeat for other input once its secret has changed. */
function isAlreadyApplied({ route }: Edit, { code }: ApiError): boolean {
  return code === 'idempotency_key_reused' || (route === 'deleteProduct' && code === 'not_found');
}

/** Sends an entry, photos first, and records the response in the outbox. Rejects on a temporary failure. */
export async function replayEntry(replayer: Replayer, entry: OutboxEntry): Promise<void> {
  const { api, database, localFiles, outbox } = replayer;
  const { edit, idempotencyKey } = entry;
  const { id } = entry.product;
  const fetchProduct = (): Promise<Product | null> =>
    api.callRoute('getProduct', { id }).catch(resolveNotFound);

  async function findBaseProduct(): Promise<Product | undefined> {
    if (edit.route !== 'adjustStock') return undefined;
    return (
      entry.baseProduct ?? (await findServerProduct(database, id)) ?? (await fetchProduct()) ?? undefined
    );
  }

  async function sendEntry(): Promise<void> {
    const uploadedEdit = await uploadPhotos(localFiles, edit);
    const isStillQueued = await outbox.markSent(entry, await findBaseProduct());
    if (isStillQueued)
      await outbox.completeEntry(entry, await sendEdit(replayer, uploadedEdit, idempotencyKey));
  }

  try {
    await localFiles.sendWithUploads(
      referToFiles('photoIds' in edit.input ? edit.input.photoIds : []),
      sendEntry,
    );
  } catch (error) {
    if (!isRejection(error)) throw error;
    if (isAlreadyApplied(edit, error)) await outbox.completeEntry(entry, await fetchProduct());
    else await outbox.failEntry(entry, error.toJSON(), await fetchProduct());
  }
}
