import { buildProductSummary, createId } from './common';
import { buildMember } from './member';

const SUBMITTED_AT = '2026-01-10T06:00:00+00:00';

export const buildAgent = () => buildMember({ role: 'staff', pharmacy: null });

export const buildQueueCounts = overrides => ({
  applications: 0,
  iban_changes: 0,
  disputes: 0,
  support: 0,
  products: 0,
  transfers: 0,
  ...overrides,
});

const buildPharmacyReference = name => ({
  member_id: createId(),
  name,
  city: 'İstanbul',
  district: 'Kadıköy',
});

const buildReviewedMember = ({ name, flags, ...overrides }) => {
  const pharmacy = buildPharmacyReference(name);
  return {
    member: {
      id: pharmacy.member_id,
      email: 'ayse@raftan.example',
      status: 'pending',
      language: 'tr',
      reject_reason: null,
      pharmacy,
      ...overrides,
    },
    record: {
      pharmacy: {
        ...pharmacy,
        license_no: '3401928',
        tax_no: '1234567890',
        address: 'Örnek Mahallesi, Deneme Sokak No: 1',
        phone: '+905550000000',
        phone_verified: false,
        iban: 'TR809999900000000000000001',
        submitted_at: SUBMITTED_AT,
      },
      license_document: null,
      flags: {
        is_tax_no_valid: true,
        is_license_in_use: false,
        duplicate_license_count: 0,
        duplicate_tax_no_count: 0,
        duplicate_iban_count: 0,
        ...flags,
      },
    },
  };
};

export const buildApplication = (name, overrides) => {
  const { member, record } = buildReviewedMember({ name, ...overrides });
  const { pharmacy, ...account } = member;
  return { id: member.id, version: 'version-1', member: account, record };
};

export const buildMemberDetail = overrides => ({
  ...buildReviewedMember({
    name: 'Moda Eczanesi',
    status: 'approved',
    ...overrides,
  }),
  version: 'version-1',
  activity: {
    active_offer_count: 12,
    unpaid_order_count: 1,
    unshipped_sale_count: 2,
    unsent_payout_kurus: 395675,
  },
});

export const buildProductReview = overrides => {
  const product = buildProductSummary({
    vat_percent: 20,
    review_status: 'pending',
    ...overrides,
  });
  return {
    id: product.id,
    version: 'version-1',
    created_at: SUBMITTED_AT,
    product,
    creator: buildPharmacyReference('Lale Eczanesi'),
    offer_count: 1,
  };
};

/** 49 units at ₺85,00, of which the buyer claims 2. */
export const buildDisputeReview = () => {
  const product = buildProductSummary();
  const line = {
    id: createId(),
    product,
    product_name: product.name,
    batch: 'B5542',
    expiry_date: '2028-03-31',
    qty: 49,
    unit_price_kurus: 8500,
  };
  return {
    id: createId(),
    version: 'version-1',
    reason: 'damaged',
    note: 'İki şişe kırık geldi.',
    photos: [],
    lines: [{ order_line_id: line.id, qty: 2 }],
    claim_kurus: 17000,
    seller_answer: null,
    created_at: SUBMITTED_AT,
    order: {
      number: 104218,
      buyer: buildPharmacyReference('Çınar Eczanesi'),
      seller: buildPharmacyReference('Kordon Eczanesi'),
      lines: [line],
      shipment: null,
      total_kurus: 422990,
      payout_kurus: 395675,
    },
  };
};
