import { buildPharmacySummary, createId } from './common';

const CREATED_AT = '2026-03-02T09:00:00+00:00';

export const buildThread = overrides => ({
  id: createId(),
  status: 'open',
  subject: 'Kargom gelmedi.',
  last_message_excerpt: 'Kargonuz yolda.',
  is_last_message_from_staff: true,
  unread_count: 0,
  waiting_since_at: null,
  updated_at: CREATED_AT,
  member: {
    id: createId(),
    email: 'ayse@raftan.example',
    status: 'approved',
    pharmacy: buildPharmacySummary(),
  },
  order: null,
  ...overrides,
});

export const buildMessage = overrides => ({
  id: createId(),
  is_from_staff: true,
  body: 'Kargonuz yolda.',
  idempotency_key: createId(),
  created_at: CREATED_AT,
  ...overrides,
});

export const buildNotification = overrides => ({
  id: createId(),
  topic: 'support',
  title: 'Destek ekibi yanıtladı',
  body: 'Kargonuz yolda.',
  target: 'thread',
  target_id: createId(),
  created_at: CREATED_AT,
  read_at: null,
  ...overrides,
});
