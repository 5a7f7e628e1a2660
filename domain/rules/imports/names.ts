import type { Language } from '../../contract/accounts';
import { normalizeSearchText } from '../text';

/** The names that a sheet may use for one heading or value. An export writes the first of a language. */
export type Names = Record<Language, readonly [string, ...string[]]>;

/** The form in which names are compared: search folding, without "ال", spaces or punctuation. */
export function foldName(name: string): string {
  return normalizeSearchText(name)
    .split(/[^\p{L}\p{N}]+/u)
    .map((word) => word.replace(/^ال(?=..)/, ''))
    .join('');
}

export function foldNames(names: Names): string[] {
  return [...names.ar, ...names.en].map(foldName);
}

/** Maps each folded name to its key in `table`. */
export function indexNames<Key extends string>(table: Record<Key, Names>): Map<string, Key> {
  const keys = Object.keys(table) as Key[];
  return new Map(keys.flatMap((key) => foldNames(table[key]).map((name) => [name, key] as const)));
}
