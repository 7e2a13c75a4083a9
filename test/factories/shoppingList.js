import { buildPharmacySummary, buildProductSummary, createId } from './common';

export const buildShoppingList = (
  lines = [{ product: buildProductSummary(), qty: 9 }],
) => ({
  lines,
  max_line_count: 100,
  min_shelf_life_months: 0,
});

export const buildLineMatch = overrides => ({
  text: 'd3 k2 damla x 5',
  description: 'd3 k2 damla',
  qty: 5,
  status: 'matched',
  candidates: [buildProductSummary()],
  ...overrides,
});

export const buildQuantityDifference = (listedQty, plannedQty) => ({
  product: buildProductSummary(),
  listed_qty: listedQty,
  planned_qty: plannedQty,
  short_dated_qty: 0,
});

export const buildPlanLine = overrides => ({
  offer_id: createId(),
  product: buildProductSummary(),
  expiry_date: '2028-03-31',
  qty: 10,
  unit_price_kurus: 8500,
  total_kurus: 85000,
  is_kept: false,
  ...overrides,
});

export const buildPlan = ({ lines = [buildPlanLine()], ...overrides } = {}) => {
  const totalKurus = lines.reduce((sum, line) => sum + line.total_kurus, 5490);
  return {
    groups: [
      {
        seller: buildPharmacySummary(),
        lines,
        shipping_kurus: 5490,
        total_kurus: totalKurus,
      },
    ],
    total_kurus: totalKurus,
    saving_kurus: 0,
    is_lowest: true,
    shortages: [],
    surpluses: [],
    replaced_lines: [],
    ...overrides,
  };
};
