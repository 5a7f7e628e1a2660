import { MAX_INDEXED_MATCH_COUNT, RECENT_ROW_COUNT } from '@midmak/server/db/search';
import { listIds, orderProduct, updateProduct } from '../support/actions';
import { setUpServer } from '../support/backends';
import { runSql } from '../support/database';
import { createSeller, createStockedProduct } from '../support/factories';

/** The oldest copies are Salem's, and too many for the search index to answer. Nora's fill the newest rows. */
const SALEM_ORDER_COUNT = MAX_INDEXED_MATCH_COUNT + 1;
const COPY_COUNT = SALEM_ORDER_COUNT + RECENT_ROW_COUNT;

const server = setUpServer();

let seller, product;
beforeAll(async () => {
  seller = await createSeller(server);
  product = await createStockedProduct(seller, { nameAr: 'أسمنت' });
  await orderProduct(seller, product, 1);
  await runSql(
    server.settings.databaseUrl,
    `insert into orders overriding system value
    select copy.* from orders as original, generate_series(1, ${COPY_COUNT}) as copy_number,
      jsonb_populate_record(original, jsonb_build_object(
        'id', gen_random_uuid(), 'sequence', 1 + copy_number, 'number', copy_number,
        'search_text', format('#%s; %s', copy_number, case when copy_number > ${SALEM_ORDER_COUNT} then 'nora' else 'salem' end)
      )) as copy`,
  );
});

function listNumbers({ items }) {
  return items.map((order) => Number(order.number));
}

test.each([
  ['a frequent word', { q: 'nora' }, [COPY_COUNT, COPY_COUNT - 1]],
  ['a word that is frequent only in old orders', { q: 'salem' }, [SALEM_ORDER_COUNT, SALEM_ORDER_COUNT - 1]],
  ['a rare word', { q: '#17;' }, [17]],
  ['a rare word and a single letter', { q: '17; m' }, [917, 817]],
  ['a rare word in another status', { q: '#17;', status: 'accepted' }, []],
  ['a word whose character pairs all occur in one order', { q: '#1212121' }, []],
])('a search for %s lists the newest matches', async (_description, filter, expectedNumbers) => {
  expect(listNumbers(await seller.callRoute('listOrders', { ...filter, limit: 2 }))).toEqual(expectedNumbers);
});

test('the matches of a rare word continue on the next page', async () => {
  const input = { q: '777;', limit: 2 };
  const { nextCursor } = await seller.callRoute('listOrders', input);

  expect(listNumbers(await seller.callRoute('listOrders', { ...input, cursor: nextCursor }))).toEqual([
    1777, 777,
  ]);
});

test('the marketplace finds a rare word without naming the store', async () => {
  expect(listNumbers(await server.platform.callRoute('listPlatformOrders', { q: '#17;' }))).toEqual([17]);
});

test('another store does not find it', async () => {
  const otherSeller = await createSeller(server);

  expect(await otherSeller.listAll('listOrders', { q: '#17;' })).toEqual([]);
});

test('a renamed product is found by its new name only', async () => {
  await updateProduct(seller, product, { nameAr: 'جبس' });

  expect(listIds(await seller.listAll('listProducts', { q: 'جبس' }))).toEqual([product.id]);
  expect(await seller.listAll('listProducts', { q: 'اسمنت' })).toEqual([]);
});
