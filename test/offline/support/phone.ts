import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { probeApi } from '@midmak/mobile/services/api/httpClient';
import { findProducts, listProducts } from '@midmak/mobile/services/offline/mirrorReads';
import { startRuntime } from '@midmak/mobile/services/runtime';
import { createDeviceStorage, openConnection } from './deviceStorage';
import { startFaultProxy } from './faultProxy';

const runningPhones = new Set();

export function stopPhones() {
  for (const phone of runningPhones) {
    phone.session?.close();
    phone.proxy.stop();
  }
  runningPhones.clear();
}

/** Returns a list that collects the delays of the phones' retry timers, which then never fire. */
export function captureRetryDelays() {
  const delays = [];
  const startTimer = globalThis.setTimeout;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs, ...args) => {
    const isRetry = [...runningPhones].some((phone) => callback === phone.session?.sync.retryNow);
    if (!isRetry) return startTimer(callback, delayMs, ...args);
    delays.push(delayMs);
  });
  return delays;
}

/** The app's real services, signed in as `seller` and synced, behind a fault proxy of their own. */
export async function startPhone(seller) {
  const proxy = await startFaultProxy(seller.server.origin);
  const storage = createDeviceStorage();
  const { tokenStore, fileStore } = storage;
  let connection;

  async function launchApp() {
    connection = openConnection(storage.driver);
    phone.runtime = await startRuntime(
      { apiUrl: proxy.apiUrl, createId: randomUUID, tokenStore, fileStore },
      connection.driver,
    );
  }

  const phone = {
    proxy,
    storage,
    get session() {
      return phone.runtime.auth.session.getValue();
    },
    listEntries: () => phone.session.outbox.entries.getValue(),
    listProducts: async (filter = {}) => (await listProducts(phone.session.database, filter)).items,
    /** The product as the screens show it. */
    readProduct: async ({ id }) => (await findProducts(phone.session.database, [id]))[0],
    signIn: ({ credentials }) => phone.runtime.auth.signIn('signIn', credentials),
    syncNow: () => phone.session.sync.retryNow(),
    killAfter: (statementCount) => connection.killAfter(statementCount),

    async disconnect() {
      proxy.chooseFault = () => 'drop_request';
      await probeApi(phone.runtime.http);
    },
    /** Lets the attempts made while offline end, then syncs with `chooseFault` in force. */
    async reconnect(chooseFault = null) {
      await phone.session.sync.runSync();
      proxy.chooseFault = chooseFault;
      await phone.syncNow();
    },
    async restart() {
      phone.killAfter(0);
      phone.session?.close();
      // SQLite rolls back the open transaction of a killed process, if there is one.
      await storage.driver.execAsync('rollback').catch(() => undefined);
      await launchApp();
    },
  };

  await launchApp();
  runningPhones.add(phone);
  await phone.signIn(seller);
  await phone.syncNow();
  return phone;
}
