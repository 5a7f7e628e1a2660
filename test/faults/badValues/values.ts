const LONE_SURROGATE = '\ud800';

const WELL_FORMED_TEXTS = [
  '',
  ' \u200f\u200e',
  'a\u0000b',
  '%_\\\'";--{}$1',
  'ﷺ'.repeat(60),
  'x'.repeat(6000),
  '__proto__',
  '-0.00',
  '١٢٣',
  '999999999999.99',
  '9'.repeat(15),
  '9'.repeat(40),
  '00000000-0000-0000-0000-000000000000',
  '2999-12',
  `read.${'9'.repeat(15)}`,
  `1.1.1.1.1_${'-'.repeat(36)}`,
];

/** JSON source text, because `JSON.stringify` cannot produce all of it. */
export const BAD_JSON_VALUES = [
  ...[...WELL_FORMED_TEXTS, `a${LONE_SURROGATE}b`].map((text) => JSON.stringify(text)),
  ...['null', 'true', '[]', '[null]', '{}', '{"toString":1,"valueOf":1}', '{"__proto__":{"length":9}}'],
  ...['0', '-1', '1.5', '1000000', '2147483648', '9007199254740993', '1e999'],
  '['.repeat(10_000) + ']'.repeat(10_000),
];

/** Percent-encoded text for a path or a query. */
export const BAD_URL_VALUES = [
  ...WELL_FORMED_TEXTS.map(encodeURIComponent),
  ...['%', '%ED%A0%80', 'null', 'NaN', '0', '-1', '1.5', '1e999'],
];
