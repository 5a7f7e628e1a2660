import { ar } from '../ar';
import { en } from '../en';
import { i18n } from '../i18n';

/** The error code `too_many` is no plural form. */
const PLURAL_SUFFIX = /(?<!\.too)_(zero|one|two|few|many|other)$/;
/** These forms may name their number in words. */
const WORDED_FORM_SUFFIX = /_(zero|one|two)$/;
const NUMBER_PLACEHOLDERS = ['count', 'number'];

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const TEXTS = { ar: new Map(listEntries(ar)), en: new Map(listEntries(en)) };

function listBaseKeys(keys) {
  return [...new Set([...keys].map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(text, ignoredNames) {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => !ignoredNames.includes(name)).sort();
}

test('both languages have the same keys', () => {
  expect(listBaseKeys(TEXTS.ar.keys())).toEqual(listBaseKeys(TEXTS.en.keys()));
});

describe.each(['ar', 'en'])('%s', (language) => {
  const texts = TEXTS[language];

  test('no text is blank', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('every plural key has all the forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = [...TEXTS.ar.keys(), ...TEXTS.en.keys()].filter((key) => PLURAL_SUFFIX.test(key));
    const expectedKeys = listBaseKeys(pluralKeys).flatMap((key) =>
      pluralCategories.map((form) => `${key}_${form}`),
    );

    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  test('every text has the placeholders of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const ignoredNames = WORDED_FORM_SUFFIX.test(key) ? NUMBER_PLACEHOLDERS : [];
      const englishText = TEXTS.en.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return (
        String(listPlaceholders(text, ignoredNames)) !== String(listPlaceholders(englishText, ignoredNames))
      );
    });

    expect(mismatches).toEqual([]);
  });
});

test.each([
  [0, 'zero'],
  [1, 'one'],
  [2, 'two'],
  [3, 'few'],
  [11, 'many'],
  [100, 'other'],
])('the Arabic count %i takes the form "%s" on an engine with no plural rules', (count, form) => {
  expect(i18n.t('sync.editCount', { count, lng: 'ar' })).toBe(
    ar.sync[`editCount_${form}`].replace('{{count}}', count),
  );
});
