import { ApiError, createValidationError, type FieldError } from '@midmak/domain/contract/errors';
import type { StoreTransaction } from '../../writes/storeWrite';
import { listReservingOrderNumbers } from '../orders/openOrders';

/** The line's index in a path such as `stockLines.2.quantity`. A command for a single line has none. */
function getLineIndex(path: string): number {
  return Number(/\d+/.exec(path)?.[0] ?? 0);
}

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
    if (!(error instanceof ApiError) || !error.fields.some((field) => field.code === 'below_reserved'))
      throw error;
    const fields: FieldError[] = [];
    for (const field of error.fields) {
      const line = field.code === 'below_reserved' ? commandLines[getLineIndex(field.path)] : undefined;
      const orderNumbers =
        line && (await listReservingOrderNumbers(transaction, productId, line.warehouseId));
      fields.push({ ...field, orderNumbers });
    }
    throw createValidationError(fields);
  }
}
