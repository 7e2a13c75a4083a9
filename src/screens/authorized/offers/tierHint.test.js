import { buildOffer } from '../../../../test/factories/offers';
import { findTierHint } from './tierHint';

test('a tier that costs less in total is suggested', () => {
  expect(findTierHint(buildOffer(), 45)).toMatchObject({
    qty: 50,
    totalKurus: 375000,
    lowersTotal: true,
  });
});

test('a near tier is suggested for its unit price', () => {
  expect(findTierHint(buildOffer(), 40)).toMatchObject({
    missingQty: 10,
    unitPriceKurus: 7500,
    lowersTotal: false,
  });
});

test('a later tier is preferred when its total is the lowest', () => {
  const tiers = [
    { min_qty: 10, unit_price_kurus: 8500 },
    { min_qty: 11, unit_price_kurus: 5000 },
  ];

  expect(findTierHint(buildOffer({ tiers }), 9).qty).toBe(11);
});

test('a distant tier is not suggested', () => {
  expect(findTierHint(buildOffer(), 20)).toBeNull();
});

test('a tier above the stock is not suggested', () => {
  expect(findTierHint(buildOffer({ qty_available: 49 }), 49)).toBeNull();
});
