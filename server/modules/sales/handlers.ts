import { compareSalesPeriods, getFirstDate } from '@midmak/domain/rules/sales';
import { getStoreDate } from '@midmak/domain/rules/time';
import type { ModuleHandlers } from '../../context';
import { getStore } from '../stores/queries';
import { listBestSellers, listRunningOut } from './rankings';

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
      listBestSellers(context, period),
      listRunningOut(context, period),
    ]);
    return { ...compareSalesPeriods(today, dayCount, sales), bestSellers, runningOut };
  },
} satisfies ModuleHandlers;
