import { sql } from 'kysely';
import type { ModuleHandlers } from '../../context';

export const systemHandlers = {
  async getHealth({ db }) {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  },
} satisfies ModuleHandlers;
