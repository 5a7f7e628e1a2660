import { replaceDatabaseName } from '@midmak/dev/server/databaseUrl';
import { runSql } from '../support/database';
import { createDeployment } from '../support/deployment/deployment';
import { routeToInstance } from '../support/deployment/instance';
import { createProduct, createSeller } from '../support/factories';

let deployment, adminUrl, backupName, seller, cursorBeforeBackup, cursorAfterBackup, productsAfterRestore;

beforeAll(async () => {
  deployment = await createDeployment();
  adminUrl = replaceDatabaseName(deployment.environment.DATABASE_URL, 'postgres');
  backupName = `${deployment.databaseName}_backup`;
  seller = await createSeller(await deployment.startInstance());
  await createProduct(seller);
  cursorBeforeBackup = (await seller.callRoute('listChanges')).cursor;

  await deployment.killInstances();
  await runSql(adminUrl, `create database ${backupName} template ${deployment.databaseName}`);

  seller = routeToInstance(seller, await deployment.startInstance());
  await createProduct(seller, { sku: 'LOST' });
  cursorAfterBackup = (await seller.callRoute('listChanges', { cursor: cursorBeforeBackup })).cursor;

  await deployment.killInstances();
  const restored = await deployment.startInstance({
    DATABASE_URL: replaceDatabaseName(adminUrl, backupName),
  });
  seller = routeToInstance(seller, restored);
  productsAfterRestore = [
    await createProduct(seller),
    await createProduct(seller),
    await createProduct(seller),
  ];
});
afterAll(async () => {
  await deployment.stop();
  await runSql(adminUrl, `drop database if exists ${backupName} with (force)`);
});

test('a cursor issued after the backup stays expired once the restored store has passed its revision', async () => {
  const error = await seller.captureError('listChanges', { cursor: cursorAfterBackup });

  expect(error.code).toBe('cursor_expired');
});

test('a cursor issued before the backup continues with the changes since the restore', async () => {
  const page = await seller.callRoute('listChanges', { cursor: cursorBeforeBackup });

  expect(page.products).toEqual(productsAfterRestore);
});
