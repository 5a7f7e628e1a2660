import type { Product, ProductUpdate } from '@midmak/domain/contract/products';
import { findStockLine, upsertStockLine } from '@midmak/domain/rules/stockLines';
import type { ApiClient } from '../api/httpClient';
import type { SqlExecutor } from '../database/localDatabase';
import type { OutboxEntry } from './edits';
import type { FileReference, LocalFiles } from './localFiles';
import { findServerProduct } from './mirrorReads';

interface Sender {
  api: ApiClient;
  database: SqlExecutor;
  localFiles: LocalFiles;
}

function referToFiles(ids: readonly string[]): FileReference[] {
  return ids.map((id) => ({ id }));
}

function listAddedPhotos(update: ProductUpdate): FileReference[] {
  return referToFiles(update.photoIds?.filter((id) => !update.expected.photoIds?.includes(id)) ?? []);
}

/** Sends an entry with the key that it was saved with, photos first. Resolves with the server's product. */
export async function sendEntry(
  { api, database, localFiles }: Sender,
  { edit, idempotencyKey }: OutboxEntry,
): Promise<Product | null> {
  const options = { idempotencyKey };
  const uploadPhotos = (ids: string[]): Promise<string[]> =>
    localFiles.uploadFiles(referToFiles(ids), 'product');

  switch (edit.route) {
    case 'createProduct':
      return localFiles.sendWithUploads(referToFiles(edit.input.photoIds), async () =>
        api.callRoute(
          edit.route,
          { ...edit.input, photoIds: await uploadPhotos(edit.input.photoIds) },
          options,
        ),
      );
    case 'updateProduct':
      return localFiles.sendWithUploads(listAddedPhotos(edit.input), async () => {
        const { photoIds, expected } = edit.input;
        const input = {
          ...edit.input,
          photoIds: photoIds && (await uploadPhotos(photoIds)),
          expected: { ...expected, photoIds: expected.photoIds && (await uploadPhotos(expected.photoIds)) },
        };
        return api.callRoute(edit.route, input, options);
      });
    case 'setStockLine': {
      const line = await api.callRoute(edit.route, edit.input, options);
      const product = await findServerProduct(database, line.productId);
      return product && findStockLine(product, line.warehouseId) ? upsertStockLine(product, line) : product;
    }
    default:
      return api.callRoute(edit.route, edit.input, options);
  }
}
