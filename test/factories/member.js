import { buildPharmacySummary, createId } from './common';

export const buildUpload = overrides => ({
  id: createId(),
  file_name: 'ruhsat.pdf',
  content_type: 'application/pdf',
  size_bytes: 182000,
  ...overrides,
});

export const buildOwnPharmacy = overrides => ({
  ...buildPharmacySummary({ name: 'Çınar Eczanesi' }),
  license_no: '3401928',
  tax_no: '1234567890',
  address: 'Örnek Mahallesi, Deneme Sokak No: 1',
  phone: '+905550000000',
  iban: 'TR809999900000000000000001',
  submitted_at: '2027-01-08T09:12:00+00:00',
  license_document: buildUpload(),
  iban_change: null,
  ...overrides,
});

export const buildMember = overrides => ({
  id: createId(),
  email: 'ayse@raftan.example',
  role: 'member',
  status: 'approved',
  reject_reason: null,
  language: 'tr',
  notify_orders: true,
  notify_listings: true,
  notify_support: true,
  notify_by_email: true,
  pharmacy: buildOwnPharmacy(),
  ...overrides,
});

export const buildTokens = member => ({
  member_id: member.id,
  access_token: createId(),
  refresh_token: createId(),
});

export const buildConfiguration = () => ({
  privacy_notice_url: 'https://raftan.example/privacy',
  membership_terms_url: 'https://raftan.example/terms',
  commission_basis_points: 500,
  withholding_basis_points: 0,
  min_shelf_life_days: 30,
});
