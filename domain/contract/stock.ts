import { z } from 'zod';
import {
  idField,
  optionalReasonField,
  positiveQuantityField,
  quantityField,
  timestampSchema,
} from './fields';
import { productSchema, stockLineSchema, UNITS } from './products';
import { createPageSchema, pageInput, type RouteTable } from './route';

const MOVEMENT_REASONS = [
  'created',
  'counted',
  'received',
  'written_off',
  'transferred',
  'shipped',
  'imported',
  'deleted',
] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

const stockMovementSchema = z
  .object({
    id: idField,
    sequence: z.int(),
    productId: idField,
    nameAr: z.string(),
    nameEn: z.string().nullable(),
    unit: z.enum(UNITS),
    warehouseId: idField,
    warehouseName: z.string(),
    reason: z.enum(MOVEMENT_REASONS),
    note: z.string().nullable(),
    orderId: idField.nullable(),
    orderNumber: z.string().nullable(),
    quantityBefore: z.int(),
    quantityAfter: z.int(),
    byUid: z.string(),
    at: timestampSchema,
  })
  .meta({ id: 'StockMovement' });
export type StockMovement = z.output<typeof stockMovementSchema>;

const stockLineIdInput = z.object({ productId: idField, warehouseId: idField });

const stockCountInput = stockLineIdInput.extend({
  quantity: quantityField,
  expectedQuantity: quantityField.nullable(),
  lowStockThreshold: quantityField.optional(),
});
export type StockCount = z.output<typeof stockCountInput>;

const stockAdjustmentInput = stockLineIdInput.extend({
  reason: z.enum(['received', 'written_off']),
  quantity: positiveQuantityField,
  note: optionalReasonField,
});
export type StockAdjustment = z.output<typeof stockAdjustmentInput>;

const stockTransferInput = z.object({
  productId: idField,
  fromWarehouseId: idField,
  toWarehouseId: idField,
  quantity: positiveQuantityField,
});
export type StockTransfer = z.output<typeof stockTransferInput>;

export const stockRoutes = {
  setStockLine: {
    method: 'PUT',
    path: '/stock-lines/{productId}_{warehouseId}',
    access: 'store',
    summary: 'Set a quantity; expectedQuantity is null for a new link',
    input: stockCountInput,
    output: stockLineSchema,
  },
  deleteStockLine: {
    method: 'DELETE',
    path: '/stock-lines/{productId}_{warehouseId}',
    access: 'store',
    summary: 'Unlink a product from a warehouse that holds none of it',
    input: stockLineIdInput,
    output: productSchema,
  },
  adjustStock: {
    method: 'POST',
    path: '/stock-adjustments',
    access: 'store',
    summary: 'Receive or write off a quantity, whatever the line holds by then',
    input: stockAdjustmentInput,
    output: productSchema,
  },
  transferStock: {
    method: 'POST',
    path: '/stock-transfers',
    access: 'store',
    summary: 'Move unreserved stock between warehouses',
    input: stockTransferInput,
    output: productSchema,
  },
  listStockMovements: {
    method: 'GET',
    path: '/stock-movements',
    access: 'store',
    summary: 'List changes of quantity, newest first',
    input: pageInput.extend(stockLineIdInput.partial().shape),
    output: createPageSchema(stockMovementSchema),
  },
} satisfies RouteTable;
