import i18n from '.';

// Hermes has no Intl.PluralRules, so a phone uses i18next's built-in rule.
const { PluralRules } = global.Intl;

beforeAll(() => {
  delete global.Intl.PluralRules;
});

afterAll(() => {
  global.Intl.PluralRules = PluralRules;
});

test.each([
  ['en', 'statements.entryCount', 0, '0 transactions'],
  ['en', 'statements.entryCount', 1, '1 transaction'],
  ['en', 'statements.entryCount', 21, '21 transactions'],
  ['tr', 'stockAlerts.sheet.submit', 1, 'Haber ver'],
  ['tr', 'stockAlerts.sheet.submit', 2, '2 ürün için haber ver'],
])(
  'without Intl.PluralRules, %s %s with count %i is "%s"',
  (lng, key, count, expected) => {
    expect(i18n.t(key, { lng, count })).toBe(expected);
  },
);
