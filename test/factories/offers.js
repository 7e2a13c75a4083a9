import {
  buildPage,
  buildPharmacySummary,
  buildProductSummary,
  createId,
  TIERS,
} from './common';

const buildStock = () => ({
  id: createId(),
  expiry_date: '2040-03-31',
  qty_available: 120,
  list_unit_price_kurus: 10000,
});

const buildOfferSummary = overrides => ({
  ...buildStock(),
  product: buildProductSummary(),
  seller_pharmacy_id: createId(),
  seller_city: 'İzmir',
  best_min_qty: 50,
  best_unit_price_kurus: 7500,
  best_discount_tenths: 250,
  ...overrides,
});

export const buildSearchPage = (items = [buildOfferSummary()], overrides) =>
  buildPage(items, {
    result_count: items.length,
    is_count_capped: false,
    is_corrected: false,
    ...overrides,
  });

export const buildComparedOffer = overrides => ({
  ...buildStock(),
  seller: buildPharmacySummary(),
  tiers: TIERS,
  ...overrides,
});

export const buildOffer = overrides =>
  buildComparedOffer({
    product: buildProductSummary(),
    batch: 'B5542',
    status: 'active',
    ...overrides,
  });

export const buildHome = overrides => ({
  pending_actions: [],
  recent_offers: [buildOfferSummary()],
  ...overrides,
});
