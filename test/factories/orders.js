import { buildPharmacySummary, buildProductSummary, createId } from './common';

const CREATED_AT = '2027-01-11T06:12:00+00:00';

export const buildEvents = (...statusesAndActors) =>
  statusesAndActors.map(([status, actor]) => ({
    status,
    actor,
    created_at: CREATED_AT,
  }));

export const buildOrderLine = overrides => ({
  id: createId(),
  offer_id: createId(),
  product: buildProductSummary(),
  product_name: 'Vitanova D3 K2 Damla 20 ml',
  batch: 'B5542',
  expiry_date: '2028-03-31',
  qty: 49,
  refunded_qty: 0,
  unit_price_kurus: 8500,
  vat_percent: 20,
  total_kurus: 416500,
  ...overrides,
});

export const buildOrderSummary = overrides => ({
  id: createId(),
  number: 104218,
  status: 'paid',
  side: 'buying',
  counterparty: buildPharmacySummary(),
  lines: [buildOrderLine()],
  goods_total_kurus: 416500,
  total_kurus: 422990,
  deadline: null,
  created_at: CREATED_AT,
  ...overrides,
});

export const buildPurchase = overrides => ({
  ...buildOrderSummary(),
  shipping_kurus: 6490,
  refunded_goods_kurus: 0,
  buyer_address: {
    name: 'Çınar Eczanesi',
    city: 'Ankara',
    district: 'Çankaya',
    address: 'Deneme Sokak No: 1',
  },
  events: buildEvents(['awaiting_payment', 'buyer'], ['paid', 'system']),
  allowed_actions: [],
  shipment: null,
  dispute: null,
  refund: null,
  overpayment_refunds: [],
  rating: null,
  label_url: null,
  settlement: null,
  payout_hold_reason: null,
  buyer_invoice_details: null,
  ...overrides,
});

export const buildSettlement = overrides => ({
  commission_basis_points: 500,
  commission_kurus: 20825,
  withholding_basis_points: 0,
  withholding_kurus: 0,
  payout_kurus: 395675,
  payout: null,
  ...overrides,
});

export const buildSale = overrides =>
  buildPurchase({
    side: 'selling',
    settlement: buildSettlement(),
    ...overrides,
  });

export const buildShipment = () => ({
  carrier_name: 'Turna Kargo',
  tracking_no: '734002185561',
  parcel_count: 1,
  status: 'created',
});
