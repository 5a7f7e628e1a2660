import fc from 'fast-check';
import sharp from 'sharp';
import { parseAmount, parseQuantity } from '@midmak/domain/rules/numbers';
import { createImage, createSeller, createStockedProduct } from '../../support/factories';
import { startTestServer } from '../../support/server';

const SEED = 1;
const PART_HEADER = '--boundary\r\nContent-Disposition: form-data; name=';
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

let server, seller;
beforeAll(async () => {
  server = await startTestServer();
  seller = await createSeller(server);
  await createStockedProduct(seller);
});
afterAll(() => server.stop());

/** Copies of `content` that are cut short or have a few bytes overwritten. */
function listCorruptedCopies(content, count) {
  const offset = fc.noBias(fc.nat(content.length - 1));
  const truncated = offset.map((length) => content.subarray(0, length));
  const overwritten = fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1, maxLength: 4 }).map((edits) => {
    const copy = Buffer.from(content);
    for (const [index, byte] of edits) copy[index] = byte;
    return copy;
  });
  return [Buffer.alloc(0), ...fc.sample(fc.oneof(truncated, overwritten), { seed: SEED, numRuns: count })];
}

async function listUnexpectedStatuses(name, input, contents) {
  const responses = await Promise.all(
    contents.map((content) => seller.sendRequest(name, input, { file: new File([content], 'file') })),
  );
  return responses.map(({ status }) => status).filter((status) => ![201, 413, 422].includes(status));
}

test.each(['png', 'jpeg', 'webp'])('a corrupted %s upload is stored or refused', async (format) => {
  const image = await sharp(await createImage())
    .toFormat(format)
    .toBuffer();

  expect(
    await listUnexpectedStatuses('createUpload', { purpose: 'ticket' }, listCorruptedCopies(image, 30)),
  ).toEqual([]);
});

// Each workbook is read by a new process, so there are few of them.
test.each([
  ['xlsx', 6],
  ['csv', 30],
])('a corrupted %s import is previewed or refused', async (format, count) => {
  const { content } = await seller.callRoute('exportProducts', { format });

  expect(await listUnexpectedStatuses('previewImport', {}, listCorruptedCopies(content, count))).toEqual([]);
});

test.each([
  ['truncated JSON', '/products', { 'content-type': 'application/json' }, '{"sku":'],
  ['JSON that is no object', '/products', { 'content-type': 'application/json' }, 'null'],
  ['an unknown charset', '/products', { 'content-type': 'application/json; charset=unknown' }, '{}'],
  ['invalid gzip', '/products', { 'content-type': 'application/json', 'content-encoding': 'gzip' }, '{}'],
  ['multipart with no boundary', '/uploads', { 'content-type': 'multipart/form-data' }, 'text'],
  [
    'a truncated file part',
    '/uploads',
    { 'content-type': MULTIPART_TYPE },
    `${PART_HEADER}"file"; filename="a"\r\n\r\nab`,
  ],
  [
    'an unknown file part',
    '/uploads',
    { 'content-type': MULTIPART_TYPE },
    `${PART_HEADER}"photo"; filename="a"\r\n\r\nab\r\n--boundary--`,
  ],
])('%s is refused with 400', async (_name, path, headers, body) => {
  const authorization = `Bearer ${seller.getTokens().accessToken}`;

  const response = await fetch(server.apiUrl + path, {
    method: 'POST',
    headers: { authorization, ...headers },
    body,
  });

  expect(response.status).toBe(400);
});

test('the number readers return a well-formed value or an error code for any text', () => {
  const unit = fc.constantFrom(...'0019٠٩۵.,٫٬،-−+e \u0000\u200f', '\ud800', '9'.repeat(400));

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const [amount, quantity] = [parseAmount(text), parseQuantity(text)];
      return (
        (!amount.ok || /^-?\d+\.\d\d$/.test(amount.value)) && (!quantity.ok || !Number.isNaN(quantity.value))
      );
    }),
    { seed: SEED, numRuns: 10_000 },
  );
});
