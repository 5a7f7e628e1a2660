import { z } from 'zod';
import { financeSummarySchema } from './finance';
import { emptyInput, type RouteTable } from './route';

const homeSchema = z.object({
  newOrdersToday: z.int(),
  newOrders: z.int(),
  lowStockCount: z.int(),
  openTickets: z.int(),
  unreadReviews: z.int(),
  unreadNotifications: z.int(),
  finance: financeSummarySchema,
});
export type Home = z.output<typeof homeSchema>;

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    access: 'store',
    summary: 'Read the counters and the balance of the Home screen',
    input: emptyInput,
    output: homeSchema,
  },
} satisfies RouteTable;
