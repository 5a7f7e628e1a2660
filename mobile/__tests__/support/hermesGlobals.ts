// Removes what Node has and neither Hermes nor Expo's runtime provides.
const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_NAMES.includes(name)) delete Intl[name];
}
delete Array.prototype.toSorted;
delete globalThis.crypto;
delete globalThis.BroadcastChannel;
