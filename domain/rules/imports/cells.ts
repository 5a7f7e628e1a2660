import type { Category, Unit } from '../../contract/products';
import type { Currency } from '../../contract/stores';
import { ZERO_MONEY } from '../money';
import { parseAmount, parseQuantity, type ParseResult } from '../numbers';
import { extractAmountText, hasOtherCurrency } from './currencies';
import { getCellText, type Cell } from './sheet';
import { findCategory, findUnit } from './valueNames';

export interface CellFormat {
  currency: Currency;
  hasDecimalCommas: boolean;
}

/** Longer text is no number, unit or category, and is not worth folding. */
const MAX_VALUE_LENGTH = 500;

const MIN_FLOAT_NOISE = 1e-9;

export function hasDecimalComma(cell: Cell | undefined): boolean {
  return typeof cell === 'string' && /[,،]\p{Nd}{1,2}\P{Nd}*$/u.test(cell);
}

function getValueText(cell: Cell): string | undefined {
  return typeof cell === 'string' && cell.length <= MAX_VALUE_LENGTH ? cell : undefined;
}

/** Whether rounding to `decimalCount` places removes float noise only, as from 0.1 + 0.2. */
function isRoundedTo(value: number, decimalCount: number): boolean {
  const tolerance = Math.max(MIN_FLOAT_NOISE, Math.abs(value) * 4 * Number.EPSILON);
  return Math.abs(value - Number(value.toFixed(decimalCount))) <= tolerance;
}

/** A date is text that the spreadsheet program converted, such as the SKU `12-5`; the original is lost. */
export function parseTextCell(cell: Cell): ParseResult<string> {
  if (typeof cell !== 'object') return { ok: true, value: getCellText(cell) };
  return { ok: false, code: cell.kind === 'date' ? 'converted_cell' : 'invalid' };
}

/** A name is one line, however its cell is wrapped or padded. */
export function collapseSpaces(name: string): string {
  return name.replace(/\s+/g, ' ');
}

export function parseNameCell(cell: Cell): ParseResult<string> {
  return parseTextCell(typeof cell === 'string' ? collapseSpaces(cell) : cell);
}

export function parseAmountCell(cell: Cell, format: CellFormat): ParseResult<string> {
  if (typeof cell === 'number') {
    return isRoundedTo(cell, 2)
      ? { ok: true, value: cell.toFixed(2) }
      : { ok: false, code: 'too_many_decimals' };
  }
  const text = getValueText(cell);
  if (text === undefined) return { ok: false, code: 'invalid_number' };
  if (hasOtherCurrency(text, format.currency)) return { ok: false, code: 'other_currency' };
  return parseAmount(extractAmountText(text), format);
}

/** For a sale or compare-at price, where sheets write "none" as 0 or a dash. */
export function parseOptionalAmountCell(cell: Cell, format: CellFormat): ParseResult<string | undefined> {
  const result = parseAmountCell(cell, format);
  const isNone = result.ok ? result.value === ZERO_MONEY : /^\p{Pd}+$/u.test(getCellText(cell));
  return isNone ? { ok: true, value: undefined } : result;
}

export function parseQuantityCell(cell: Cell, format: CellFormat): ParseResult<number> {
  if (typeof cell === 'number') {
    return isRoundedTo(cell, 0) ? { ok: true, value: Math.round(cell) } : { ok: false, code: 'not_integer' };
  }
  const text = getValueText(cell);
  return text === undefined ? { ok: false, code: 'invalid_number' } : parseQuantity(text, format);
}

export function parseUnitCell(cell: Cell): ParseResult<Unit> {
  const unit = findUnit(getValueText(cell) ?? '');
  return unit ? { ok: true, value: unit } : { ok: false, code: 'unknown_unit' };
}

/** null stands for a category that is not one of ours. */
export function parseCategoryCell(cell: Cell): ParseResult<Category | null> {
  return { ok: true, value: findCategory(getValueText(cell) ?? '') ?? null };
}
