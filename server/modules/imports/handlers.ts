import { requireRecord } from '@midmak/domain/contract/errors';
import type { ModuleHandlers } from '../../context';
import { runSheetTask } from '../../sheets/queue';
import { findCompletedWrite } from '../../writes/idempotency';
import { writeStore } from '../../writes/storeWrite';
import { applyImport } from './apply';
import { createImportPreview } from './preview';
import { getImportPreview, getImportResult } from './queries';

export const importHandlers = {
  async previewImport(context, request) {
    const { storeId } = request.caller;
    const id =
      (await findCompletedWrite(context, request)) ??
      (await runSheetTask(storeId, () => createImportPreview(context, request)));
    return getImportPreview(context, storeId, id);
  },

  async applyImport(context, request) {
    const { input, caller } = request;
    await writeStore(context, request, caller, (transaction) => applyImport(transaction, input.id));
    return requireRecord(await getImportResult(context, caller.storeId, input.id));
  },
} satisfies ModuleHandlers;
