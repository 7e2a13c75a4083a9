import { buildPage, createId } from './common';

export const buildPayout = (overrides, orderOverrides) => ({
  id: createId(),
  amount_kurus: 395675,
  status: 'sent',
  scheduled_for: '2027-01-08',
  sent_at: '2027-01-08T06:00:00+00:00',
  order: {
    id: createId(),
    number: 104190,
    buyer_name: 'Başkent Eczanesi',
    goods_total_kurus: 416500,
    refunded_goods_kurus: 0,
    commission_basis_points: 500,
    commission_kurus: 20825,
    withholding_basis_points: 0,
    withholding_kurus: 0,
    ...orderOverrides,
  },
  ...overrides,
});

export const buildWallet = overrides => ({
  held_kurus: 1248025,
  pending_kurus: 0,
  pending_date: null,
  delayed_kurus: 0,
  hold_reason: null,
  iban: 'TR809999900000000000000001',
  monthly_earnings: [
    { month: '2026-12-01', amount_kurus: 2641000 },
    { month: '2027-01-01', amount_kurus: 812250 },
  ],
  payouts: buildPage([buildPayout()]),
  ...overrides,
});

const EMPTY_SECTION = {
  entry_count: 0,
  goods_kurus: 0,
  total_kurus: 0,
  vat_totals: [],
};

export const buildStatement = ({ sales, ...overrides } = {}) => ({
  month: '2027-01-01',
  first_month: '2026-08-01',
  sales: {
    ...EMPTY_SECTION,
    refunded_goods_kurus: 0,
    commission_kurus: 0,
    withholding_kurus: 0,
    ...sales,
  },
  purchases: { ...EMPTY_SECTION, shipping_kurus: 0 },
  refunds: { ...EMPTY_SECTION, shipping_kurus: 0, overpayment_kurus: 0 },
  ...overrides,
});
