import { ApiError } from '@midmak/domain/contract/errors';

type Cell = string | number | null;

/** Control characters, line separators, and the bidirectional overrides that reorder the rest of a line. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\u202A-\u202E\u2066-\u2069]/gu;

function escapeTerminalText(text: string): string {
  return text.replace(
    UNSAFE_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * Prints one tab-separated line. Put users' text last: a terminal moves the digits that follow
 * right-to-left text.
 */
export function printRow(...cells: Cell[]): void {
  process.stdout.write(`${cells.map((cell) => escapeTerminalText(String(cell ?? ''))).join('\t')}\n`);
}

export function printFields(fields: Record<string, Cell>): void {
  for (const [name, value] of Object.entries(fields)) if (value !== null) printRow(`${name}: ${value}`);
}

/** Prefixes every line, so that a message cannot imitate the heading of another. */
export function printQuotation(text: string): void {
  for (const line of text.split(/\r?\n/)) printRow(`  | ${line}`);
}

export function describeFailure(error: Error): string {
  const description = `error: ${error.message}${error instanceof ApiError ? ` (${error.code})` : ''}`;
  return description.split('\n').map(escapeTerminalText).join('\n');
}
