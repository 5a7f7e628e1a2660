import { routes } from '../../contract/routes';
import { parseInput } from '../../contract/validation';
import { findBankId, groupIban } from '../iban';
import { captureError } from './helpers';

/** Computes the check digits, so that an invalid case fails for the reason that it names. */
function buildIban(country, accountPart) {
  const digits = [...`${accountPart}${country}00`].map((character) => parseInt(character, 36)).join('');
  return country + String(98n - (BigInt(digits) % 97n)).padStart(2, '0') + accountPart;
}

const IBAN = buildIban('SA', '05000068201234567000');
const parseIban = (iban) => parseInput(routes.saveBankAccount.input, { holder: 'مؤسسة', iban }).iban;

test.each([
  ['spaces', groupIban(IBAN)],
  ['dashes', groupIban(IBAN).replaceAll(' ', '-')],
  ['lower case', IBAN.toLowerCase()],
  ['Arabic digits', IBAN.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit])],
  ['direction marks and no-break spaces', `\u202a${groupIban(IBAN).replaceAll(' ', '\u00a0')}\u202c`],
])('an IBAN typed with %s is compacted', (_description, typed) => {
  expect(parseIban(typed)).toBe(IBAN);
});

test.each([
  ['an unknown bank code', buildIban('SA', '97000068201234567000')],
  ['letters in the account number', buildIban('SA', '050000682012345XY000')],
  ['the Emirati format', buildIban('AE', '0260001015333439201')],
  ['the Qatari format', buildIban('QA', 'QNBA000000000000693123456')],
])('an IBAN with %s is accepted', (_description, iban) => {
  expect(parseIban(iban)).toBe(iban);
});

test.each([
  ['one wrong digit', IBAN.replace('567', '568')],
  ['two swapped digits', IBAN.replace('567', '576')],
  ['one digit too few', buildIban('SA', '0500006820123456700')],
  ['one digit too many', buildIban('SA', '050000682012345670001')],
  ['letters in the bank code', buildIban('SA', 'XY000068201234567000')],
  ['an unknown country', buildIban('ZZ', '05000068201234567000')],
])('an IBAN with %s is refused', (_description, iban) => {
  expect(captureError(() => parseIban(iban))).toMatchObject({
    fields: [{ path: 'iban', code: 'invalid_iban' }],
  });
});

test.each([
  ['05', 'alinma'],
  ['10', 'snb'],
  ['15', 'albilad'],
  ['20', 'riyad'],
  ['30', 'anb'],
  ['45', 'sab'],
  ['55', 'bsf'],
  ['60', 'aljazira'],
  ['65', 'saib'],
  ['٨٠', 'alrajhi'],
  ['97', undefined],
])('the Saudi bank code %s names %s', (code, expected) => {
  expect(findBankId(`sa12 ${code}`)).toBe(expected);
});

test('a partly typed IBAN is grouped in fours', () => {
  expect(groupIban('sa1205000')).toBe('SA12 0500 0');
});
