import { z } from 'zod';
import { idField, moneySchema, timestampSchema } from './fields';
import { ORDER_STATUSES } from './orders';

/** The `data` of each event type, to which `storeId` is added. Receivers read the record for the rest. */
export const webhookDataSchemas = {
  'order.status_changed': z.object({
    orderId: idField,
    externalId: z.string(),
    status: z.enum(ORDER_STATUSES),
  }),
  'product.changed': z.object({ productIds: z.array(idField) }),
  'withdrawal.requested': z.object({ withdrawalId: idField, amount: moneySchema }),
  'ticket.message_created': z.object({ ticketId: idField, messageId: idField }),
  'review.replied': z.object({ reviewId: idField, productId: idField }),
};

export type WebhookType = keyof typeof webhookDataSchemas;
export type WebhookData<Type extends WebhookType> = z.output<(typeof webhookDataSchemas)[Type]>;

export interface WebhookEvent {
  type: WebhookType;
  timestamp: z.output<typeof timestampSchema>;
  data: WebhookData<WebhookType> & { storeId: string };
}
