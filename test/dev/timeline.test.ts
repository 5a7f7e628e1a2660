import { createPastTimeGetter } from '@midmak/dev/demo/timeline';

test('an hour of an earlier day is that hour in Riyadh', () => {
  expect(createPastTimeGetter('2027-01-08T09:00:00.000Z')(2, 10.5)).toBe('2027-01-06T07:30:00.000Z');
});

test("just after midnight in Riyadh, today's hours fall between midnight and now", () => {
  expect(createPastTimeGetter('2027-01-07T21:45:00.000Z')(0, 16)).toBe('2027-01-07T21:30:00.000Z');
});
