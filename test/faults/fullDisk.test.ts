import * as fileSystem from 'node:fs/promises';
import { jest } from '@jest/globals';
import { createImage, createSeller } from '../support/factories';
import { startTestServer } from '../support/server';

const writeFile = jest.fn(fileSystem.writeFile);
jest.unstable_mockModule('node:fs/promises', () => ({ ...fileSystem, writeFile }));
jest.resetModules();
const { createDiskFileStore } = await import('@midmak/server/adapters/diskFileStore');

let server, seller;
beforeAll(async () => {
  server = await startTestServer({ createFileStore: createDiskFileStore });
  server.context.logger.silent = true;
  seller = await createSeller(server);
});
afterAll(() => server.stop());

/** The disk fills partway through the second of the photo's two files. */
async function uploadToFullDisk(options) {
  writeFile.mockImplementationOnce(fileSystem.writeFile).mockImplementationOnce(async (path, content) => {
    await fileSystem.writeFile(path, content.subarray(0, 10));
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  return seller.captureError('createUpload', { purpose: 'product' }, options);
}

test('a full disk answers storage_full and leaves no row and no partial file', async () => {
  const error = await uploadToFullDisk({ file: new File([await createImage()], 'photo.png') });

  const entries = await fileSystem.readdir(server.filesDirectory, { recursive: true, withFileTypes: true });
  expect(error).toMatchObject({ status: 503, code: 'storage_full' });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  expect(await server.context.db.selectFrom('uploads').select('id').execute()).toEqual([]);
});

test('the same request succeeds once there is space', async () => {
  const options = { file: new File([await createImage()], 'photo.png'), idempotencyKey: 'photo-1' };
  await uploadToFullDisk(options);

  const upload = await seller.callRoute('createUpload', { purpose: 'product' }, options);

  expect((await fetch(upload.url)).status).toBe(200);
});
