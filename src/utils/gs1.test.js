import vectors from '../../server/tests/vectors/gs1_datamatrix.json';
import { parseBarcode, parseDataMatrix } from './gs1';

const GTIN_ONLY = {
  gtin: '08699999000010',
  serial: null,
  batch: null,
  expiryDate: null,
};

test.each(vectors.cases)('parseDataMatrix: $note', ({ input, expected }) => {
  expect(parseDataMatrix(input)).toEqual(
    expected && {
      gtin: expected.gtin,
      serial: expected.serial,
      batch: expected.batch,
      expiryDate: expected.expiry_date,
    },
  );
});

test('a production date is skipped', () => {
  expect(
    parseDataMatrix('0108699999000010112601151728063010B5\u001d21SN1'),
  ).toMatchObject({ batch: 'B5', expiryDate: '2028-06-30' });
});

test('an EAN gives only its GTIN', () => {
  expect(parseBarcode('8699999000010')).toEqual(GTIN_ONLY);
});

test('an ambiguous DataMatrix gives only its GTIN', () => {
  expect(parseBarcode('01086999990000101728063010B521SN9')).toEqual(GTIN_ONLY);
});

test('a URL is not a barcode', () => {
  expect(parseBarcode('https://example.com/product')).toBeNull();
});
