import { randomUUID } from 'node:crypto';

export const createId = () => randomUUID();

export const TIERS = [
  { min_qty: 10, unit_price_kurus: 8500 },
  { min_qty: 50, unit_price_kurus: 7500 },
];

export const buildPage = (items, extraFields) => ({
  items,
  next_cursor: null,
  ...extraFields,
});

export const buildProductSummary = overrides => ({
  id: createId(),
  gtin: '08699999000010',
  name: 'Vitanova D3 K2 Damla 20 ml',
  form: 'bottle',
  category: 'supplements',
  ...overrides,
});

export const buildPharmacySummary = overrides => ({
  id: createId(),
  name: 'Kordon Eczanesi',
  city: 'İzmir',
  district: 'Konak',
  rating_average: 4.8,
  rating_count: 126,
  ...overrides,
});
