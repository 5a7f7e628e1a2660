import { ApiError, createValidationError } from '../contract/errors';

const MAX_NAMED_ORDERS = 20;

/** An order that holds stock of a product in a warehouse. */
export interface Reservation {
  warehouseId: string;
  orderNumber: string;
}

/** The line's index in a path such as `stockLines.2.quantity`. A command for a single line has none. */
function getLineIndex(path: string): number {
  return Number(/\d+/.exec(path)?.[0] ?? 0);
}

export function isBelowReservedError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.fields.some((field) => field.code === 'below_reserved');
}

/** Adds the numbers of the reserving orders to each `below_reserved` field of the error. */
export function nameReservingOrders(
  error: ApiError,
  commandLines: readonly { warehouseId: string }[],
  reservations: readonly Reservation[],
): ApiError {
  const fields = error.fields.map((field) => {
    if (field.code !== 'below_reserved') return field;
    const line = commandLines[getLineIndex(field.path)];
    const orderNumbers = reservations
      .filter((reservation) => reservation.warehouseId === line?.warehouseId)
      .map((reservation) => reservation.orderNumber);
    return { ...field, orderNumbers: [...new Set(orderNumbers)].slice(0, MAX_NAMED_ORDERS) };
  });
  return createValidationError(fields);
}
