import type { FieldErrorCode } from '../contract/errorCodes';
import { normalizeMoney } from './money';
import { normalizeDigits, stripDirectionMarks } from './text';

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; code: FieldErrorCode };

interface NumberFormat {
  /** Set for a sheet column that has decimal commas, where `1,250` is ambiguous. */
  hasDecimalCommas?: boolean;
}

interface DecimalParts {
  /** The sign and the digits before the decimal mark. */
  integer: string;
  /** The digits after the decimal mark, without trailing zeros. */
  fraction: string;
}

/** Each pattern captures the integer part and the fraction. The first match wins. */
const NUMBER_PATTERNS = [
  /^(-?[1-9]\d{0,2}(?:[,٬]\d{3})+)(?:[.٫](\d*))?$/, // 2,450.50
  /^(-?[1-9]\d{0,2}(?:[.٬]\d{3})+)(?:[,٫](\d*))?$/, // 2.450,50
  /^(-?\d*)(?:[.,٫](\d*))?$/, // 2450.5
];

function cleanNumberText(text: string): string {
  return normalizeDigits(stripDirectionMarks(text)).replace(/\s/g, '').replace(/،/g, ',').replace('−', '-');
}

/** A lone mark before three digits could be a decimal mark or a thousands separator. */
function isAmbiguous(text: string, format: NumberFormat): boolean {
  if (!/^-?\d*[.,]\d{3}$/.test(text)) return false;
  const isThousandsComma = /^-?[1-9]\d{0,2},\d{3}$/.test(text);
  return !isThousandsComma || format.hasDecimalCommas === true;
}

function parseDecimal(typedText: string, format: NumberFormat): ParseResult<DecimalParts> {
  const text = cleanNumberText(typedText);
  if (text === '') return { ok: false, code: 'required' };
  if (isAmbiguous(text, format)) return { ok: false, code: 'ambiguous_number' };

  const match = NUMBER_PATTERNS.find((pattern) => pattern.test(text))?.exec(text);
  if (!match || !/\d/.test(text)) return { ok: false, code: 'invalid_number' };

  const [, groupedInteger = '', fraction = ''] = match;
  const sign = text.startsWith('-') && /[1-9]/.test(text) ? '-' : '';
  const digits = groupedInteger.replace(/\D/g, '') || '0';
  return { ok: true, value: { integer: sign + digits, fraction: fraction.replace(/0+$/, '') } };
}

/** Reads an amount as a person types it, and returns it with two decimals. It never rounds. */
export function parseAmount(text: string, format: NumberFormat = {}): ParseResult<string> {
  const result = parseDecimal(text, format);
  if (!result.ok) return result;
  const { integer, fraction } = result.value;
  if (fraction.length > 2) return { ok: false, code: 'too_many_decimals' };
  return { ok: true, value: normalizeMoney(`${integer}.${fraction.padEnd(2, '0')}`) };
}

/** Reads a whole number as a person types it. */
export function parseQuantity(text: string, format: NumberFormat = {}): ParseResult<number> {
  const result = parseDecimal(text, format);
  if (!result.ok) return result;
  if (result.value.fraction !== '') return { ok: false, code: 'not_integer' };
  return { ok: true, value: Number(result.value.integer) };
}
