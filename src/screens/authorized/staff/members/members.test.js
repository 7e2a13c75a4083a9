import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, createId } from '../../../../../test/factories/common';
import {
  buildAgent,
  buildMemberDetail,
} from '../../../../../test/factories/staff';
import api from '../../../../../test/inMemoryApi';
import { renderApp } from '../../../../../test/renderApp';

const openMember = async (detail, decisions = []) => {
  api.reply('GET /staff/members/{member_id}', detail);
  api.reply('GET /staff/members/{member_id}/decisions', buildPage(decisions));
  await renderApp({
    member: buildAgent(),
    screenName: 'StaffMember',
    params: { memberId: detail.member.id },
  });
  await screen.findByText('Karar geçmişi');
};

test('an applicant cannot be suspended', async () => {
  await openMember(buildMemberDetail({ status: 'pending' }));

  expect(screen.queryByRole('button', { name: 'Askıya al' })).toBeNull();
});

test('a suspension says what happens to the money', async () => {
  await openMember(buildMemberDetail());

  fireEvent.press(screen.getByRole('button', { name: 'Askıya al' }));

  expect(screen.getByText(/satışları alıcılara iade edilir/)).toBeVisible();
});

test('the history shows the values of a correction', async () => {
  const correction = {
    id: createId(),
    action: 'correct_product',
    subject_label: 'Dermalis Krem',
    reason: null,
    changes: { vat_percent: [20, 10] },
    staff_email: 'agent@raftan.example',
    created_at: '2026-01-10T06:00:00+00:00',
  };

  await openMember(buildMemberDetail(), [correction]);

  expect(await screen.findByText('KDV: %20 → %10')).toBeVisible();
});
