import { buildMessage } from '../../../../test/factories/support';
import { createMessageRows } from './messageRows';

test('a day starts at midnight in Istanbul', () => {
  const messages = ['21:30', '21:00', '20:59'].map(time =>
    buildMessage({ created_at: `2026-03-02T${time}:00+00:00` }),
  );

  const rows = createMessageRows(messages, [], false);

  expect(rows.map(row => row.isFirstOfDay)).toEqual([false, true, true]);
});

test('a timed-out message that the server stored appears once', () => {
  const stored = buildMessage({ idempotency_key: 'key' });
  const outgoing = { idempotency_key: 'key', status: 'error', created_at: 0 };

  const rows = createMessageRows([stored], [outgoing], true);

  expect(rows.map(row => row.id)).toEqual([stored.id]);
});
