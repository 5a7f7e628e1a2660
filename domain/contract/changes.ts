import { z } from 'zod';
import { LIMITS } from './limits';
import { orderDetailSchema } from './orders';
import { productSchema } from './products';
import { pageInput, type RouteTable } from './route';
import { warehouseSchema } from './warehouses';

const changePageSchema = z.object({
  products: z.array(productSchema),
  warehouses: z.array(warehouseSchema),
  orders: z.array(orderDetailSchema),
  /** The number of products in the store, for showing progress. */
  productCount: z.int(),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type ChangePage = z.output<typeof changePageSchema>;

export const changeRoutes = {
  listChanges: {
    method: 'GET',
    path: '/changes',
    access: 'store',
    summary: 'Read the products, warehouses and open orders, then what changed after the cursor',
    input: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}(\.\d{1,15}){4}(_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/)
        .optional(),
      limit: pageInput.shape.limit.unwrap().default(LIMITS.pageSize),
    }),
    output: changePageSchema,
  },
} satisfies RouteTable;
