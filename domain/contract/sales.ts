import { z } from 'zod';
import { idField, moneySchema } from './fields';
import { UNITS } from './products';
import type { RouteTable } from './route';

/** A period over 90 days needs a migration of the server's `product_sales_bounds`. */
export const SALES_PERIODS = ['7', '30', '90'] as const;
export type SalesPeriod = (typeof SALES_PERIODS)[number];

const salesTotalSchema = z.object({ amount: moneySchema, orderCount: z.int() });
export type SalesTotal = z.output<typeof salesTotalSchema>;

const dailySalesSchema = salesTotalSchema.extend({ date: z.iso.date() });
export type DailySales = z.output<typeof dailySalesSchema>;

const soldProductSchema = z.object({
  productId: idField,
  nameAr: z.string(),
  nameEn: z.string().nullable(),
  unit: z.enum(UNITS),
  soldQuantity: z.int(),
  amount: moneySchema,
  availableQuantity: z.int(),
  /** Whole days until the available quantity is sold at the period's rate. */
  daysOfStock: z.int(),
});
export type SoldProduct = z.output<typeof soldProductSchema>;

const salesReportSchema = z.object({
  current: salesTotalSchema,
  previous: salesTotalSchema,
  daily: z.array(dailySalesSchema),
  bestSellers: z.array(soldProductSchema),
  runningOut: z.array(soldProductSchema),
});
export type SalesReport = z.output<typeof salesReportSchema>;

export const salesRoutes = {
  getSalesReport: {
    method: 'GET',
    path: '/sales',
    access: 'store',
    summary: 'Compare the orders delivered in the last days with the period before',
    input: z.object({ days: z.enum(SALES_PERIODS).default('30') }),
    output: salesReportSchema,
  },
} satisfies RouteTable;
