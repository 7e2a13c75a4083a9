export const divideHalfUp = (dividend, divisor) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

/** Returns the tier with the highest `min_qty` that is at most `qty`. `tiers` is in ascending order. */
export const selectTier = (tiers, qty) =>
  tiers.filter(tier => tier.min_qty <= qty).pop() ?? null;

export const getUnitPrice = (offer, qty) =>
  selectTier(offer.tiers, qty)?.unit_price_kurus ?? offer.list_unit_price_kurus;

export const calculateDiscountTenths = (listPriceKurus, unitPriceKurus) =>
  divideHalfUp((listPriceKurus - unitPriceKurus) * 1000, listPriceKurus);

export const applyBasisPoints = (amountKurus, basisPoints) =>
  divideHalfUp(amountKurus * basisPoints, 10000);
