// A browser has Intl.PluralRules, so its bundle leaves the polyfill out.
export {};
