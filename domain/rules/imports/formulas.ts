/** Leading apostrophes are part of the match, so that text which itself starts with `'=` round-trips. */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Keeps a spreadsheet program from running the text of a CSV cell as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
