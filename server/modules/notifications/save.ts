import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { NotificationContent } from '@midmak/domain/contract/notifications';
import { planNotifications } from '@midmak/domain/rules/notifications';
import { selectJsonRows } from '../../db/expressions';
import { buildJobInsert } from '../../jobs/queue';
import { markChanged, type StoreTransaction } from '../../writes/storeWrite';

/** Stores and announces the notifications whose kind the seller has not switched off. */
export function createNotifications(
  transaction: StoreTransaction,
  contents: readonly NotificationContent[],
): void {
  const { storeId, store, now } = transaction;
  const notifications = planNotifications(contents, store.mutedNotificationKinds, now, randomUUID);
  if (notifications.length === 0) return;

  transaction.sendStatement(sql`
    insert into notifications (id, content, store_id, created_at)
    select source.*, ${storeId}, ${now} from ${selectJsonRows(notifications, { id: 'uuid', content: 'jsonb' })}
  `);
  transaction.hint.notification = notifications.at(-1);
  markChanged(transaction, 'notifications', 'home');

  if (!transaction.pushSender) return;
  const jobs = notifications.map((notification) => ({ userId: store.ownerUid, notification }));
  transaction.sendStatement(buildJobInsert('sendPush', jobs));
}
