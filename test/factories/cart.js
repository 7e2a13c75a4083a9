import {
  buildPharmacySummary,
  buildProductSummary,
  createId,
  TIERS,
} from './common';

const SHIPPING_KURUS = 6490;
const RESERVATION_MS = 30 * 60 * 1000;

export const buildLineFigures = overrides => ({
  qty: 10,
  unit_price_kurus: 8500,
  qty_available: 120,
  ...overrides,
});

export const buildCartLine = ({
  current = buildLineFigures(),
  ...overrides
} = {}) => ({
  id: createId(),
  offer: {
    id: createId(),
    product: buildProductSummary(),
    expiry_date: '2028-03-31',
    list_unit_price_kurus: 10000,
    tiers: TIERS,
  },
  current,
  previous: null,
  unavailability_reason: null,
  is_reserved: false,
  total_kurus: current.qty * current.unit_price_kurus,
  ...overrides,
});

/** A cart with `lines` from one seller. */
export const buildCart = (lines = [buildCartLine()], overrides = {}) => {
  const totals = {
    goods_total_kurus: lines.reduce((sum, line) => sum + line.total_kurus, 0),
    shipping_kurus: lines.length > 0 ? SHIPPING_KURUS : 0,
  };
  return {
    groups:
      lines.length > 0
        ? [{ seller: buildPharmacySummary(), lines, ...totals }]
        : [],
    ...totals,
    total_kurus: totals.goods_total_kurus + totals.shipping_kurus,
    open_checkout: null,
    ...overrides,
  };
};

export const buildCheckoutOrder = () => ({
  id: createId(),
  number: 104218,
  seller: buildPharmacySummary(),
  goods_total_kurus: 85000,
  shipping_kurus: SHIPPING_KURUS,
});

export const buildAttempt = overrides => ({
  id: createId(),
  status: 'pending',
  hosted_page_url: 'https://provider.example/pay/1',
  failure_reason: null,
  ...overrides,
});

export const buildCheckout = overrides => ({
  id: createId(),
  status: 'open',
  total_kurus: 91490,
  expires_at: new Date(Date.now() + RESERVATION_MS).toISOString(),
  orders: [buildCheckoutOrder()],
  attempt: buildAttempt(),
  ...overrides,
});
