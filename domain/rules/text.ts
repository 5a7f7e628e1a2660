import { LIMITS } from '../contract/limits';

const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const ARABIC_DIGITS = /[٠-٩۰-۹]/g;
const DIACRITICS_AND_TATWEEL = /[\p{Mn}ـ]/gu;

export function stripDirectionMarks(text: string): string {
  return text.replace(DIRECTION_MARKS, '');
}

/** Converts ٠–٩ and ۰–۹ to 0–9. In both Unicode ranges the low four bits are the digit's value. */
export function normalizeDigits(text: string): string {
  return text.replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function isBlank(text: string): boolean {
  return stripDirectionMarks(text).trim() === '';
}

/** NUL and lone surrogates cannot be stored in PostgreSQL text. */
export function hasInvalidCharacters(text: string): boolean {
  return text.includes('\0') || /\p{Cs}/u.test(text);
}

/** The canonical form of a typed IBAN or registration number. */
export function compactCode(text: string): string {
  return normalizeDigits(stripDirectionMarks(text))
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();
}

/** The form in which both the searched text and the query are compared. */
export function normalizeSearchText(text: string): string {
  // NFKD splits the hamza from أ إ آ as a combining mark, which is then removed with the diacritics.
  return normalizeDigits(stripDirectionMarks(text).normalize('NFKD'))
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/٫/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function splitSearchWords(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(' '))].filter((word) => word !== '');
}

/** One SQL LIKE pattern for each word of the query, with backslash as the escape character. */
export function buildLikePatterns(query: string): string[] {
  return splitSearchWords(query).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

/** What `buildLikePatterns` matches in SQL. `searchText` is already normalized. */
export function matchesSearchQuery(searchText: string, query: string): boolean {
  return splitSearchWords(query).every((word) => searchText.includes(word));
}

/** Removes control characters, among them the direction overrides that can disguise an extension. */
export function cleanFileName(name: string): string {
  return name.slice(0, LIMITS.fileNameLength).replace(/\p{C}/gu, '');
}
