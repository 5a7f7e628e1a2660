import type { Currency } from '../../contract/stores';
import { normalizeSearchText } from '../text';

/** Regular expression sources, over search-folded text. U+20C1 is the Saudi riyal sign. */
const CURRENCY_NAMES: Record<Currency | 'foreign', string[]> = {
  SAR: ['ريال سعودي', 'ر\\.? ?س', 'saudi riyals?', 'sar', 's\\.?r', '\u20C1'],
  AED: ['درهم اماراتي', 'درهما?', 'دراهم', 'د\\.? ?ا', 'dirhams?', 'aed', 'dhs?'],
  QAR: ['ريال قطري', 'ر\\.? ?ق', 'qatari riyals?', 'qar', 'q\\.?r'],
  foreign: ['دولار', 'يورو', 'دينار', 'جنيه', 'usd', 'eur', 'gbp', 'kwd', 'bhd', 'omr', 'egp', '[$€£]'],
};

/** Saudi or Qatari. The sign ﷼ folds to the spelling with a Persian yeh. */
const RIYAL_NAMES = ['ر[يی]ال(?:ا|ات)?', 'riy?als?'];

function buildPattern(names: readonly string[]): string {
  return `(?<!\\p{L})(?:بال)?(?:${names.join('|')})(?!\\p{L})\\.?`;
}

const ANY_CURRENCY = new RegExp(
  buildPattern([...Object.values(CURRENCY_NAMES).flat(), ...RIYAL_NAMES]),
  'gu',
);

const STORE_CURRENCIES: Record<Currency, RegExp> = {
  SAR: new RegExp(`^${buildPattern([...CURRENCY_NAMES.SAR, ...RIYAL_NAMES])}$`, 'u'),
  AED: new RegExp(`^${buildPattern(CURRENCY_NAMES.AED)}$`, 'u'),
  QAR: new RegExp(`^${buildPattern([...CURRENCY_NAMES.QAR, ...RIYAL_NAMES])}$`, 'u'),
};

/** Returns the search-folded text. */
export function stripCurrencyNames(text: string): string {
  return normalizeSearchText(text).replace(ANY_CURRENCY, ' ');
}

/** The amount before or after a currency name. A name between two numbers, as in `15 ريال 50`, stays. */
export function extractAmountText(text: string): string {
  const [amountText = text, ...otherParts] = normalizeSearchText(text)
    .split(ANY_CURRENCY)
    .filter((part) => part.trim() !== '');
  return otherParts.length === 0 ? amountText : text;
}

export function hasOtherCurrency(text: string, storeCurrency: Currency): boolean {
  const names = normalizeSearchText(text).match(ANY_CURRENCY) ?? [];
  return names.some((name) => !STORE_CURRENCIES[storeCurrency].test(name));
}
