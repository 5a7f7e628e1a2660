import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { bulkEditRoutes } from './bulkEdits';
import { changeRoutes } from './changes';
import { exportRoutes } from './exports';
import { financeRoutes } from './finance';
import { homeRoutes } from './home';
import { importRoutes } from './imports';
import { notificationRoutes } from './notifications';
import { orderRoutes } from './orders';
import { productRoutes } from './products';
import { reviewRoutes } from './reviews';
import { salesRoutes } from './sales';
import { stockRoutes } from './stock';
import { storeRoutes } from './stores';
import { systemRoutes } from './system';
import { ticketRoutes } from './tickets';
import { uploadRoutes } from './uploads';
import { warehouseRoutes } from './warehouses';
import { withdrawalRoutes } from './withdrawals';

/** The source of the handler types, the Express routes, the app's client and the OpenAPI document. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...storeRoutes,
  ...homeRoutes,
  ...uploadRoutes,
  ...warehouseRoutes,
  ...productRoutes,
  ...stockRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...bulkEditRoutes,
  ...changeRoutes,
  ...orderRoutes,
  ...financeRoutes,
  ...withdrawalRoutes,
  ...salesRoutes,
  ...reviewRoutes,
  ...ticketRoutes,
  ...notificationRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

/** What a client sends. */
export type RequestInput<Name extends RouteName> = z.input<Routes[Name]['input']>;
/** What a handler receives: validated, normalized and with defaults. */
export type ParsedInput<Name extends RouteName> = z.output<Routes[Name]['input']>;
export type RouteOutput<Name extends RouteName> = z.output<Routes[Name]['output']>;
