import sharp from 'sharp';
import { createTicket } from '../support/actions';
import { describeBackends } from '../support/backends';
import {
  createImage,
  createProduct,
  createSeller,
  createStockedProduct,
  uploadImage,
} from '../support/factories';

const MAX_UPLOAD_BYTES = 5_242_880;

function createPdf(byteCount = 100) {
  return Buffer.from('%PDF-1.4\n'.padEnd(byteCount));
}

function createCanvas(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

async function downloadBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function fetchStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}

describeBackends((server) => {
  let seller;
  beforeAll(async () => {
    seller = await createSeller(server);
  });

  const uploadFile = (purpose, content, fileName = 'file', options = {}) =>
    seller.callRoute('createUpload', { purpose }, { file: new File([content], fileName), ...options });

  test('an image is turned upright and loses its metadata', async () => {
    const photo = await createCanvas(80, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '24/1 42/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { url } = await uploadFile('product', photo);

    const { width, height, exif } = await sharp(await downloadBytes(url)).metadata();
    expect({ width, height, exif }).toEqual({ width: 40, height: 80, exif: undefined });
  });

  test("a product's thumbnail is public", async () => {
    const { thumbnailUrl } = await createStockedProduct(seller);

    expect(await sharp(await downloadBytes(thumbnailUrl)).metadata()).toMatchObject({
      width: 240,
      format: 'jpeg',
    });
  });

  test('5,242,880 bytes pass whole', async () => {
    const { url } = await uploadFile('ticket', createPdf(MAX_UPLOAD_BYTES));

    expect((await downloadBytes(url)).byteLength).toBe(MAX_UPLOAD_BYTES);
  });

  test('one byte more gets 413 with the limit', async () => {
    await expect(uploadFile('ticket', createPdf(MAX_UPLOAD_BYTES + 1))).rejects.toMatchObject({
      status: 413,
      fields: [{ path: 'file', code: 'file_too_large', limit: MAX_UPLOAD_BYTES }],
    });
  });

  test('an image over 50 megapixels is refused', async () => {
    const image = await createCanvas(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

    await expect(uploadFile('product', image)).rejects.toMatchObject({
      status: 422,
      code: 'image_too_large',
    });
  });

  test('a file is judged by its content and not its name', async () => {
    expect(await uploadFile('ticket', await createImage(), 'scan.pdf')).toMatchObject({
      contentType: 'image/jpeg',
    });
  });

  test.each([
    ['an SVG', 'ticket', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['an empty file', 'ticket', () => ''],
    ['a truncated image', 'product', async () => (await createImage()).subarray(0, 80)],
    ['a PDF', 'product', createPdf],
    ['a PDF', 'proof', createPdf],
  ])('%s is refused for the purpose %s', async (_description, purpose, createContent) => {
    await expect(uploadFile(purpose, await createContent(), 'photo.jpg')).rejects.toMatchObject({
      status: 422,
      code: 'unsupported_file_type',
    });
  });

  test.each(['proof', 'ticket'])('a %s file opens only with its signature', async (purpose) => {
    const { url } = await uploadImage(seller, purpose);

    expect(await fetchStatus(url)).toBe(200);
    expect(await fetchStatus(url.split('?')[0])).toBe(404);
  });

  test('a signature fits neither another file nor a later expiry', async () => {
    const first = await uploadImage(seller, 'proof');
    const second = await uploadImage(seller, 'proof');

    expect(await fetchStatus(first.url.replace(first.id, second.id))).toBe(404);
    expect(await fetchStatus(first.url.replace('expires=', 'expires=9'))).toBe(404);
  });

  test('a signed link expires, and the lasting address gives a new one', async () => {
    const { id, url } = await uploadImage(seller, 'proof');
    server.clock.advanceBy({ hours: 1 });

    expect(await fetchStatus(url)).toBe(404);
    expect(await fetchStatus((await seller.callRoute('getUpload', { id })).url)).toBe(200);
  });

  test('a private file cannot become a product photo', async () => {
    const photoIds = [(await uploadImage(seller, 'proof')).id];

    await expect(createProduct(seller, { photoIds })).rejects.toMatchObject({ code: 'upload_not_found' });
  });

  test("a repeated upload is judged by the file's content", async () => {
    const sendImage = async (color) =>
      uploadFile('product', await createImage(color), 'photo.png', { idempotencyKey: 'upload' });
    const upload = await sendImage('red');

    expect(await sendImage('red')).toEqual(upload);
    await expect(sendImage('blue')).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  });

  test('an attachment keeps its Arabic file name', async () => {
    const { id } = await uploadFile('ticket', createPdf(), 'إيصال.pdf');
    const { messages } = await createTicket(seller, { attachmentIds: [id] });

    expect(messages[0].attachments).toEqual([{ id, fileName: 'إيصال.pdf', contentType: 'application/pdf' }]);
  });
});
