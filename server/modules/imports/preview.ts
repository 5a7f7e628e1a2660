import { randomUUID } from 'node:crypto';
import type { ImportPreview } from '@midmak/domain/contract/imports';
import { splitIntoChunks } from '@midmak/domain/rules/collections';
import { buildLayout } from '@midmak/domain/rules/imports/layout';
import { createPreviewBuilder, listSkus } from '@midmak/domain/rules/imports/preview';
import { findTable } from '@midmak/domain/rules/imports/table';
import { assertProductCapacity } from '@midmak/domain/rules/productWrites';
import type { Context } from '../../context';
import type { ApiRequest } from '../../http/handlers';
import { ROWS_PER_BATCH } from '../../sheets/batchSize';
import { readSheets } from '../../sheets/readSheets';
import { writeOnce } from '../../writes/idempotency';
import { getStore } from '../stores/queries';
import { loadWarehouses } from '../warehouses/queries';
import { getProductCount, loadImportFacts } from './queries';

/** Reads, checks and stores an import without the store's lock. Resolves with the import's id. */
export async function createImportPreview(
  context: Context,
  request: ApiRequest<'previewImport'>,
): Promise<string> {
  const { storeId } = request.caller;
  const { options } = request.input;
  const sheets = await readSheets(request.file.content, options);
  const table = findTable(sheets, options);
  const { currency } = await getStore(context, storeId);
  const layout = buildLayout(table, {
    options,
    currency,
    warehouses: await loadWarehouses(context, storeId),
  });

  return writeOnce(context, request, async ({ db }, id) => {
    const transaction = { ...context, db };
    const builder = createPreviewBuilder(layout, randomUUID);
    for (const [batchIndex, rows] of splitIntoChunks(table.rows, ROWS_PER_BATCH).entries()) {
      const facts = await loadImportFacts(transaction, storeId, listSkus(rows, layout));
      const commands = JSON.stringify(builder.addRows(rows, facts));
      await db.insertInto('importBatches').values({ storeId, importId: id, batchIndex, commands }).execute();
    }

    const preview: ImportPreview = {
      id,
      sheetName: table.sheetName,
      sheetNames: sheets.filter((sheet) => sheet.rows.length > 0).flatMap((sheet) => sheet.name ?? []),
      headingRow: table.headingRow.number,
      headings: table.columns.map((column) => column.heading),
      ...builder.getSummary(),
    };
    assertProductCapacity(await getProductCount(transaction, storeId), preview.counts.create);
    await db
      .insertInto('imports')
      .values({ id, storeId, preview: JSON.stringify(preview), createdAt: context.getNow() })
      .execute();
  });
}
