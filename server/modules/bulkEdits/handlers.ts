import type { BulkEdit } from '@midmak/domain/contract/bulkEdits';
import type { Context, ModuleHandlers } from '../../context';
import type { ApiRequest } from '../../http/handlers';
import { writeOnce } from '../../writes/idempotency';
import { writeStore } from '../../writes/storeWrite';
import { applyBulkEdit, undoBulkEdit } from './apply';
import { createBulkEditPreview } from './preview';
import { getBulkEdit } from './queries';

async function writeBulkEdit(
  context: Context,
  request: ApiRequest<'applyBulkEdit' | 'undoBulkEdit'>,
  write: typeof applyBulkEdit,
): Promise<BulkEdit> {
  const { input, caller } = request;
  await writeStore(context, request, caller, (transaction) => write(transaction, input.id));
  return (await getBulkEdit(context, caller.storeId, input.id)).record;
}

export const bulkEditHandlers = {
  async previewBulkEdit(context, request) {
    const { storeId } = request.caller;
    const recordId = await context.storeQueue.runTask(storeId, () =>
      writeOnce(context, request, ({ db }, id) =>
        createBulkEditPreview({ ...context, db }, { id, storeId }, request.input),
      ),
    );
    return (await getBulkEdit(context, storeId, recordId)).record;
  },

  applyBulkEdit: (context, request) => writeBulkEdit(context, request, applyBulkEdit),
  undoBulkEdit: (context, request) => writeBulkEdit(context, request, undoBulkEdit),
} satisfies ModuleHandlers;
