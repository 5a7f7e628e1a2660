import { sql } from 'kysely';
import type { RouteOutput } from '@midmak/domain/contract/routes';
import type { Context, ModuleHandlers } from '../../context';
import { fetchPage, mapPage } from '../../db/pagination';
import { writeOnce } from '../../writes/idempotency';
import { markChanged, writeStore } from '../../writes/storeWrite';
import { lockSession } from '../accounts/sessions';

function getSettings({ db }: Context, storeId: string): Promise<RouteOutput<'getNotificationSettings'>> {
  return db
    .selectFrom('stores')
    .select('mutedNotificationKinds as mutedKinds')
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
}

export const notificationHandlers = {
  getNotificationSettings: (context, { caller }) => getSettings(context, caller.storeId),

  async listNotifications({ db }, { input, caller }) {
    const query = db.selectFrom('notifications').selectAll().where('storeId', '=', caller.storeId);
    const page = await fetchPage(query, 'notifications', input);
    return mapPage(page, ({ id, content, isRead, createdAt }) => ({ id, content, isRead, createdAt }));
  },

  async markNotificationsRead(context, request) {
    const { id } = request.input;
    await writeStore(context, request, request.caller, async (transaction) => {
      const update = transaction.db
        .updateTable('notifications')
        .set({ isRead: true })
        .where('storeId', '=', transaction.storeId);
      await (id ? update.where('id', '=', id) : update.where(sql<boolean>`not is_read`)).execute();
      markChanged(transaction, 'notifications', 'home');
    });
  },

  async saveNotificationSettings(context, request) {
    const { storeId } = request.caller;
    await writeStore(context, request, request.caller, async (transaction) => {
      await transaction.db
        .updateTable('stores')
        .set({ mutedNotificationKinds: request.input.mutedKinds })
        .where('id', '=', storeId)
        .execute();
      markChanged(transaction, 'notifications');
    });
    return getSettings(context, storeId);
  },

  async registerDevice(context, request) {
    const { sessionId } = request.caller;
    await writeOnce(context, request, async ({ db }) => {
      await lockSession(db, sessionId);
      await db.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
      await db
        .insertInto('devices')
        .values({ ...request.input, sessionId })
        .onConflict((conflict) => conflict.column('token').doUpdateSet({ ...request.input, sessionId }))
        .execute();
    });
    return request.input;
  },
} satisfies ModuleHandlers;
