import { cases } from '../../server/tests/vectors/expiry_pricing.json';
import { calculatePriceRange, getPriceRange } from './expiryPricing';

const buildTiers = pairs =>
  pairs.map(([qty, price]) => ({ min_qty: qty, unit_price_kurus: price }));

test.each(cases)('$note', ({ input, expected }) => {
  const terms = {
    expiry_date: '2028-08-31',
    list_unit_price_kurus: 10000,
    tiers: buildTiers([
      [10, 8500],
      [50, 7500],
    ]),
    expiry_pricing: {
      min_unit_price_kurus: input.min_unit_price_kurus,
      steps: input.steps.map(([months, percent]) => ({
        months_before_expiry: months,
        discount_percent: percent,
      })),
    },
  };

  expect(calculatePriceRange(terms, input.date)).toEqual(
    getPriceRange(10000, buildTiers(expected)),
  );
});
