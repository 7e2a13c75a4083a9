import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { toIsoDate } from './dates';

const SEPARATORS = /[\s.,/-]+/g;

// Each pattern lists the fields that its groups capture.
const FORMATS = [
  [/^(\d{1,2}) (\d{1,2}) (20\d\d|\d\d)$/, ['day', 'month', 'year']],
  [/^(20\d\d) (\d{1,2}) (\d{1,2})$/, ['year', 'month', 'day']],
  [/^(\d{1,2}) (20\d\d|\d\d)$/, ['month', 'year']],
  [/^(20\d\d) (\d{1,2})$/, ['year', 'month']],
  [/^(\d\d)(20\d\d)$/, ['month', 'year']],
  [/^(\d\d)(\d\d)(20\d\d|\d\d)$/, ['day', 'month', 'year']],
];

/** Returns the ISO date of a typed expiry, or null. A month and year mean that month's last day. */
export const parseExpiry = text => {
  const digits = text.replace(SEPARATORS, ' ').trim();
  const format = FORMATS.find(([pattern]) => pattern.test(digits));
  if (!format) {
    return null;
  }
  const [pattern, fieldNames] = format;
  const groups = digits.match(pattern).slice(1);
  const { year, month, day } = Object.fromEntries(
    fieldNames.map((name, index) => [name, Number(groups[index])]),
  );
  const dateFields = [2000 + (year % 100), month - 1, day ?? 1];
  if (!isExists(...dateFields)) {
    return null;
  }
  const date = new Date(...dateFields);
  return toIsoDate(day === undefined ? lastDayOfMonth(date) : date);
};
