import Big from 'big.js';
import { LIMITS } from '../contract/limits';

/** Strict mode throws on a JavaScript number, so that no float enters a calculation. */
const Decimal = Big();
Decimal.strict = true;

export const ZERO_MONEY = '0.00';

function formatDecimal(value: Big): string {
  return value.round(2, Decimal.roundHalfUp).toFixed(2);
}

/** Rounds a decimal string half up to two places. */
export function normalizeMoney(amount: string): string {
  return formatDecimal(Decimal(amount));
}

export function sumMoney(amounts: readonly string[]): string {
  return formatDecimal(amounts.reduce((sum, amount) => sum.plus(amount), Decimal('0')));
}

export function subtractMoney(minuend: string, subtrahend: string): string {
  return formatDecimal(Decimal(minuend).minus(subtrahend));
}

export function negateMoney(amount: string): string {
  return subtractMoney(ZERO_MONEY, amount);
}

export function multiplyMoney(amount: string, quantity: number): string {
  return formatDecimal(Decimal(amount).times(String(quantity)));
}

/** amount × numerator ÷ denominator, rounded half up. */
export function prorateMoney(amount: string, numerator: string, denominator: string): string {
  return formatDecimal(Decimal(amount).times(numerator).div(denominator));
}

export function isGreaterThan(amount: string, other: string): boolean {
  return Decimal(amount).gt(other);
}

export function isPositive(amount: string): boolean {
  return isGreaterThan(amount, ZERO_MONEY);
}

export function isNegative(amount: string): boolean {
  return isGreaterThan(ZERO_MONEY, amount);
}

export function exceedsAmountLimit(amount: string): boolean {
  return Decimal(amount).abs().gte(`1e${LIMITS.amountDigits}`);
}
