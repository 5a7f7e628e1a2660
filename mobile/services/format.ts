import dayjs, { type Dayjs } from 'dayjs';
import type { TFunction } from 'i18next';
import type { Language } from '@midmak/domain/contract/accounts';
import type { Unit } from '@midmak/domain/contract/products';
import type { Currency } from '@midmak/domain/contract/stores';
import { isPositive } from '@midmak/domain/rules/money';
import { getStoreDate, getStoreTime } from '@midmak/domain/rules/time';
import 'dayjs/locale/ar-sa';

/** dayjs gives Gregorian months and digits 0–9 in this Arabic locale, whatever the phone's settings. */
const DAYJS_LOCALES: Record<Language, string> = { ar: 'ar-sa', en: 'en' };

export interface Formatter {
  formatMoney(amount: string): string;
  /** With a plus sign on a credit. */
  formatSignedMoney(amount: string): string;
  formatQuantity(quantity: number, unit: Unit): string;
  formatDate(timestamp: string): string;
  formatDateTime(timestamp: string): string;
  /** The time alone for today, else with the date. */
  formatRecentTime(timestamp: string): string;
  /** Formats a YYYY-MM or YYYY-MM-DD value with a dayjs template. */
  formatCalendarDate(date: string, template: string): string;
  getProductName(product: { nameAr: string; nameEn: string | null }): string;
}

/** Keeps a code or a signed number left-to-right inside Arabic text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Gives what a person typed its own direction inside a sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export function formatOrderNumber(number: string): string {
  return isolateLtr(`#${number}`);
}

/** Groups thousands without converting an amount to a float. */
export function formatNumber(value: string | number): string {
  return String(value).replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatSignedNumber(value: string | number): string {
  return isolateLtr((isPositive(String(value)) ? '+' : '') + formatNumber(value));
}

export function createFormatter(t: TFunction, language: Language, currency: Currency): Formatter {
  const applyLocale = (time: Dayjs): Dayjs => time.locale(DAYJS_LOCALES[language]);
  const formatTimestamp = (timestamp: string, template: string): string =>
    applyLocale(getStoreTime(timestamp, currency)).format(template);
  // The no-break space keeps the currency on its amount's line.
  const appendCurrency = (figure: string): string => `${figure}\u00A0${t(`currency.${currency}`)}`;
  const formatSignedMoney = (amount: string): string => appendCurrency(formatSignedNumber(amount));
  const formatDateTime = (timestamp: string): string =>
    formatTimestamp(timestamp, t('common.dateTimeTemplate'));

  return {
    formatSignedMoney,
    formatDateTime,
    formatMoney: (amount) =>
      amount.startsWith('-') ? formatSignedMoney(amount) : appendCurrency(formatNumber(amount)),
    formatQuantity: (quantity, unit) =>
      `${formatNumber(quantity)} ${t(quantity === 1 ? `unitAfterOne.${unit}` : `unitAfterMany.${unit}`)}`,
    formatDate: (timestamp) => formatTimestamp(timestamp, 'D MMM YYYY'),
    formatRecentTime(timestamp) {
      const isToday = getStoreDate(timestamp, currency) === getStoreDate(new Date().toISOString(), currency);
      return isToday ? formatTimestamp(timestamp, 'HH:mm') : formatDateTime(timestamp);
    },
    formatCalendarDate: (date, template) => applyLocale(dayjs(date)).format(template),
    getProductName: ({ nameAr, nameEn }) => (language === 'en' && nameEn ? nameEn : nameAr),
  };
}
