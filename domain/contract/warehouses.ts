import { z } from 'zod';
import { createTextField, idField, labelField, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { createPageSchema, idInput, pageInput, type RouteTable } from './route';

export const warehouseSchema = z
  .object({
    id: idField,
    storeId: idField,
    sequence: z.int(),
    name: z.string(),
    city: z.string(),
    addressText: z.string(),
    active: z.boolean(),
    productCount: z.int(),
    totalUnits: z.int(),
    createdAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Warehouse' });
export type Warehouse = z.output<typeof warehouseSchema>;

export const warehouseInput = z.object({
  name: labelField,
  city: labelField,
  addressText: createTextField(0, LIMITS.addressLength),
  active: z.boolean(),
});

export const warehouseRoutes = {
  listWarehouses: {
    method: 'GET',
    path: '/warehouses',
    access: 'store',
    summary: 'List warehouses, newest first',
    input: pageInput,
    output: createPageSchema(warehouseSchema),
  },
  createWarehouse: {
    method: 'POST',
    path: '/warehouses',
    access: 'store',
    status: 201,
    summary: 'Add a warehouse',
    input: warehouseInput,
    output: warehouseSchema,
  },
  getWarehouse: {
    method: 'GET',
    path: '/warehouses/{id}',
    access: 'store',
    summary: 'Read a warehouse',
    input: idInput,
    output: warehouseSchema,
  },
  updateWarehouse: {
    method: 'PUT',
    path: '/warehouses/{id}',
    access: 'store',
    summary: 'Update the given fields of a warehouse',
    input: warehouseInput.partial().extend(idInput.shape),
    output: warehouseSchema,
  },
  deleteWarehouse: {
    method: 'DELETE',
    path: '/warehouses/{id}',
    access: 'store',
    summary: 'Delete a warehouse that holds no stock and that no published product depends on',
    input: idInput,
    output: warehouseSchema,
  },
} satisfies RouteTable;
