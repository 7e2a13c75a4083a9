import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

// Türkiye has no daylight saving time.
const ISTANBUL_OFFSET_MS = 3 * 60 * 60 * 1000;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

export const DATE_LOCALES = { tr, en: enGB };

const DATE_PATTERNS = {
  numeric: 'dd.MM.yyyy',
  numericMonth: 'MM.yyyy',
  day: 'd MMMM',
  weekday: 'd MMMM EEEE',
  dayAndYear: 'd MMM yyyy',
  dayAndTime: 'd MMM HH:mm',
  time: 'HH:mm',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthAndYear: 'LLLL yyyy',
};

/** Converts an ISO date or an instant to a Date whose local fields are Istanbul's wall clock. */
export const toIstanbulDate = value => {
  if (value.length === ISO_DATE_LENGTH) {
    return parseISO(value);
  }
  const shifted = new Date(new Date(value).getTime() + ISTANBUL_OFFSET_MS);
  return parseISO(shifted.toISOString().replace('Z', ''));
};

export const toIsoDate = date => format(date, 'yyyy-MM-dd');

export const getIstanbulNow = () => toIstanbulDate(Date.now());

/** `patternName` is a key of DATE_PATTERNS. */
export const formatDate = (value, patternName, language) =>
  format(toIstanbulDate(value), DATE_PATTERNS[patternName], {
    locale: DATE_LOCALES[language],
  });

/** Returns 0 for today in Istanbul, 1 for tomorrow and -1 for yesterday. */
export const countDaysUntil = value =>
  differenceInCalendarDays(toIstanbulDate(value), getIstanbulNow());

/** 95 becomes "1:35". */
export const formatCountdown = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
