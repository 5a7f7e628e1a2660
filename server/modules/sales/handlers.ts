import { sql, type RawBuilder } from 'kysely';
import type { SoldProduct } from '@midmak/domain/contract/sales';
import { compareSalesPeriods, getDaysOfStock, getFirstDate } from '@midmak/domain/rules/sales';
import { getStoreDate } from '@midmak/domain/rules/time';
import type { Context, ModuleHandlers } from '../../context';
import { lookUpRow } from '../../db/expressions';
import { getStore } from '../stores/queries';

const RANKING_SIZE = 5;

interface Period {
  storeId: string;
  firstDate: string;
  dayCount: number;
}

function selectSales({ storeId, firstDate }: Period): RawBuilder<unknown> {
  return sql`(
    select product_id, quantity, amount from daily_product_sales
    where store_id = ${storeId} and date >= ${firstDate}
  ) as sales`;
}

function rankByAmount(period: Period): RawBuilder<unknown> {
  return sql`
    select product_id from ${selectSales(period)} group by product_id order by sum(amount) desc, product_id
  `;
}

/** Stock is merged into the sales by grouping: a join that is planned for a small store is a nested loop. */
function rankByDaysOfStock(period: Period): RawBuilder<unknown> {
  return sql`
    select product_id from (
      select product_id, quantity::float as sold, null as available from ${selectSales(period)}
      union all
      select id, null, available_quantity from products
      where store_id = ${period.storeId} and status = 'published' and deleted_at is null and sequence is not null
    ) as sales_and_stock
    group by product_id having max(available) / sum(sold) is not null
    order by max(available) / sum(sold), product_id
  `;
}

async function listTopProducts(
  { db }: Context,
  period: Period,
  ranking: RawBuilder<unknown>,
): Promise<SoldProduct[]> {
  const { rows } = await sql<Omit<SoldProduct, 'daysOfStock'>>`
    with top as (${ranking} limit ${RANKING_SIZE}), sold as (
      select product_id, sum(quantity)::bigint as sold_quantity, sum(amount) as amount
      from ${selectSales(period)} where product_id = any(array(table top)) group by product_id
    )
    select sold.*, name_ar, name_en, unit, available_quantity
    from sold, lateral ${lookUpRow('products', 'sold.productId')}
    order by array_position(array(table top), product_id)
  `.execute(db);
  return rows.map((row) => ({
    ...row,
    daysOfStock: getDaysOfStock(row.availableQuantity, row.soldQuantity, period.dayCount),
  }));
}

export const salesHandlers = {
  async getSalesReport(context, { input, caller: { storeId } }) {
    const dayCount = Number(input.days);
    const today = getStoreDate(context.getNow(), (await getStore(context, storeId)).currency);
    const sales = await context.db
      .selectFrom('dailySales')
      .select(['date', 'amount', 'orderCount'])
      .where('storeId', '=', storeId)
      .where('date', '>=', getFirstDate(today, 2 * dayCount))
      .execute();
    const period = { storeId, firstDate: getFirstDate(today, dayCount), dayCount };
    const [bestSellers, runningOut] = await Promise.all([
      listTopProducts(context, period, rankByAmount(period)),
      listTopProducts(context, period, rankByDaysOfStock(period)),
    ]);
    return { ...compareSalesPeriods(today, dayCount, sales), bestSellers, runningOut };
  },
} satisfies ModuleHandlers;
