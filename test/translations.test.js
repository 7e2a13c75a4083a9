import fs from 'node:fs';
import path from 'node:path';
import en from '../src/i18n/en';
import tr from '../src/i18n/tr';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const PLURAL_SUFFIX = /_(zero|one|other)$/;

const flattenTexts = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );

const listKeys = texts =>
  [
    ...new Set(
      flattenTexts(texts).map(([key]) => key.replace(PLURAL_SUFFIX, '')),
    ),
  ].sort();

const source = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
  .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
  .join('\n');

// Each key in the source becomes a pattern; a variable in a template matches one name.
const KEY_IN_SOURCE = new RegExp(
  `['"\`]((?:${Object.keys(tr).join('|')})\\.(?:[\\w.]|\\$\\{[^}]+\\})+)['"\`]`,
  'g',
);
const keyPatterns = [...source.matchAll(KEY_IN_SOURCE)].map(
  ([, key]) =>
    new RegExp(
      `^${key.replace(/\$\{[^}]+\}/g, '\\w+').replace(/\./g, '\\.')}$`,
    ),
);
const keys = listKeys(tr);

test('Turkish and English have the same keys', () => {
  expect(listKeys(en)).toEqual(keys);
});

test('every key in the source is translated', () => {
  expect(
    keyPatterns.filter(pattern => !keys.some(key => pattern.test(key))),
  ).toEqual([]);
});

test('every translation is used', () => {
  expect(
    keys.filter(key => !keyPatterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});
