import fc from 'fast-check';
import { buildLikePatterns, cleanFileName, matchesSearchQuery, normalizeSearchText } from '../text';
import { assertProperty } from './helpers';

test.each([
  ['اسمنت ٥٠', 'أسمنت بورتلاندي 50 كجم'],
  ['كجم بورت', 'أسمنت بورتلاندي 50 كجم'],
  ['اناره', 'إنارة'],
  ['اجر', 'آجر'],
  ['حصي', 'حصى'],
  ['حديد', 'حَدِيـــدٌ'],
  ['12', 'حديد ۱۲ مم'],
  ['2.5', 'سلك ٢٫٥ مم'],
  ['م2', 'بلاط م²'],
  ['\u200fcem-50', 'CEM-50'],
])('the query %s finds %s', (query, text) => {
  expect(matchesSearchQuery(normalizeSearchText(text), query)).toBe(true);
});

test('every word of the query must match', () => {
  expect(matchesSearchQuery(normalizeSearchText('أسمنت 50 كجم'), 'اسمنت 40')).toBe(false);
});

test('any text is found by its own words in reverse order', () => {
  const word = fc.string({ unit: fc.constantFrom(...'أإآاىيةهؤئـَّ٠٥۵5aZ-%_') });

  assertProperty(fc.array(word), (words) => {
    expect(matchesSearchQuery(normalizeSearchText(words.join(' ')), words.toReversed().join(' '))).toBe(true);
  });
});

test('LIKE patterns escape wildcards and backslashes', () => {
  expect(buildLikePatterns('50% a_b \\')).toEqual(['%50\\%%', '%a\\_b%', '%\\\\%']);
});

test('a file name loses direction overrides and line breaks', () => {
  expect(cleanFileName('إيصال\u202e\r\n.pdf')).toBe('إيصال.pdf');
});
