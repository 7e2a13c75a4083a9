import vectors from '../../server/tests/vectors/gtin.json';
import { formatGtin, normalizeGtin } from './gtin';

test.each(vectors.cases)('normalizeGtin: $note', ({ input, expected }) => {
  expect(normalizeGtin(input)).toBe(expected);
});

test.each([
  ['08699999000010', '8699999000010'],
  ['00000086999915', '86999915'],
  ['18699999000017', '18699999000017'],
])('formatGtin prints %s as %s', (gtin, expected) => {
  expect(formatGtin(gtin)).toBe(expected);
});
