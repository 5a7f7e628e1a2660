import { z } from 'zod';
import {
  createNullableTextField,
  createTextField,
  externalIdField,
  idField,
  labelField,
  moneySchema,
  nonNegativeAmountField,
  optionalReasonField,
  positiveAmountField,
  positiveQuantityField,
  reasonField,
  searchField,
  timestampSchema,
} from './fields';
import { LIMITS } from './limits';
import { UNITS } from './products';
import { createPageSchema, idInput, pageInput, platformPageInput, type RouteTable } from './route';

export const ORDER_STATUSES = [
  'new',
  'accepted',
  'preparing',
  'shipped',
  'delivered',
  'rejected',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** The `byUid` of a change that the marketplace made. */
export const PLATFORM_ACTOR = 'platform';

const statusField = z.enum(ORDER_STATUSES);

const orderItemSchema = z.object({
  orderId: idField,
  productId: idField,
  warehouseId: idField,
  warehouseName: z.string(),
  nameSnapshot: z.string(),
  nameEnSnapshot: z.string().nullable(),
  sku: z.string(),
  unit: z.enum(UNITS),
  qty: z.int(),
  unitPrice: moneySchema,
});
export type OrderItem = z.output<typeof orderItemSchema>;

const statusEventSchema = z.object({
  orderId: idField,
  from: statusField,
  to: statusField,
  at: timestampSchema,
  byUid: z.string(),
  reason: z.string().nullable(),
});
export type StatusEvent = z.output<typeof statusEventSchema>;

const orderShape = {
  id: idField,
  storeId: idField,
  sequence: z.int(),
  /** Rises with each change of the order. */
  revision: z.int(),
  externalId: z.string(),
  number: z.string(),
  buyerName: z.string(),
  buyerPhone: z.string().nullable(),
  buyerCity: z.string(),
  addressText: z.string(),
  note: z.string().nullable(),
  status: statusField,
  itemCount: z.int(),
  subtotal: moneySchema,
  deliveryFee: moneySchema,
  commission: moneySchema,
  total: moneySchema,
  refundedAmount: moneySchema,
  createdAt: timestampSchema,
  deliveredAt: timestampSchema.nullable(),
  proofUploadId: idField.nullable(),
  proofPhotoUrl: z.string().nullable(),
};

const orderSchema = z.object(orderShape).meta({ id: 'Order' });
export type Order = z.output<typeof orderSchema>;

export const orderDetailSchema = z
  .object({ ...orderShape, items: z.array(orderItemSchema), events: z.array(statusEventSchema) })
  .meta({ id: 'OrderDetail' });
export type OrderDetail = z.output<typeof orderDetailSchema>;

const orderFilterInput = z.object({ status: statusField.optional(), q: searchField });
export type OrderFilter = z.output<typeof orderFilterInput>;

const orderTransitionInput = idInput.extend({
  to: statusField,
  expectedFrom: statusField,
  reason: optionalReasonField,
  proofUploadId: idField.nullable().default(null),
});
export type OrderTransition = z.output<typeof orderTransitionInput>;

const orderPlacementInput = z.object({
  externalId: externalIdField,
  storeId: idField,
  buyerName: labelField,
  buyerPhone: createNullableTextField(40).default(null),
  buyerCity: labelField,
  addressText: createTextField(1, LIMITS.addressLength),
  note: createNullableTextField(LIMITS.messageLength).default(null),
  deliveryFee: nonNegativeAmountField,
  commission: nonNegativeAmountField,
  items: z
    .array(
      z.object({
        productId: idField,
        qty: positiveQuantityField,
        warehouseId: idField.optional(),
        unitPrice: positiveAmountField.optional(),
      }),
    )
    .min(1)
    .max(LIMITS.orderItems),
});
export type OrderPlacement = z.output<typeof orderPlacementInput>;

export const orderRoutes = {
  listOrders: {
    method: 'GET',
    path: '/orders',
    access: 'store',
    summary: 'Search and list orders, newest first',
    input: pageInput.extend(orderFilterInput.shape),
    output: createPageSchema(orderSchema),
  },
  getOrder: {
    method: 'GET',
    path: '/orders/{id}',
    access: 'store',
    summary: 'Read an order with its items and events',
    input: idInput,
    output: orderDetailSchema,
  },
  transitionOrder: {
    method: 'POST',
    path: '/orders/{id}/transition',
    access: 'store',
    summary: 'Move an order to another status',
    input: orderTransitionInput,
    output: orderDetailSchema,
  },
  moveOrderItem: {
    method: 'PUT',
    path: '/orders/{id}/items/{itemIndex}',
    access: 'store',
    summary: 'Move an item of a new order to another warehouse',
    input: idInput.extend({
      itemIndex: z.coerce.number<number>().int().min(0).max(LIMITS.orderItems),
      warehouseId: idField,
    }),
    output: orderDetailSchema,
  },
  listPlatformOrders: {
    method: 'GET',
    path: '/platform/orders',
    access: 'platform',
    summary: 'List orders, newest first',
    input: platformPageInput.extend(orderFilterInput.shape),
    output: createPageSchema(orderSchema),
  },
  getPlatformOrder: {
    method: 'GET',
    path: '/platform/orders/{id}',
    access: 'platform',
    summary: 'Read an order with its items and events',
    input: idInput,
    output: orderDetailSchema,
  },
  placeOrder: {
    method: 'POST',
    path: '/platform/orders',
    access: 'platform',
    status: 201,
    summary: "Place a buyer's order",
    input: orderPlacementInput,
    output: orderDetailSchema,
  },
  cancelPlatformOrder: {
    method: 'POST',
    path: '/platform/orders/{id}/cancel',
    access: 'platform',
    summary: 'Reject a new order or cancel an accepted one',
    input: idInput.extend({ reason: reasonField }),
    output: orderDetailSchema,
  },
  refundOrder: {
    method: 'POST',
    path: '/platform/orders/{id}/refunds',
    access: 'platform',
    status: 201,
    summary: 'Refund all or part of a delivered order',
    input: idInput.extend({ externalId: externalIdField, amount: positiveAmountField }),
    output: orderDetailSchema,
  },
} satisfies RouteTable;
