import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { accountHandlers } from './accounts/accountHandlers';
import { authHandlers } from './accounts/authHandlers';
import { deletionHandlers } from './accounts/deletionHandlers';
import { bulkEditHandlers } from './bulkEdits/handlers';
import { changeHandlers } from './changes/handlers';
import { exportHandlers } from './exports/handlers';
import { financeHandlers } from './finance/handlers';
import { homeHandlers } from './home/handlers';
import { importHandlers } from './imports/handlers';
import { notificationHandlers } from './notifications/handlers';
import { orderHandlers } from './orders/handlers';
import { platformOrderHandlers } from './orders/platformHandlers';
import { productHandlers } from './products/handlers';
import { reviewHandlers } from './reviews/handlers';
import { salesHandlers } from './sales/handlers';
import { stockHandlers } from './stock/handlers';
import { storeHandlers } from './stores/handlers';
import { systemHandlers } from './system/handlers';
import { ticketHandlers } from './tickets/handlers';
import { uploadHandlers } from './uploads/handlers';
import { warehouseHandlers } from './warehouses/handlers';
import { withdrawalHandlers } from './withdrawals/handlers';

/** The type requires a handler for every route of the table. */
export const handlers: Handlers<Context> = {
  ...systemHandlers,
  ...authHandlers,
  ...accountHandlers,
  ...deletionHandlers,
  ...storeHandlers,
  ...homeHandlers,
  ...uploadHandlers,
  ...warehouseHandlers,
  ...productHandlers,
  ...stockHandlers,
  ...importHandlers,
  ...exportHandlers,
  ...bulkEditHandlers,
  ...changeHandlers,
  ...orderHandlers,
  ...platformOrderHandlers,
  ...financeHandlers,
  ...withdrawalHandlers,
  ...salesHandlers,
  ...reviewHandlers,
  ...ticketHandlers,
  ...notificationHandlers,
};
