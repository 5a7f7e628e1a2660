import { createFieldError } from '../contract/errors';
import type { Currency, StoreInput } from '../contract/stores';

export const DEFAULT_CURRENCY: Currency = 'SAR';

/** `savedCurrency` is null at setup, the only time when a currency can be chosen. */
export function planStoreSave(savedCurrency: Currency | null, input: StoreInput): Required<StoreInput> {
  const currency = input.currency ?? savedCurrency ?? DEFAULT_CURRENCY;
  if (savedCurrency && currency !== savedCurrency) throw createFieldError('currency', 'currency_fixed');
  if (currency === 'SAR' && !/^\d{10}$/.test(input.crNumber)) {
    throw createFieldError('crNumber', 'invalid_saudi_cr_number');
  }
  if (!/^[\p{L}\d]{4,20}$/u.test(input.crNumber)) throw createFieldError('crNumber', 'invalid_cr_number');
  return { ...input, currency };
}
