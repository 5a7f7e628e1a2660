import type { FieldErrorCode } from '@midmak/domain/contract/errorCodes';

/** Codes that only the marketplace, or a defect in the app, can cause. They show as `unexpected`. */
type UntranslatedCode =
  | 'invalid_json'
  | 'malformed_request'
  | 'idempotency_key_reused'
  | 'external_id_reused'
  | 'cursor_expired'
  | 'id_taken'
  | 'email_taken'
  | 'withdrawal_changed'
  | 'product_unavailable'
  | 'commission_exceeds_total'
  | 'order_not_delivered'
  | 'refund_exceeds_total'
  | 'withdrawable_negative'
  | 'bulk_edit_not_applied'
  | 'internal_error';

type AppErrorKey = 'network' | 'unexpected' | 'reservingOrders' | 'fileSizeLimit';

export const errors = {
  network: 'Couldn’t reach the server. Check your connection.',
  unexpected: 'Something went wrong. Try again.',
  reservingOrders: 'Orders: {{numbers}}.',
  fileSizeLimit: 'The file is larger than {{megabytes}} MB.',

  required: 'This field is required.',
  invalid: 'This value is not valid.',
  invalid_characters: 'Remove the unreadable characters.',
  invalid_email: 'Enter an email such as name@example.com.',
  invalid_iban: 'This IBAN is not valid. Check it against your bank’s app.',
  invalid_saudi_cr_number: 'A Saudi commercial registration number has 10 digits.',
  invalid_cr_number: 'Enter 4 to 20 letters or digits.',
  invalid_number: 'Enter a number.',
  ambiguous_number: 'That mark could mean decimals or thousands. Write it as 1250 or 1.25.',
  too_many_decimals: 'Use at most two decimals.',
  not_integer: 'Enter a whole number.',
  not_positive: 'Must be more than zero.',
  too_short: 'Use at least {{limit}} characters.',
  too_long: 'Use at most {{limit}} characters.',
  too_small: 'Must be at least {{limit}}.',
  too_big: 'Must be at most {{limit}}.',
  too_many: 'At most {{limit}} are allowed.',
  duplicate: 'This appears more than once.',
  validation_failed: 'Check the values and try again.',
  amount_too_large: 'This amount is too large.',

  unauthorized: 'Sign in again to continue.',
  invalid_credentials: 'The email or password is incorrect.',
  token_invalid: 'This link has expired or was already used.',
  password_incorrect: 'The password is incorrect.',
  password_required: 'Enter your password to change the IBAN.',
  account_deletion_blocked: 'The account can’t be deleted until these are settled.',
  balance_changed: 'Your balance has changed. Check it and try again.',
  store_required: 'Set up your store first.',
  store_exists: 'This account already has a store.',
  currency_fixed: 'The store’s currency can’t be changed.',

  body_too_large: 'That is too much to send at once. Select fewer.',
  file_too_large: 'The file is too large.',
  unsupported_file_type: 'This file can’t be used. Choose a photo, or a PDF for a ticket.',
  image_too_large: 'The photo has more than 50 megapixels.',
  upload_not_found: 'A file is no longer available. Remove it and add it again.',

  stock_changed: 'The quantity changed since you saw it.',
  product_changed: 'The product changed since you saw it.',
  price_changed: 'The price changed since you saw it.',
  product_deleted: 'The product was deleted.',
  sku_taken: 'Another product has this SKU.',
  too_many_products: 'A store holds at most 100,000 products.',
  too_many_warehouses: 'A store holds at most 100 warehouses.',
  too_many_photos: 'The product already has 8 photos.',
  compare_at_price_too_low: 'The compare-at price must be higher than the price.',
  active_warehouse_required: 'Link at least one active warehouse',
  photo_required: 'Add at least one photo to publish',
  product_has_open_orders: 'The product has open orders, so it can’t be deleted or have its unit changed.',
  warehouse_not_found: 'The warehouse was deleted.',
  warehouse_not_linked: 'The product is not stocked in that warehouse.',
  warehouse_in_use:
    'Some published products have no other active warehouse. Hide them or link another first.',
  warehouse_not_empty: 'The warehouse still holds stock. Transfer it or write it off first.',
  same_warehouse: 'Choose another warehouse.',
  stock_line_not_empty: 'To unlink, the quantity must be 0 with nothing reserved.',
  below_reserved: 'Can’t go below the {{limit}} reserved for orders.',
  insufficient_stock: 'Not enough stock. Available: {{limit}}.',

  order_changed: 'Order was updated',
  invalid_transition: 'The order can’t move to that status.',
  reason_required: 'Give a reason.',

  withdrawal_open: 'You already have a withdrawal in progress.',
  iban_required: 'Add your bank account first.',
  iban_mismatch: 'The bank account has changed. Check it and try again.',
  below_minimum_withdrawal: 'The minimum withdrawal is 100.00.',
  exceeds_withdrawable: 'That is more than you can withdraw now.',
  ticket_closed: 'This ticket is closed. If you still need help, continue in a new one.',

  file_not_utf8: 'The file is not saved as UTF-8. If it came from Arabic Excel on Windows, read it that way.',
  unreadable_sheet: 'The file can’t be read. Save it as XLSX or CSV, with no password.',
  unclosed_quote: 'Row {{limit}} has a quotation mark that is never closed.',
  empty_sheet: 'The file has no row of headings.',
  sheet_too_large: 'The workbook holds more than 100 MB of data. Split it into smaller files.',
  too_many_rows: 'The file has more than 20,000 rows. Split it into smaller files.',
  too_many_columns: 'The file has more than 200 columns.',
  column_not_found: 'The file has no such column.',
  unknown_unit: 'Unknown unit. Use bag, ton, m², m³, piece or meter.',
  other_currency: 'This is not the store’s currency.',
  extra_cells: 'The row has more cells than there are headings. A separator may be inside a value.',
  converted_cell: 'The spreadsheet turned this into a date or a rounded number. Format the column as text.',

  not_found: 'It may have been deleted, or the link is wrong.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  unavailable: 'The server is busy. Try again in a moment.',
  storage_full: 'The server has no room for files right now. Try again later.',
} satisfies Record<Exclude<FieldErrorCode, UntranslatedCode> | AppErrorKey, string>;
