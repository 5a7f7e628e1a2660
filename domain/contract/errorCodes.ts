import { LIMITS } from './limits';

/** Every error code of the API, with its HTTP status and default message. */
export const ERRORS = {
  invalid_json: [400, 'The request body is not a JSON object'],
  malformed_request: [400, 'The request cannot be parsed'],
  unauthorized: [401, 'The token is missing, invalid or expired'],
  invalid_credentials: [401, 'The email or password is incorrect'],
  store_required: [403, 'The account has no store'],
  not_found: [404, 'The record does not exist'],

  order_changed: [409, 'Order was updated'],
  stock_changed: [409, 'The quantity differs from expectedQuantity'],
  product_changed: [409, 'A product field differs from its expected value'],
  withdrawal_changed: [409, 'The withdrawal status differs from expectedFrom'],
  price_changed: [409, 'The product price differs from unitPrice'],
  balance_changed: [409, 'The balance differs from expectedBalance'],

  body_too_large: [413, `The JSON body exceeds ${LIMITS.jsonBodyBytes} bytes`],
  file_too_large: [413, 'The file exceeds the size limit'],

  validation_failed: [422, 'The input is invalid'],
  idempotency_key_reused: [422, 'The Idempotency-Key was already used with different input'],
  external_id_reused: [422, 'The externalId was already used with different input'],
  cursor_expired: [422, 'The cursor has expired; read the changes from the start'],
  token_invalid: [422, 'The password token is unknown, used or expired'],
  password_incorrect: [422, 'The password is incorrect'],
  password_required: [422, 'The password is required to replace the saved IBAN'],
  email_taken: [422, 'An account with this email exists'],
  account_deletion_blocked: [422, 'Open orders, an open withdrawal or the balance block the deletion'],
  store_exists: [422, 'The account already has a store'],
  currency_fixed: [422, 'The currency cannot change after store setup'],
  unsupported_file_type: [422, 'The file content is not of a supported type'],
  image_too_large: [422, `The image exceeds ${LIMITS.uploadPixels} pixels`],
  upload_not_found: [422, 'The upload does not exist or has another purpose'],
  id_taken: [422, 'A record with this id exists'],
  sku_taken: [422, 'Another product of the store has this SKU'],
  too_many_products: [422, `A store holds at most ${LIMITS.storeProducts} products`],
  too_many_warehouses: [422, `A store holds at most ${LIMITS.storeWarehouses} warehouses`],
  compare_at_price_too_low: [422, 'compareAtPrice must be greater than price'],
  active_warehouse_required: [422, 'Link at least one active warehouse'],
  photo_required: [422, 'A published product needs at least one photo'],
  product_has_open_orders: [422, 'The product has open orders'],
  product_unavailable: [422, 'The product is unknown, unpublished or out of stock'],
  warehouse_not_found: [422, 'The warehouse does not exist'],
  warehouse_not_linked: [422, 'The product is not linked to the warehouse'],
  warehouse_not_empty: [422, 'The warehouse holds stock'],
  warehouse_in_use: [422, 'A published product has no other active warehouse'],
  same_warehouse: [422, 'toWarehouseId must differ from fromWarehouseId'],
  stock_line_not_empty: [422, 'A stock line needs quantity 0 and reserved 0 to be unlinked'],
  below_reserved: [422, 'The quantity is lower than the reserved quantity'],
  insufficient_stock: [422, 'The available stock is insufficient'],
  invalid_transition: [422, 'The status transition is not allowed'],
  reason_required: [422, 'The transition requires a reason'],
  commission_exceeds_total: [422, 'The commission exceeds the order total'],
  amount_too_large: [422, `An amount has at most ${LIMITS.amountDigits} digits before the point`],
  order_not_delivered: [422, 'Only a delivered order can be refunded'],
  refund_exceeds_total: [422, 'The refunds exceed the order total'],
  withdrawal_open: [422, 'The store has an open withdrawal'],
  iban_required: [422, 'The store has no saved IBAN'],
  iban_mismatch: [422, 'The IBAN is not the saved one'],
  below_minimum_withdrawal: [422, 'The amount is below the minimum withdrawal'],
  exceeds_withdrawable: [422, 'The amount exceeds the withdrawable balance'],
  withdrawable_negative: [422, 'A withdrawal cannot be processed while withdrawable is negative'],
  ticket_closed: [422, 'The ticket is closed'],
  file_not_utf8: [422, 'The file is not UTF-8 text; set options.encoding, such as windows-1256'],
  unreadable_sheet: [422, 'The file is not a readable XLSX workbook or CSV file'],
  unclosed_quote: [422, 'A quoted CSV cell has no closing quote; limit is the number of its row'],
  empty_sheet: [422, 'The file has no heading row'],
  sheet_too_large: [422, `The workbook unpacks to more than ${LIMITS.importUnpackedBytes} bytes`],
  too_many_rows: [422, `A sheet has at most ${LIMITS.importRows} rows below its headings`],
  too_many_columns: [422, `A sheet has at most ${LIMITS.importColumns} columns`],
  column_not_found: [422, 'The file has no column with this heading'],
  too_many_photos: [422, `A product has at most ${LIMITS.productPhotos} photos`],
  product_deleted: [422, 'The product was deleted'],
  bulk_edit_not_applied: [422, 'Only an applied bulk edit can be undone'],

  rate_limited: [429, 'The rate limit is exceeded'],
  internal_error: [500, 'The server failed to handle the request'],
  unavailable: [503, 'The service is temporarily unavailable'],
  storage_full: [503, 'The file storage is full'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

/** Codes that describe one invalid value. They appear under the error `validation_failed`. */
export const VALUE_ERROR_CODES = [
  'required',
  'invalid',
  'invalid_characters',
  'invalid_email',
  'invalid_iban',
  'invalid_saudi_cr_number',
  'invalid_cr_number',
  'invalid_number',
  'ambiguous_number',
  'too_many_decimals',
  'not_integer',
  'not_positive',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
  'too_many',
  'duplicate',
  'unknown_unit',
  'other_currency',
  'extra_cells',
  'converted_cell',
] as const;

export type FieldErrorCode = ErrorCode | (typeof VALUE_ERROR_CODES)[number];

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERRORS, code);
}

export function isFieldErrorCode(code: string): code is FieldErrorCode {
  return isErrorCode(code) || VALUE_ERROR_CODES.some((valueCode) => valueCode === code);
}
