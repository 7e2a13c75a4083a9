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

test("an applicant's details cannot be edited", async () => {
  await openMember(buildMemberDetail({ status: 'pending' }));

  expect(screen.queryByRole('button', { name: 'Düzenle' })).toBeNull();
});

test('a suspension says what happens to the money', async () => {
  await openMember(buildMemberDetail());

  fireEvent.press(screen.getByRole('button', { name: 'Askıya al' }));

  expect(screen.getByText(/satışları alıcılara iade edilir/)).toBeVisible();
});

test.each([
  ['correct_product', { vat_percent: [20, 10] }, 'KDV: %20 → %10'],
  ['correct_pharmacy', { name: ['Moda', 'Liman'] }, 'Eczane adı: Moda → Liman'],
])('the history shows the values of %s', async (action, changes, expected) => {
  const correction = {
    id: createId(),
    action,
    subject_label: 'Dermalis Krem',
    reason: null,
    changes,
    staff_email: 'agent@raftan.example',
    created_at: '2026-01-10T06:00:00+00:00',
  };

  await openMember(buildMemberDetail(), [correction]);

  expect(await screen.findByText(expected)).toBeVisible();
});
