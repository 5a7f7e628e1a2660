import type { Store } from '@midmak/domain/contract/stores';
import { createApiClient } from '@midmak/server/client/apiClient';
import { NEW_SELLER_LOGIN, SELLER_LOGIN } from './logins';
import { HISTORY_DAYS, planOrders } from './scenarios/orderPlans';
import { simulateOrder } from './scenarios/orders';
import { listReviewScenarios } from './scenarios/reviews';
import { simulateStockMovements } from './scenarios/stock';
import { listTicketScenarios } from './scenarios/tickets';
import { simulateWithdrawals } from './scenarios/withdrawals';
import { seedAccount, type SeedTarget } from './seedAccount';
import { seedCatalogue } from './seedCatalogue';
import type { SeedContext } from './seedContext';
import { createPastTimeGetter, runScenarios, type Scenario } from './timeline';

const STORE_FIELDS = { name: 'مؤسسة ركن الأساس لمواد البناء', crNumber: '1010000123', city: 'الرياض' };
const OWNER_NAME = 'نورة العتيبي';

async function* simulateNotificationReading({ seller, getPastTime }: SeedContext): Scenario {
  yield getPastTime(1, 17);
  await seller.callRoute('markNotificationsRead', {});
}

/**
 * Creates both test logins and the demo store through the HTTP API. The store's history ends at the
 * clock's current time, and the clock is left frozen there.
 */
export async function seedDemoStore(target: SeedTarget): Promise<Store> {
  const { apiUrl, platformApiKey, clock } = target;
  const now = clock.getNow();
  const getPastTime = createPastTimeGetter(now);

  clock.freezeAt(getPastTime(HISTORY_DAYS + 2, 9));
  const seller = await seedAccount(target, SELLER_LOGIN);
  await seller.callRoute('updateProfile', { name: OWNER_NAME });
  const store = await seller.callRoute('createStore', STORE_FIELDS);
  const context: SeedContext = {
    ...(await seedCatalogue(seller)),
    seller,
    platform: createApiClient(apiUrl, platformApiKey),
    storeId: store.id,
    getPastTime,
  };

  const scenarios = [
    ...planOrders().map((plan) => simulateOrder(context, plan)),
    ...listReviewScenarios(context),
    ...listTicketScenarios(context),
    simulateStockMovements(context),
    simulateWithdrawals(context, store.name),
    simulateNotificationReading(context),
  ];
  await runScenarios(scenarios, clock);

  clock.freezeAt(now);
  const newSeller = await seedAccount(target, NEW_SELLER_LOGIN);
  await Promise.all([seller.enableLogin(), newSeller.enableLogin()]);
  return store;
}
