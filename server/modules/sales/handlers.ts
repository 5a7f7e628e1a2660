import { sql } from 'kysely';
import type { SoldProduct } from '@midmak/domain/contract/sales';
import { compareSalesPeriods, getDaysOfStock, getFirstDate } from '@midmak/domain/rules/sales';
import { getStoreDate } from '@midmak/domain/rules/time';
import type { Context, ModuleHandlers } from '../../context';
import { getStore } from '../stores/queries';

const RANKING_SIZE = 5;

type Ranking = 'bestSellers' | 'runningOut';
type RankedRow = Omit<SoldProduct, 'daysOfStock'> & { ranking: Ranking };

async function rankSoldProducts({ db }: Context, storeId: string, firstDate: string): Promise<RankedRow[]> {
  const { rows } = await sql<RankedRow>`
    with sold as (
      select product_id, sum(quantity)::bigint as sold_quantity, sum(amount) as amount
      from daily_product_sales
      where store_id = ${storeId} and date >= ${firstDate}
      group by product_id
    ), ranked as (
      (select sold.*, 'bestSellers' as ranking, -amount::float as sort_key
        from sold order by amount desc, product_id limit ${RANKING_SIZE})
      union all
      (select sold.*, 'runningOut', available_quantity::float / sold_quantity as sort_key
        from sold join products on products.id = product_id
        where store_id = ${storeId} and status = 'published' and deleted_at is null and sequence is not null
        order by sort_key, product_id limit ${RANKING_SIZE})
    )
    select ranking, product_id, sold_quantity, amount, name_ar, name_en, unit, available_quantity
    from ranked join products on products.id = product_id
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
