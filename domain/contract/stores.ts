import { z } from 'zod';
import { compactCode } from '../rules/text';
import { createTextField, idField, labelField, nameField, timestampSchema } from './fields';
import { createPageSchema, emptyInput, idInput, platformPageInput, type RouteTable } from './route';

export const CURRENCIES = ['SAR', 'AED', 'QAR'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const storeSchema = z
  .object({
    id: idField,
    sequence: z.int(),
    ownerUid: idField,
    name: z.string(),
    crNumber: z.string(),
    city: z.string(),
    currency: z.enum(CURRENCIES),
    timeZone: z.string(),
    createdAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Store' });
export type Store = z.output<typeof storeSchema>;

export const storeInput = z.object({
  name: nameField,
  crNumber: createTextField(1, 40).overwrite(compactCode),
  city: labelField,
  currency: z.enum(CURRENCIES).optional(),
});
export type StoreInput = z.output<typeof storeInput>;

export const storeRoutes = {
  createStore: {
    method: 'POST',
    path: '/store',
    access: 'user',
    status: 201,
    summary: 'Set up the store of the signed-in user',
    input: storeInput,
    output: storeSchema,
  },
  getStore: {
    method: 'GET',
    path: '/store',
    access: 'store',
    summary: 'Read the store',
    input: emptyInput,
    output: storeSchema,
  },
  updateStore: {
    method: 'PUT',
    path: '/store',
    access: 'store',
    summary: 'Update the store; its currency is fixed',
    input: storeInput,
    output: storeSchema,
  },
  listPlatformStores: {
    method: 'GET',
    path: '/platform/stores',
    access: 'platform',
    summary: 'List stores, newest first',
    input: platformPageInput.extend({ status: z.enum(['open', 'closed']).optional() }),
    output: createPageSchema(storeSchema),
  },
  getPlatformStore: {
    method: 'GET',
    path: '/platform/stores/{id}',
    access: 'platform',
    summary: 'Read a store',
    input: idInput,
    output: storeSchema,
  },
} satisfies RouteTable;
