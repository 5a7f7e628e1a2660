import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Currency } from '../contract/stores';

dayjs.extend(utc);

/** None of these zones has daylight saving, so a fixed offset is exact and needs no Intl data. */
const TIME_ZONES: Record<Currency, { name: string; offsetHours: number }> = {
  SAR: { name: 'Asia/Riyadh', offsetHours: 3 },
  AED: { name: 'Asia/Dubai', offsetHours: 4 },
  QAR: { name: 'Asia/Qatar', offsetHours: 3 },
};

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

export function getTimeZone(currency: Currency): string {
  return TIME_ZONES[currency].name;
}

/** The store's wall-clock time, for formatting only: it is a shifted instant. */
export function getStoreTime(timestamp: string, currency: Currency): Dayjs {
  return dayjs.utc(timestamp).add(TIME_ZONES[currency].offsetHours, 'hour');
}

export function getStoreDate(timestamp: string, currency: Currency): string {
  return getStoreTime(timestamp, currency).format(DATE_FORMAT);
}

export function getStoreMonth(timestamp: string, currency: Currency): string {
  return getStoreTime(timestamp, currency).format(MONTH_FORMAT);
}

/** The instant at which a date or a month begins in the store's zone. */
export function getPeriodStart(dateOrMonth: string, currency: Currency): string {
  return dayjs.utc(dateOrMonth).subtract(TIME_ZONES[currency].offsetHours, 'hour').toISOString();
}

export function addHours(timestamp: string, hours: number): string {
  return dayjs.utc(timestamp).add(hours, 'hour').toISOString();
}

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);
}

export function addMonths(month: string, months: number): string {
  return dayjs.utc(month).add(months, 'month').format(MONTH_FORMAT);
}

export function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
