import { randomUUID } from 'node:crypto';
import {
  advanceWithdrawal,
  buildRefund,
  buildReviewInput,
  buildTransition,
  createFundedSeller,
  createTicket,
  deliverSale,
  orderProduct,
  readStockLine,
  updateProduct,
} from '../support/actions';
import { describeBackends } from '../support/backends';
import {
  buildOrderInput,
  buildProductInput,
  createProduct,
  createSeller,
  createStockedProduct,
  VALID_IBAN,
} from '../support/factories';

describeBackends((server) => {
  let seller;
  beforeAll(async () => {
    seller = await createSeller(server);
  });

  describe('Idempotency-Key', () => {
    let input;
    let options;
    beforeEach(() => {
      input = buildProductInput({ price: '15.00' });
      options = { idempotencyKey: randomUUID() };
    });

    const sendCreation = (fields, client = seller) =>
      client.callRoute('createProduct', { ...input, ...fields }, options);

    test('a repeat answers with the record as it now stands', async () => {
      const current = await updateProduct(seller, await sendCreation(), { price: '22.00' });

      expect(await sendCreation()).toEqual(current);
    });

    test('a repeat is judged by the parsed input', async () => {
      const product = await sendCreation();

      expect(await sendCreation({ price: '15', description: ' ' })).toEqual(product);
    });

    test('a repeat does not bring back a deleted record', async () => {
      const deleted = await seller.callRoute('deleteProduct', { id: (await sendCreation()).id });

      expect(await sendCreation()).toEqual(deleted);
    });

    test('other input gets 422', async () => {
      await sendCreation();

      await expect(sendCreation({ price: '16.00' })).rejects.toMatchObject({
        status: 422,
        code: 'idempotency_key_reused',
      });
    });

    test('a refusal is not stored', async () => {
      await expect(sendCreation({ status: 'published' })).rejects.toMatchObject({ status: 422 });

      expect(await sendCreation()).toMatchObject({ status: 'draft' });
    });

    test('a key belongs to its caller', async () => {
      const otherSeller = await createSeller(server);
      await sendCreation();

      expect(await sendCreation({}, otherSeller)).toMatchObject({ storeId: otherSeller.store.id });
    });

    test('a repeated transition succeeds and reserves once', async () => {
      const product = await createStockedProduct(seller);
      const transition = buildTransition(await orderProduct(seller, product, 30), 'accepted');
      const accepted = await seller.callRoute('transitionOrder', transition, options);

      expect(await seller.callRoute('transitionOrder', transition, options)).toEqual(accepted);
      expect(await readStockLine(seller, product)).toMatchObject({ reserved: 30 });
    });

    test('a withdrawal that is repeated long after it was paid is not requested again', async () => {
      const fundedSeller = await createFundedSeller(server, '900.00');
      const sendRequest = () =>
        fundedSeller.callRoute('requestWithdrawal', { amount: '200', iban: VALID_IBAN }, options);
      const paid = await advanceWithdrawal(server, await sendRequest(), ['processing', 'paid']);
      server.clock.advanceBy({ days: 80 });

      expect(await sendRequest()).toEqual(paid);
    });
  });

  describe.each([
    [
      'placeOrder',
      async () => buildOrderInput(seller, [{ productId: (await createStockedProduct(seller)).id, qty: 1 }]),
      { deliveryFee: '1' },
    ],
    ['refundOrder', async () => buildRefund(await deliverSale(seller, '300.00'), '100'), { amount: '1' }],
    [
      'createAdjustment',
      () => ({ id: seller.store.id, externalId: randomUUID(), amount: '5', reason: 'تسوية' }),
      { amount: '1' },
    ],
    ['createReview', async () => buildReviewInput(await createProduct(seller), 5), { stars: 1 }],
    [
      'addAgentMessage',
      async () => ({ id: (await createTicket(seller)).id, externalId: randomUUID(), body: 'نتابع' }),
      { body: 'تم' },
    ],
  ])('the externalId of %s', (name, buildInput, otherFields) => {
    let input;
    let record;
    beforeAll(async () => {
      input = await buildInput();
      record = await server.platform.callRoute(name, input);
    });

    test('answers a repeat with the first record', async () => {
      expect(await server.platform.callRoute(name, input)).toEqual(record);
    });

    test('refuses other input', async () => {
      expect(await server.platform.captureError(name, { ...input, ...otherFields })).toMatchObject({
        status: 422,
        code: 'external_id_reused',
      });
    });
  });

  test('an externalId is unique only within its parent record', async () => {
    const input = buildReviewInput(await createProduct(seller), 5);
    await server.platform.callRoute('createReview', input);
    const productId = (await createProduct(seller)).id;

    expect(await server.platform.callRoute('createReview', { ...input, productId })).toMatchObject({
      productId,
    });
  });

  describe('paging', () => {
    test('pages of 25 repeat and lose no row under inserts, and end with a null cursor', async () => {
      server.clock.freezeAt(server.clock.getNow());
      const owner = await createSeller(server);
      const products = [];
      while (products.length < 26) products.unshift(await createProduct(owner));

      const firstPage = await owner.callRoute('listProducts');
      await createProduct(owner);

      expect(firstPage.items).toEqual(products.slice(0, 25));
      expect(await owner.callRoute('listProducts', { cursor: firstPage.nextCursor, limit: 1 })).toEqual({
        items: products.slice(25),
        nextCursor: null,
      });
    });

    test.each([
      [{ limit: 201 }, { path: 'limit', code: 'too_big', limit: 200 }],
      [{ limit: 0 }, { path: 'limit', code: 'too_small' }],
      [{ cursor: 'abc' }, { path: 'cursor', code: 'invalid' }],
    ])('%j is refused', async (input, expected) => {
      expect(await seller.captureError('listProducts', input)).toMatchObject({
        status: 422,
        fields: [expected],
      });
    });
  });

  describe('failures', () => {
    async function postText(path, body, contentType = 'application/json') {
      const headers = {
        authorization: `Bearer ${seller.getTokens().accessToken}`,
        'content-type': contentType,
      };
      const response = await fetch(server.apiUrl + path, { method: 'POST', headers, body });
      return { status: response.status, ...(await response.json()) };
    }

    test.each([
      ['{"name":', 'application/json'],
      ['[]', 'application/json'],
      ['name=a', 'application/x-www-form-urlencoded'],
    ])('the body %s as %s gets 400', async (body, contentType) => {
      expect(await postText('/warehouses', body, contentType)).toMatchObject({
        status: 400,
        code: 'invalid_json',
      });
    });

    test('a body over 1 MB gets 413 with the limit', async () => {
      expect(await postText('/warehouses', JSON.stringify({ name: 'a'.repeat(1_000_000) }))).toEqual({
        status: 413,
        code: 'body_too_large',
        message: 'The JSON body exceeds 1000000 bytes',
      });
    });

    test('invalid input gets 422 with every field', async () => {
      expect(
        await postText('/warehouses', JSON.stringify({ city: 'جدة', addressText: '', active: 1 })),
      ).toEqual({
        status: 422,
        code: 'validation_failed',
        message: 'name: required; active: invalid',
        fields: [
          { path: 'name', code: 'required' },
          { path: 'active', code: 'invalid' },
        ],
      });
    });

    test('an unknown route gets 404', async () => {
      expect(await postText('/unknown', '{}')).toMatchObject({ status: 404, code: 'not_found' });
    });
  });
});
