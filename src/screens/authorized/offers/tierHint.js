import { getUnitPrice } from '../../../utils/pricing';

// A tier is near when the missing units are at most this many, or this share of its quantity.
const NEAR_UNIT_COUNT = 2;
const NEAR_SHARE = 0.25;

/**
 * Returns the cheaper tier to suggest at `qty`, or null: the one with the lowest total if that is
 * no more than the current total, or else the next one if it is near.
 */
export const findTierHint = (offer, qty) => {
  const unitPriceKurus = getUnitPrice(offer, qty);
  const candidates = offer.tiers
    .filter(
      tier =>
        tier.min_qty > qty &&
        tier.min_qty <= offer.qty_available &&
        tier.unit_price_kurus < unitPriceKurus,
    )
    .map(tier => ({
      qty: tier.min_qty,
      missingQty: tier.min_qty - qty,
      unitPriceKurus: tier.unit_price_kurus,
      totalKurus: tier.min_qty * tier.unit_price_kurus,
    }));
  if (candidates.length === 0) {
    return null;
  }

  const cheapest = candidates.reduce((best, candidate) =>
    candidate.totalKurus <= best.totalKurus ? candidate : best,
  );
  if (cheapest.totalKurus <= qty * unitPriceKurus) {
    return { ...cheapest, lowersTotal: true };
  }
  const [next] = candidates;
  const isNear =
    next.missingQty <= Math.max(NEAR_UNIT_COUNT, next.qty * NEAR_SHARE);
  return isNear ? { ...next, lowersTotal: false } : null;
};
