import { storeInput } from '../../contract/stores';
import { planStoreSave } from '../stores';
import { getStoreDate, getTimeZone } from '../time';
import { captureError } from './helpers';

const planSetup = (currency, crNumber) =>
  planStoreSave(null, storeInput.parse({ name: 'مؤسسة', city: 'الرياض', currency, crNumber }));

test.each([
  ['SAR', '١٠١٠١٢٣٤٥٦', '1010123456'],
  ['AED', 'cn-1234567', 'CN1234567'],
  ['QAR', '1234', '1234'],
])('a store in %s takes the registration number %s', (currency, typed, crNumber) => {
  expect(planSetup(currency, typed)).toMatchObject({ crNumber });
});

test.each([
  ['SAR', '101012345', 'invalid_saudi_cr_number'],
  ['SAR', '101012345A', 'invalid_saudi_cr_number'],
  ['AED', '123', 'invalid_cr_number'],
  ['QAR', '1'.repeat(21), 'invalid_cr_number'],
])('a store in %s refuses the registration number %s', (currency, typed, code) => {
  expect(captureError(() => planSetup(currency, typed))).toMatchObject({
    fields: [{ path: 'crNumber', code }],
  });
});

test.each([
  ['SAR', 'Asia/Riyadh', '2027-01-07T22:30:00Z', '2027-01-08'],
  ['SAR', 'Asia/Riyadh', '2027-01-07T20:30:00Z', '2027-01-07'],
  ['AED', 'Asia/Dubai', '2027-01-07T20:30:00Z', '2027-01-08'],
  ['QAR', 'Asia/Qatar', '2027-01-07T21:00:00Z', '2027-01-08'],
])('a store in %s is in %s, where %s falls on %s', (currency, timeZone, timestamp, date) => {
  expect([getTimeZone(currency), getStoreDate(timestamp, currency)]).toEqual([timeZone, date]);
});
