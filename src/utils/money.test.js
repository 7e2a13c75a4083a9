import { formatDiscount, formatKurus } from './money';

test.each([
  [416500, 'tr', '₺4.165,00'],
  [416500, 'en', '₺4,165.00'],
  [5, 'tr', '₺0,05'],
  [-20825, 'tr', '−₺208,25'],
  [2147483648, 'tr', '₺21.474.836,48'],
])('%i kuruş in %s is %s', (amountKurus, language, expected) => {
  expect(formatKurus(amountKurus, language)).toBe(expected);
});

test.each([
  ['tr', '%15,0'],
  ['en', '15.0%'],
])('a discount in %s is %s', (language, expected) => {
  expect(formatDiscount(150, language)).toBe(expected);
});
