import sharp from 'sharp';
import { assertDecodable } from '@midmak/server/modules/uploads/imageLimits';
import { createDeployment } from '../support/deployment/deployment';
import { buildProductInput, createSeller } from '../support/factories';

const SMALL_IMAGE = { create: { width: 16, height: 16, channels: 4, background: 'grey' } };
const FIFTY_MEGAPIXELS = { width: 10_000, height: 5000 };

async function readHeader(format, options, size) {
  const content = await sharp(SMALL_IMAGE).toFormat(format, options).toBuffer();
  return { ...(await sharp(content).metadata()), ...size };
}

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
  ['webp', {}],
])('a 50-megapixel %s with options %j is decoded', async (format, options) => {
  const header = await readHeader(format, options, FIFTY_MEGAPIXELS);

  expect(() => assertDecodable(header)).not.toThrow();
});

test.each([
  ['jpeg', { progressive: true, chromaSubsampling: '4:4:4' }, FIFTY_MEGAPIXELS, 'exceeds 25000000 pixels'],
  ['png', { progressive: true }, FIFTY_MEGAPIXELS, 'exceeds 37500000 pixels'],
  ['png', {}, { width: 1_000_000, height: 50 }, 'exceeds 20000 pixels'],
])('a %s with options %j and size %j is refused before decoding', async (format, options, size, message) => {
  const header = await readHeader(format, options, size);

  expect(() => assertDecodable(header)).toThrow(message);
});

describe('with a heap of 128 MB', () => {
  let deployment;
  beforeAll(async () => {
    deployment = await createDeployment();
  });
  afterAll(() => deployment.stop());

  test('waiting requests whose bodies parse to 20 MB each do not exhaust it', async () => {
    const instance = await deployment.startInstance({ NODE_OPTIONS: '--max-old-space-size=128' });
    const { accessToken } = (await createSeller(instance)).getTokens();
    const request = {
      method: 'POST',
      headers: {
        authorization: `Bearer ${accessToken}`,
        'content-type': 'application/json',
        'idempotency-key': '1',
      },
      body: JSON.stringify(buildProductInput({ unknownField: Array(330_000).fill({}) })),
    };

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => fetch(`${instance.apiUrl}/products`, request)),
    );

    expect(responses.map(({ status }) => status)).toContain(201);
    expect(instance.isRunning()).toBe(true);
  });
});
