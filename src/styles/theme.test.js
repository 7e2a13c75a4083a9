import { readFileSync } from 'node:fs';
import { processColor } from 'react-native';
import { palette, textStyles } from './theme';

const FONT_FILE_NAMES = [
  ...new Set(Object.values(textStyles).map(style => `${style.fontFamily}.ttf`)),
];

/** Returns the glyph substitution table, whose record holds a tag, checksum, offset and length. */
const readSubstitutionTable = fileName => {
  const font = readFileSync(`assets/fonts/${fileName}`);
  const recordOffset = font.indexOf('GSUB');
  const offset = font.readUInt32BE(recordOffset + 8);
  return font.subarray(offset, offset + font.readUInt32BE(recordOffset + 12));
};

test.each(FONT_FILE_NAMES)('%s has no ligature feature', fileName => {
  expect(readSubstitutionTable(fileName).includes('liga')).toBe(false);
});

test.each(FONT_FILE_NAMES)('the iOS app registers %s', fileName => {
  expect(readFileSync('ios/Raftan/Info.plist', 'utf8')).toContain(fileName);
});

test('no colour equals the value that Android reads as undefined', () => {
  expect(Object.values(palette).map(processColor)).not.toContain(0);
});
