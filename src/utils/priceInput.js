const CURRENCY = /^(₺|TL)\s*|\s*(₺|TL)$/gi;
const GROUPING_SPACE = /\s(?=\d{3}(\D|$))/g;

// The Turkish notation, then the English one. Each captures the lira and the fraction.
const NOTATIONS = [
  /^(\d{1,12}|[1-9]\d{0,2}(?:\.\d{3}){1,3})(?:,(\d*))?$/,
  /^(\d{1,12}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d*))?$/,
];

/**
 * Parses a price with a decimal comma or point. "1.250" is ambiguous: 1250 lira or 1.25.
 *
 * @returns {{ kurus: ?number, error: ?('ambiguous' | 'invalid') }}
 */
export const parsePrice = text => {
  const amount = text.trim().replace(CURRENCY, '').replace(GROUPING_SPACE, '');
  const readings = NOTATIONS.map(notation => amount.match(notation))
    .filter(Boolean)
    .map(([, lira, fraction = '']) => ({
      lira: Number(lira.replace(/\D/g, '')),
      fraction: fraction.replace(/0+$/, ''),
    }));

  if (readings.some(reading => reading.lira !== readings[0].lira)) {
    return { kurus: null, error: 'ambiguous' };
  }
  const [reading] = readings;
  const kurus =
    reading?.fraction.length <= 2
      ? reading.lira * 100 + Number(reading.fraction.padEnd(2, '0'))
      : 0;
  return kurus > 0 ? { kurus, error: null } : { kurus: null, error: 'invalid' };
};
