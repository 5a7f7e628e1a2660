import { sql, type RawBuilder } from 'kysely';
import type { SoldProduct } from '@midmak/domain/contract/sales';
import { getDaysOfStock } from '@midmak/domain/rules/sales';
import type { Context } from '../../context';
import { lookUpRow } from '../../db/expressions';

const RANKING_SIZE = 5;
/** Each ranking first ranks this many likely products. Its last entry then rules out most of the others. */
const SAMPLE_SIZE = 100;
export const LOWEST_STOCK_SAMPLE_SIZE = 1500;

interface Period {
  storeId: string;
  firstDate: string;
  dayCount: number;
}

/** For a lateral join. The sums are null for a product that sold nothing. */
function sumProductSales({ firstDate }: Period, idColumn: string): RawBuilder<unknown> {
  return sql`(
    select sum(quantity)::bigint as sold_quantity, sum(amount) as amount from daily_product_sales
    where product_id = ${sql.ref(idColumn)} and date >= ${firstDate}
  ) as sales`;
}

function rankByAmount(period: Period): RawBuilder<string[]> {
  const bounds = sql`
    select product_id from product_sales_bounds
    where store_id = ${period.storeId} and last_date >= ${period.firstDate}
  `;
  const sales = sumProductSales(period, 'bounds.productId');
  const minAmount = sql`
    select amount from (${bounds} order by max_amount desc limit ${SAMPLE_SIZE}) as bounds, lateral ${sales}
    order by amount desc offset ${RANKING_SIZE - 1} limit 1
  `;
  return sql`array(
    select product_id from (${bounds} and max_amount >= coalesce((${minAmount}), 0)) as bounds, lateral ${sales}
    order by amount desc, product_id limit ${RANKING_SIZE}
  )`;
}

function selectPublishedStock(storeId: string): RawBuilder<unknown> {
  return sql`
    select id, available_quantity from products
    where store_id = ${storeId} and status = 'published' and available_quantity is not null
  `;
}

/** Ranks the products with the least stock. Null unless every other product is certain to rank behind them. */
function rankLowestStock(period: Period): RawBuilder<string[] | null> {
  return sql`(
    with sample as (
      ${selectPublishedStock(period.storeId)} order by available_quantity limit ${LOWEST_STOCK_SAMPLE_SIZE}
    ), ranking as (
      select id, available_quantity / sold_quantity::float as ratio
      from sample, lateral ${sumProductSales(period, 'sample.id')}
      where sold_quantity > 0 order by ratio, id limit ${RANKING_SIZE}
    ), min_other_ratio as (
      select max(available_quantity) / (
        select max(max_quantity)::float from product_sales_bounds where store_id = ${period.storeId}
      ) from sample
    )
    select array_agg(id order by ratio, id) from ranking
    having count(*) = ${RANKING_SIZE} and max(ratio) < (table min_other_ratio)
  )`;
}

/** A full join is never a nested loop, which a plan that was made for a small store would otherwise choose. */
function rankByDaysOfStock({ storeId, firstDate }: Period): RawBuilder<string[]> {
  return sql`array(
    with totals as (
      select product_id, sum(quantity::float) as sold from daily_product_sales
      where store_id = ${storeId} and date >= ${firstDate} group by product_id
    ), fastest as (
      select * from totals order by sold desc limit ${SAMPLE_SIZE}
    ), max_ratio as (
      select available_quantity / sold from fastest, lateral ${lookUpRow('products', 'fastest.productId')}
      where status = 'published' order by 1 offset ${RANKING_SIZE - 1} limit 1
    ), max_stock as (
      select least(ceil((table max_ratio) * max(sold)), ${Number.MAX_SAFE_INTEGER})::bigint from fastest
    ), stock as (
      ${selectPublishedStock(storeId)}
        and available_quantity <= (table max_stock)
    ), ranking as (
      select product_id, available_quantity / sold as ratio from totals full join stock on id = product_id
      order by ratio, product_id limit ${RANKING_SIZE}
    )
    select product_id from ranking where ratio is not null order by ratio, product_id
  )`;
}

async function listSoldProducts(
  { db }: Context,
  period: Period,
  ids: RawBuilder<string[]>,
): Promise<SoldProduct[]> {
  const { rows } = await sql<Omit<SoldProduct, 'daysOfStock'>>`
    select product_id, sales.*, name_ar, name_en, unit, available_quantity
    from unnest(${ids}) with ordinality as top (product_id, rank),
      lateral ${sumProductSales(period, 'top.productId')}, lateral ${lookUpRow('products', 'top.productId')}
    order by rank
  `.execute(db);
  return rows.map((row) => ({
    ...row,
    daysOfStock: getDaysOfStock(row.availableQuantity, row.soldQuantity, period.dayCount),
  }));
}

export function listBestSellers(context: Context, period: Period): Promise<SoldProduct[]> {
  return listSoldProducts(context, period, rankByAmount(period));
}

export function listRunningOut(context: Context, period: Period): Promise<SoldProduct[]> {
  return listSoldProducts(
    context,
    period,
    sql`coalesce(${rankLowestStock(period)}, ${rankByDaysOfStock(period)})`,
  );
}
