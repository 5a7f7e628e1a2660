import type { Context } from '../context';
import type { JobPayloads } from './queue';

export async function sendPush(
  context: Context,
  { userId, notification }: JobPayloads['sendPush'],
): Promise<void> {
  const recipients = await context.db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['devices.token', 'devices.platform', 'users.language'])
    .where('users.id', '=', userId)
    .execute();
  for (const { language, ...device } of recipients) {
    await context.pushSender?.sendPush(device, notification, language);
  }
}
