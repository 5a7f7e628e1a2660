import { z } from 'zod';
import { createTextField, idField, moneySchema, timestampSchema } from './fields';
import { createPageSchema, emptyInput, noOutput, pageInput, type RouteTable } from './route';

export const NOTIFICATION_KINDS = [
  'new_order',
  'order_cancelled',
  'low_stock',
  'review',
  'ticket_reply',
  'withdrawal_result',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const productNameShape = { nameAr: z.string(), nameEn: z.string().nullable() };

/** The facts from which the app words a notification. `recordId` is the record that a tap opens. */
const notificationContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('new_order'), recordId: idField, orderNumber: z.string(), amount: moneySchema }),
  z.object({
    kind: z.literal('order_cancelled'),
    recordId: idField,
    orderNumber: z.string(),
    reason: z.string(),
  }),
  z.object({ kind: z.literal('low_stock'), recordId: idField, ...productNameShape }),
  z.object({ kind: z.literal('review'), recordId: idField, stars: z.int(), ...productNameShape }),
  z.object({ kind: z.literal('ticket_reply'), recordId: idField, subject: z.string() }),
  z.object({
    kind: z.literal('withdrawal_result'),
    recordId: idField,
    amount: moneySchema,
    isPaid: z.boolean(),
  }),
]);
export type NotificationContent = z.output<typeof notificationContentSchema>;

const notificationSchema = z
  .object({
    id: idField,
    content: notificationContentSchema,
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

const settingsSchema = z.object({
  mutedKinds: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
});

const deviceSchema = z.object({
  token: createTextField(1, 500),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.output<typeof deviceSchema>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'store',
    summary: 'List notifications, newest first',
    input: pageInput,
    output: createPageSchema(notificationSchema),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'store',
    status: 204,
    summary: 'Mark one notification as read, or all when no id is given',
    input: z.object({ id: idField.optional() }),
    output: noOutput,
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/notification-settings',
    access: 'store',
    summary: 'Read which kinds of notification are switched off',
    input: emptyInput,
    output: settingsSchema,
  },
  saveNotificationSettings: {
    method: 'PUT',
    path: '/notification-settings',
    access: 'store',
    summary: 'Choose which kinds of notification are switched off',
    input: settingsSchema,
    output: settingsSchema,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    access: 'user',
    status: 201,
    summary: 'Store the push token of this sign-in',
    input: deviceSchema,
    output: deviceSchema,
  },
} satisfies RouteTable;
