import type { Server } from 'node:http';
import { createExpressApp } from '@midmak/server/http/expressApp';
import { createLiveServer } from '@midmak/server/live/liveServer';
import {
  FakeDatabase,
  type FakeContext,
  type FakeHandlers,
  type FakeServices,
  type FakeSettings,
} from './context';
import { accountHandlers } from './modules/accounts';
import { authHandlers } from './modules/auth';
import { changeHandlers } from './modules/changes';
import { financeHandlers } from './modules/finance';
import { notificationHandlers } from './modules/notifications';
import { orderHandlers } from './modules/orders';
import { platformOrderHandlers } from './modules/platformOrders';
import { productHandlers } from './modules/products';
import { reviewHandlers } from './modules/reviews';
import { authenticateUser } from './modules/sessions';
import { stockHandlers } from './modules/stock';
import { storeHandlers } from './modules/stores';
import { ticketHandlers } from './modules/tickets';
import { uploadHandlers } from './modules/uploads';
import { warehouseHandlers } from './modules/warehouses';
import { withdrawalHandlers } from './modules/withdrawals';

interface FakeApplicationOptions {
  settings: FakeSettings;
  services: FakeServices;
  /** The account with this address, once created through the API, signs in with the fixed access token. */
  testUserEmail: string;
}

/** Sheets, bulk edits, statements, sales and the OpenAPI document have no handler, and answer 404. */
const handlers: FakeHandlers = {
  getHealth: () => ({ status: 'ok' }),
  ...authHandlers,
  ...accountHandlers,
  ...changeHandlers,
  ...financeHandlers,
  ...notificationHandlers,
  ...orderHandlers,
  ...platformOrderHandlers,
  ...productHandlers,
  ...reviewHandlers,
  ...stockHandlers,
  ...storeHandlers,
  ...ticketHandlers,
  ...uploadHandlers,
  ...warehouseHandlers,
  ...withdrawalHandlers,
};

/** Serves the API and live updates from memory. The caller makes `httpServer` listen; `close` closes it. */
export function attachFakeApplication(
  httpServer: Server,
  { settings, services, testUserEmail }: FakeApplicationOptions,
): { context: FakeContext; close(): Promise<void> } {
  const live = createLiveServer((token) => authenticateUser(context, token));
  const apiUrl = `${settings.publicUrl}/api`;
  const context: FakeContext = { ...services, settings, apiUrl, testUserEmail, db: new FakeDatabase(), live };

  const backend = { context, handlers, authenticateUser };
  httpServer.on('request', createExpressApp({ backend, settings, logger: services.logger }));
  live.attach(httpServer);
  return { context, close: () => live.close() };
}
