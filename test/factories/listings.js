import { buildPage, buildProductSummary, createId, TIERS } from './common';

export const buildCatalogProduct = overrides =>
  buildProductSummary({
    vat_percent: 20,
    review_status: 'approved',
    ...overrides,
  });

export const buildListing = overrides => ({
  id: createId(),
  product: buildCatalogProduct(),
  status: 'active',
  pause_reason: null,
  batch: 'B5542',
  expiry_date: '2038-08-31',
  qty_available: 120,
  list_unit_price_kurus: 10000,
  tiers: TIERS,
  current_tiers: TIERS,
  expiry_pricing: null,
  next_price_change: null,
  ...overrides,
});

export const buildListingPage = listings => {
  const counts = { active: 0, paused: 0, sold_out: 0, draft: 0 };
  listings.forEach(listing => counts[listing.status]++);
  return buildPage(listings, { counts });
};
