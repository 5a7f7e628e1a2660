import { SALES_PERIODS } from '@midmak/domain/contract/sales';
import { LOWEST_STOCK_SAMPLE_SIZE } from '@midmak/server/modules/sales/rankings';
import { setUpServer } from '../support/backends';
import { runSql } from '../support/database';
import { createSeller, createStockedProduct } from '../support/factories';

const TODAY = '2027-01-08';
const PRODUCT_COUNT = Math.round(LOWEST_STOCK_SAMPLE_SIZE * 1.4);

/** Each product is sold on about 3 of the last 120 days. The update raises some earlier totals. */
const RANDOM_SALES = `
  select setseed(0.5);
  insert into products overriding system value
  select copy.* from products as original, generate_series(2, ${PRODUCT_COUNT}) as copy_number,
    jsonb_populate_record(original, jsonb_build_object(
      'id', md5(copy_number::text), 'sequence', copy_number, 'sku_key', copy_number,
      'status', case when copy_number % 10 = 0 then 'hidden' else 'published' end
    )) as copy;
  insert into daily_product_sales
  select store_id, '${TODAY}'::date - age, id, ceil(random() * 40), random() * 1000
  from products, generate_series(0, 119) as age where hashtext(sku_key || '/' || age) % 40 = 0;
  update daily_product_sales set amount = amount * 30 where quantity = 40;
`;

const server = setUpServer({ services: { getNow: () => `${TODAY}T10:00:00.000Z` } });

let seller;
beforeAll(async () => {
  seller = await createSeller(server);
  await createStockedProduct(seller);
  await runSql(server.settings.databaseUrl, RANDOM_SALES);
});

function rankAllProducts(days, condition, sortKey) {
  return runSql(
    server.settings.databaseUrl,
    `select id as "productId", sum(amount) as amount, sum(quantity)::integer as "soldQuantity"
    from daily_product_sales join products on id = product_id
    where date > '${TODAY}'::date - ${days} and ${condition} group by id order by ${sortKey}, id limit 5`,
  );
}

test.each(SALES_PERIODS)(
  'the best sellers of %s days are those of a ranking of all products',
  async (days) => {
    const { bestSellers } = await seller.callRoute('getSalesReport', { days });

    expect(bestSellers).toHaveLength(5);
    expect(bestSellers).toMatchObject(await rankAllProducts(days, 'true', 'sum(amount) desc'));
  },
);

describe.each([
  ['widely different', 'sequence / 20'],
  ['nearly equal', '100000 + sequence'],
])('with %s stock levels', (_description, availableQuantity) => {
  beforeAll(() =>
    runSql(server.settings.databaseUrl, `update products set available_quantity = ${availableQuantity}`),
  );

  test.each(SALES_PERIODS)(
    'those that run out by the sales of %s days are those of a full ranking',
    async (days) => {
      const { runningOut } = await seller.callRoute('getSalesReport', { days });

      expect(runningOut).toHaveLength(5);
      expect(runningOut).toMatchObject(
        await rankAllProducts(days, "status = 'published'", 'available_quantity / sum(quantity)'),
      );
    },
  );
});
