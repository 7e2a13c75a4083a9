import { formatDate } from './dates';

test('an instant is shown in Istanbul time', () => {
  expect(
    formatDate('2027-01-14T21:30:00.123456+00:00', 'dayAndTime', 'tr'),
  ).toBe('15 Oca 00:30');
});

test('a date is shown without a time zone shift', () => {
  expect(formatDate('2028-03-31', 'numeric', 'en')).toBe('31.03.2028');
});
