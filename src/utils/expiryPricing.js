import { subMonths } from 'date-fns/subMonths';
import { toIsoDate, toIstanbulDate } from './dates';
import { divideHalfUp } from './pricing';

/** Returns the ISO date on which `step` starts. */
export const getStepDate = (expiryDate, step) =>
  toIsoDate(subMonths(toIstanbulDate(expiryDate), step.months_before_expiry));

/** Returns the lowest and the highest unit price of a list price and its tiers. */
export const getPriceRange = (listPriceKurus, tiers) => [
  tiers[tiers.length - 1].unit_price_kurus,
  tiers[0].min_qty > 1 ? listPriceKurus : tiers[0].unit_price_kurus,
];

/** Returns the price range of a listing's `terms` on an ISO date, as the server will set it. */
export const calculatePriceRange = (terms, date) => {
  const range = getPriceRange(terms.list_unit_price_kurus, terms.tiers);
  const step = terms.expiry_pricing?.steps
    .filter(candidate => getStepDate(terms.expiry_date, candidate) <= date)
    .pop();
  if (!step) {
    return range;
  }
  return range.map(priceKurus =>
    Math.max(
      divideHalfUp(priceKurus * (100 - step.discount_percent), 100),
      terms.expiry_pricing.min_unit_price_kurus,
    ),
  );
};
