import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { queueJob } from '@midmak/server/jobs/queue';
import { runSql } from '../support/database';
import {
  advanceOrder,
  createImage,
  createSeller,
  createStockedProduct,
  createWarehouse,
  placeOrder,
  uploadImage,
} from '../support/factories';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';

let server, seller;
beforeAll(async () => {
  server = await startTestServer();
  server.context.logger.silent = true;
});
beforeEach(async () => {
  seller = await createSeller(server);
});
afterAll(() => server.stop());

const queryDatabase = (text, values) => runSql(server.settings.databaseUrl, text, values);

async function runCleanupAfter(duration) {
  server.clock.advanceBy(duration);
  await queueJob(server.context.db, 'deleteExpiredData', {});
  await waitUntil(async () => (await queryDatabase('select from graphile_worker.jobs')).length === 0);
}

async function listFiles(uploadId = '') {
  const paths = await readdir(server.filesDirectory, { recursive: true });
  return paths.filter((path) => path.includes(`${uploadId}.`));
}

test('the clean-up is scheduled', async () => {
  const schedule = await waitUntil(
    async () => (await queryDatabase('table graphile_worker._private_known_crontabs'))[0],
  );

  expect(schedule.identifier).toBe('deleteExpiredData');
});

test('an upload that no record uses is deleted with its files after seven days', async () => {
  const { id } = await uploadImage(seller);

  await runCleanupAfter({ days: 6 });
  expect(await listFiles(id)).toHaveLength(2);

  await runCleanupAfter({ days: 2 });
  expect(await listFiles(id)).toEqual([]);
  expect(await seller.captureError('getUpload', { id })).toMatchObject({ code: 'not_found' });
});

test('photos, proofs and attachments in use are kept', async () => {
  const product = await createStockedProduct(seller);
  const [proof, attachment] = [await uploadImage(seller, 'proof'), await uploadImage(seller, 'ticket')];
  const { id } = await advanceOrder(
    seller,
    await placeOrder(seller, [{ productId: product.id, qty: 1 }]),
    'shipped',
  );
  await seller.callRoute('transitionOrder', {
    id,
    expectedFrom: 'shipped',
    to: 'delivered',
    proofUploadId: proof.id,
  });
  await seller.callRoute('createTicket', {
    subject: 'سؤال',
    category: 'other',
    body: 'مرفق',
    attachmentIds: [attachment.id],
  });

  await runCleanupAfter({ days: 8 });

  for (const uploadId of [product.photoIds[0], proof.id, attachment.id]) {
    expect(await listFiles(uploadId)).toHaveLength(2);
  }
});

test('the files of an upload whose row was never committed are deleted', async () => {
  await queryDatabase("alter table uploads add check (file_name <> 'interrupted.png')");
  const fileCount = (await listFiles()).length;
  await seller.captureError(
    'createUpload',
    { purpose: 'product' },
    { file: new File([await createImage()], 'interrupted.png') },
  );
  expect(await listFiles()).toHaveLength(fileCount + 2);

  await runCleanupAfter({ days: 8 });

  expect(await listFiles()).toHaveLength(fileCount);
});

test('only the password tokens that have expired are deleted', async () => {
  const [expiredEmail, validEmail] = [`${randomUUID()}@example.com`, `${randomUUID()}@example.com`];
  await server.platform.callRoute('inviteSeller', { email: expiredEmail });
  server.clock.advanceBy({ days: 2 });
  await server.platform.callRoute('inviteSeller', { email: validEmail });

  await runCleanupAfter({ days: 2 });

  expect(await queryDatabase('select email from password_tokens')).toEqual([{ email: validEmail }]);
});

test('only the sign-ins that have been idle for 90 days are deleted', async () => {
  server.clock.advanceBy({ days: 89 });
  const activeSeller = await createSeller(server);

  await runCleanupAfter({ days: 2 });

  expect(await queryDatabase('select user_id from sessions')).toEqual([{ user_id: activeSeller.user.id }]);
});

test('a cursor older than 30 days expires only if its store has changed since', async () => {
  const { cursor: outdatedCursor } = await seller.callRoute('listChanges');
  await createWarehouse(seller);
  const { cursor } = await seller.callRoute('listChanges', { cursor: outdatedCursor });

  await runCleanupAfter({ days: 31 });

  expect(await seller.captureError('listChanges', { cursor: outdatedCursor })).toMatchObject({
    code: 'cursor_expired',
  });
  expect(await seller.callRoute('listChanges', { cursor })).toMatchObject({ cursor, warehouses: [] });
});
