import { addHours } from '@midmak/domain/rules/time';
import type { Context } from '../context';
import { deleteOldCheckpoints } from '../modules/changes/checkpoints';
import { deleteUnusedUploads } from '../modules/uploads/cleanup';

const UNUSED_UPLOAD_HOURS = 7 * 24;
const FEED_CHECKPOINT_HOURS = 30 * 24;
const PREVIEW_HOURS = 7 * 24;
const NOTIFICATION_HOURS = 180 * 24;

export async function deleteExpiredData(context: Context): Promise<void> {
  const { db } = context;
  const now = context.getNow();
  await db.deleteFrom('passwordTokens').where('expiresAt', '<', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
  await db.deleteFrom('rateLimits').where('expire', '<', Date.parse(now)).execute();
  await db.deleteFrom('notifications').where('createdAt', '<', addHours(now, -NOTIFICATION_HOURS)).execute();
  await deleteOldCheckpoints(context, addHours(now, -FEED_CHECKPOINT_HOURS));
  await db.deleteFrom('imports').where('createdAt', '<', addHours(now, -PREVIEW_HOURS)).execute();
  await db.deleteFrom('bulkEdits').where('createdAt', '<', addHours(now, -PREVIEW_HOURS)).execute();
  await deleteUnusedUploads(context, addHours(now, -UNUSED_UPLOAD_HOURS));
}
