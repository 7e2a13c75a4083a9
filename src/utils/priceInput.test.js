import { cases } from '../../server/tests/vectors/money_input.json';
import { parsePrice } from './priceInput';

const readPrice = text => {
  const { kurus, error } = parsePrice(text);
  return error ?? kurus;
};

test.each(cases)('$input is $expected', ({ input, expected }) => {
  expect(readPrice(input)).toBe(expected);
});

test.each([
  ['85,', 8500],
  ['0,250', 25],
  ['₺1.250,00', 125000],
  ['1 250,50 tl', 125050],
  ['85 50', 'invalid'],
  ['1.25.0', 'invalid'],
])('%p is %p', (text, expected) => {
  expect(readPrice(text)).toBe(expected);
});
