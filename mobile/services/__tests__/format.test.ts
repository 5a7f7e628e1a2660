import { i18n } from '@/locales/i18n';
import { createFormatter, formatNumber, formatOrderNumber, formatSignedNumber } from '../format';

const getFormatter = (language, currency = 'SAR') =>
  createFormatter(i18n.getFixedT(language), language, currency);

test.each([
  [999, '999'],
  [1000, '1,000'],
  ['-1234.50', '-1,234.50'],
  ['9999999999999999.99', '9,999,999,999,999,999.99'],
])('formatNumber(%j) is %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test.each([
  [1500, '+1,500'],
  ['0.00', '0.00'],
  ['-25.00', '-25.00'],
])('formatSignedNumber(%j) is %s, isolated left to right', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(`\u2066${expected}\u2069`);
});

test('an order number keeps its sign on the left', () => {
  expect(formatOrderNumber('1001')).toBe('\u2066#1001\u2069');
});

test.each([
  ['en', '1250.00', /^1,250\.00\sSAR$/],
  ['ar', '1250.00', /^1,250\.00\sر\.س$/],
  ['ar', '-75.50', /^\u2066-75\.50\u2069\sر\.س$/],
])('formatMoney in %s formats %s', (language, amount, expected) => {
  expect(getFormatter(language).formatMoney(amount)).toMatch(expected);
});

test.each([
  [1, /^1\sbag$/],
  [1200, /^1,200\sbags$/],
])('the unit agrees with the quantity %i', (quantity, expected) => {
  expect(getFormatter('en').formatQuantity(quantity, 'bag')).toMatch(expected);
});

test.each([
  ['SAR', '31 Dec 2026, 23:30'],
  ['AED', '1 Jan 2027, 00:30'],
])('a time is shown in the zone of a %s store', (currency, expected) => {
  expect(getFormatter('en', currency).formatDateTime('2026-12-31T20:30:00.000Z')).toBe(expected);
});

test('an Arabic date has a Gregorian month and the digits 0–9', () => {
  expect(getFormatter('ar').formatDate('2027-01-08T09:00:00.000Z')).toBe('8 يناير 2027');
});

test('a recent time gains its date at the store’s midnight', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T21:30:00.000Z') });
  const texts = ['2027-01-08T21:00:00.000Z', '2027-01-08T20:59:00.000Z'].map(
    getFormatter('en').formatRecentTime,
  );
  jest.useRealTimers();
  expect(texts).toEqual(['00:00', '8 Jan 2027, 23:59']);
});

test.each([
  ['en', 'Cement', 'Cement'],
  ['en', null, 'أسمنت'],
  ['ar', 'Cement', 'أسمنت'],
])('in %s, a product with the English name %s is shown as %s', (language, nameEn, expected) => {
  expect(getFormatter(language).getProductName({ nameAr: 'أسمنت', nameEn })).toBe(expected);
});
