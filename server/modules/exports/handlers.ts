import type { ExportFormat } from '@midmak/domain/contract/exports';
import type { ModuleHandlers } from '../../context';
import type { FileResponse } from '../../http/handlers';
import type { FileStream } from '../../services';
import { runSheetTask } from '../../sheets/queue';
import { getStatement } from '../finance/queries';
import { getStore } from '../stores/queries';
import { writeProductSheet } from './productSheet';
import { writeStatementSheet } from './statementSheet';

const CONTENT_TYPES: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

function createDownload(baseName: string, format: ExportFormat, content: FileStream): FileResponse {
  return { content, contentType: CONTENT_TYPES[format], fileName: `${baseName}.${format}` };
}

export const exportHandlers = {
  exportProducts: (context, { input, caller }) =>
    runSheetTask(caller.storeId, async () =>
      createDownload('products', input.format, await writeProductSheet(context, caller.storeId, input)),
    ),

  exportStatement: (context, { input, caller }) =>
    runSheetTask(caller.storeId, async () => {
      const store = await getStore(context, caller.storeId);
      const statement = await getStatement(context, store, input.month);
      const content = await writeStatementSheet(statement, store, input.language);
      return createDownload(`statement-${input.month}`, 'xlsx', content);
    }),
} satisfies ModuleHandlers;
