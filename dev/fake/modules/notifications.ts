import { randomUUID } from 'node:crypto';
import type {
  Notification,
  NotificationContent,
  NotificationKind,
} from '@midmak/domain/contract/notifications';
import { planNotifications } from '@midmak/domain/rules/notifications';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore, type FakeWrite } from '../writes';

function getMutedKinds({ db }: FakeContext, storeId: string): NotificationKind[] {
  return db.mutedKindsByStore.get(storeId) ?? [];
}

function sendPush({ db, storeId, pushSender, logger }: FakeWrite, notification: Notification): void {
  const userId = db.stores.getRow(storeId).ownerUid;
  for (const { device } of db.sessions.listRows({ userId })) {
    if (!device) continue;
    pushSender
      ?.sendPush(device, notification, db.users.getRow(userId).language)
      .catch((error: Error) => logger.warn('Push was not sent', { reason: error.message }));
  }
}

export function createNotifications(write: FakeWrite, contents: readonly NotificationContent[]): void {
  const { db, storeId, now } = write;
  for (const notification of planNotifications(contents, getMutedKinds(write, storeId), now, randomUUID)) {
    db.notifications.saveRow({ ...notification, storeId, sequence: db.notifications.takeSequence() });
    write.hint.notification = notification;
    markChanged(write, 'notifications', 'home');
    sendPush(write, notification);
  }
}

export const notificationHandlers = {
  getNotificationSettings: (context, { caller }) => ({ mutedKinds: getMutedKinds(context, caller.storeId) }),

  listNotifications({ db }, { input, caller: { storeId } }) {
    const page = cutPage(db.notifications.listRows({ storeId }), input);
    const items = page.items.map(
      ({ storeId: _storeId, sequence: _sequence, ...notification }) => notification,
    );
    return { ...page, items };
  },

  markNotificationsRead(context, request) {
    const { notifications } = context.db;
    writeStore(context, request, request.caller, (write) => {
      for (const { id } of notifications.listRows({ storeId: write.storeId, id: request.input.id })) {
        notifications.updateRow(id, { isRead: true });
      }
      markChanged(write, 'notifications', 'home');
    });
  },

  saveNotificationSettings(context, request) {
    writeStore(context, request, request.caller, (write) => {
      write.db.mutedKindsByStore.set(write.storeId, request.input.mutedKinds);
      markChanged(write, 'notifications');
    });
    return { mutedKinds: getMutedKinds(context, request.caller.storeId) };
  },

  registerDevice({ db }, { input, caller }) {
    const previousSession = db.sessions.listRows().find((session) => session.device?.token === input.token);
    if (previousSession) db.sessions.updateRow(previousSession.id, { device: undefined });
    db.sessions.updateRow(caller.sessionId, { device: input });
    return input;
  },
} satisfies FakeHandlers;
