import { sql, type RawBuilder } from 'kysely';
import type { Language } from '@midmak/domain/contract/accounts';
import type { Notification } from '@midmak/domain/contract/notifications';
import type { WebhookEvent } from '@midmak/domain/contract/webhooks';
import type { Database } from '../db/database';

export type MailContent =
  /** The job derives the token from `tokenSeed` and the secret, so the queue holds no usable token. */
  { kind: 'welcome' | 'password_reset'; tokenSeed: string } | { kind: 'iban_changed'; ibanSuffix: string };

export interface JobPayloads {
  sendMail: { to: string; language: Language; content: MailContent };
  sendWebhook: { id: string; event: WebhookEvent };
  sendPush: { userId: string; notification: Notification };
  deleteExpiredData: unknown;
}

/** Inserts a job for each payload. A job that fails is tried 25 times over about four days. */
export function buildJobInsert<Name extends keyof JobPayloads>(
  name: Name,
  payloads: readonly JobPayloads[Name][],
): RawBuilder<unknown> {
  return sql`
    select from json_array_elements(${JSON.stringify(payloads)}) as payload, graphile_worker.add_job(${name}, payload)
  `;
}

/** Queues a job in the caller's transaction. */
export async function queueJob<Name extends keyof JobPayloads>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await buildJobInsert(name, [payload]).execute(db);
}
