import { sql } from 'kysely';
import type { ModuleHandlers } from '../../context';
import { buildOpenApiDocument } from './openApi';

let openApiDocument: { openapi: string } | undefined;

export const systemHandlers = {
  async getHealth({ db }) {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  },

  getOpenApiDocument() {
    openApiDocument ??= buildOpenApiDocument();
    return openApiDocument;
  },
} satisfies ModuleHandlers;
