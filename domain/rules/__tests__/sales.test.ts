import { getPercentChange } from '../sales';

test.each([
  ['150.00', '100.00', 50],
  ['0.00', '100.00', -100],
  ['999.00', '1000.00', 0],
  ['150.00', '0.00', null],
])('%s against %s is a change of %p percent', (current, previous, expected) => {
  expect(getPercentChange(current, previous)).toBe(expected);
});
