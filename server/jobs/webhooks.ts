import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { WebhookData, WebhookType } from '@midmak/domain/contract/webhooks';
import type { Context } from '../context';
import type { StoreTransaction } from '../writes/storeWrite';
import { buildJobInsert, type JobPayloads } from './queue';

const DELIVERY_TIMEOUT_MS = 15_000;

/** Queues one event for each of `payloads`. */
export function queueWebhook<Type extends WebhookType>(
  transaction: StoreTransaction,
  type: Type,
  ...payloads: WebhookData<Type>[]
): void {
  const { settings, storeId, now } = transaction;
  if (!settings.webhook) return;
  const jobs = payloads.map((fields: WebhookData<WebhookType>) => ({
    id: randomUUID(),
    event: { type, timestamp: now, data: { storeId, ...fields } },
  }));
  transaction.sendStatement(buildJobInsert('sendWebhook', jobs));
}

export async function sendWebhook(
  context: Context,
  { id, event }: JobPayloads['sendWebhook'],
): Promise<void> {
  const { webhook } = context.settings;
  if (!webhook) throw new Error(`Webhook ${id} cannot be sent: WEBHOOK_URL is not set`);

  const body = JSON.stringify(event);
  const sentAt = new Date(context.getNow());
  const response = await fetch(webhook.url, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(webhook.secret).sign(id, sentAt, body),
    },
    redirect: 'manual',
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`Webhook ${id} was answered with status ${response.status}`);
}
