import { sql } from 'kysely';
import type { SoldProduct } from '@midmak/domain/contract/sales';
import { compareSalesPeriods, getDaysOfStock, getFirstDate } from '@midmak/domain/rules/sales';
import { getStoreDate } from '@midmak/domain/rules/time';
import type { Context, ModuleHandlers } from '../../context';
import { lookUpRow } from '../../db/expressions';
import { getStore } from '../stores/queries';

const RANKING_SIZE = 5;

type Ranking = 'bestSellers' | 'runningOut';
type RankedRow = Omit<SoldProduct, 'daysOfStock'> & { ranking: Ranking };

/** Stock is merged into the sales by grouping: a join that is planned for a small store is a nested loop. */
async function rankSoldProducts({ db }: Context, storeId: string, firstDate: string): Promise<RankedRow[]> {
  const { rows } = await sql<RankedRow>`
    with sales_and_stock as (
      select product_id, quantity, amount, null as published_quantity from daily_product_sales
      where store_id = ${storeId} and date >= ${firstDate}
      union all
      select id, null, null, available_quantity from products
      where store_id = ${storeId} and status = 'published' and deleted_at is null and sequence is not null
    ), sold as (
      select product_id, sum(quantity)::bigint as sold_quantity, sum(amount) as amount,
        max(published_quantity) as published_quantity
      from sales_and_stock
      group by product_id having sum(quantity) is not null
    ), ranked as (
      (select sold.*, 'bestSellers' as ranking, -amount::float as sort_key
        from sold order by amount desc, product_id limit ${RANKING_SIZE})
      union all
      (select sold.*, 'runningOut', published_quantity::float / sold_quantity as sort_key
        from sold where published_quantity is not null order by sort_key, product_id limit ${RANKING_SIZE})
    )
    select ranking, product_id, sold_quantity, amount, name_ar, name_en, unit, available_quantity
    from ranked, lateral ${lookUpRow('products', 'ranked.productId')}
    order by sort_key, product_id
  `.execute(db);
  return rows;
}

function pickRanking(rows: readonly RankedRow[], ranking: Ranking, dayCount: number): SoldProduct[] {
  return rows
    .filter((row) => row.ranking === ranking)
    .map(({ ranking: _ranking, ...row }) => ({
      ...row,
      daysOfStock: getDaysOfStock(row.availableQuantity, row.soldQuantity, dayCount),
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
    const rankedRows = await rankSoldProducts(context, storeId, getFirstDate(today, dayCount));
    return {
      ...compareSalesPeriods(today, dayCount, sales),
      bestSellers: pickRanking(rankedRows, 'bestSellers', dayCount),
      runningOut: pickRanking(rankedRows, 'runningOut', dayCount),
    };
  },
} satisfies ModuleHandlers;
