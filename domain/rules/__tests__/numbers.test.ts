import fc from 'fast-check';
import { parseAmount, parseQuantity } from '../numbers';
import { assertProperty, formatCents } from './helpers';

describe('parseAmount', () => {
  test.each([
    ['٢٬٤٥٠٫٥٠', '2450.50'],
    ['۲۴۵۰٫۵', '2450.50'],
    ['2,450.50', '2450.50'],
    ['2.450,50', '2450.50'],
    ['2 450,50', '2450.50'],
    ['\u200f2\u00a0450.5\u200e', '2450.50'],
    ['12,5', '12.50'],
    ['١٢،٥', '12.50'],
    ['1,250', '1250.00'],
    ['1,250,000', '1250000.00'],
    ['.5', '0.50'],
    ['15.', '15.00'],
    ['-200', '-200.00'],
    ['-0', '0.00'],
  ])('reads %s as %s', (text, value) => {
    expect(parseAmount(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['', 'required'],
    [' \u200f', 'required'],
    ['18.505', 'ambiguous_number'],
    ['1.000', 'ambiguous_number'],
    ['0,250', 'ambiguous_number'],
    ['١٨٫٥٠٥', 'too_many_decimals'],
    ['1,250.505', 'too_many_decimals'],
    ['1e3', 'invalid_number'],
    ['NaN', 'invalid_number'],
    ['1,25.50', 'invalid_number'],
    ['1.2.3', 'invalid_number'],
    ['.', 'invalid_number'],
    ['-', 'invalid_number'],
  ])('refuses %p with %s', (text, code) => {
    expect(parseAmount(text)).toEqual({ ok: false, code });
  });

  test('refuses 1,250 in a column that has decimal commas', () => {
    expect(parseAmount('1,250', { hasDecimalCommas: true })).toEqual({ ok: false, code: 'ambiguous_number' });
  });

  test('reads any amount back in each notation and digit set', () => {
    const notations = fc.constantFrom([',', '.'], ['.', ','], ['٬', '٫'], [' ', ','], ['', '.']);
    const digitSets = fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹');

    assertProperty(
      fc.bigInt(0n, 10n ** 14n),
      notations,
      digitSets,
      (cents, [groupMark, decimalMark], digits) => {
        const value = formatCents(cents);
        const text =
          (cents / 100n).toLocaleString('en-US').replaceAll(',', groupMark) + decimalMark + value.slice(-2);
        expect(parseAmount(text.replace(/\d/g, (digit) => digits[digit]))).toEqual({ ok: true, value });
      },
    );
  });
});

describe('parseQuantity', () => {
  test.each([
    ['٤٠', 40],
    ['1,250', 1250],
    ['40.0', 40],
    ['007', 7],
    ['0', 0],
    ['-0', 0],
  ])('reads %s as %d', (text, value) => {
    expect(parseQuantity(text)).toEqual({ ok: true, value });
  });

  test.each([
    ['2.5', 'not_integer'],
    ['٢٫٥', 'not_integer'],
    ['', 'required'],
    ['1.000', 'ambiguous_number'],
  ])('refuses %p with %s', (text, code) => {
    expect(parseQuantity(text)).toEqual({ ok: false, code });
  });
});
