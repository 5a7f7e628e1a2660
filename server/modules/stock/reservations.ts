import { isBelowReservedError, nameReservingOrders } from '@midmak/domain/rules/reservations';
import type { StoreTransaction } from '../../writes/storeWrite';
import { listReservations } from '../orders/openOrders';

/** Runs `plan`, and adds the numbers of the reserving orders to each `below_reserved` error that it throws. */
export async function planWithReservations<Plan>(
  transaction: StoreTransaction,
  productId: string,
  commandLines: readonly { warehouseId: string }[],
  plan: () => Plan,
): Promise<Plan> {
  try {
    return plan();
  } catch (error) {
    if (!isBelowReservedError(error)) throw error;
    throw nameReservingOrders(error, commandLines, await listReservations(transaction, productId));
  }
}
