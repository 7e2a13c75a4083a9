import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildMember,
  buildOwnPharmacy,
} from '../../../../test/factories/member';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const buildMemberWithIbanChange = overrides =>
  buildMember({
    pharmacy: buildOwnPharmacy({
      iban_change: {
        iban: 'TR599999801234567890123456',
        status: 'pending',
        reject_reason: null,
        created_at: '2027-01-08T09:12:00+00:00',
        ...overrides,
      },
    }),
  });

const openProfile = member => renderApp({ member, screenName: 'Profile' });

const turnOffOrderNotifications = () =>
  act(async () =>
    fireEvent(
      screen.getByLabelText('Siparişler ve ödemeler'),
      'valueChange',
      false,
    ),
  );

test('a notification setting changes before the server answers', async () => {
  await openProfile();

  await turnOffOrderNotifications();

  expect(
    await screen.findByRole('switch', {
      name: 'Siparişler ve ödemeler',
      checked: false,
    }),
  ).toBeVisible();
});

test('a notification setting that was not saved reverts', async () => {
  await openProfile();
  api.reply(
    'PATCH /me',
    createErrorBody('internal_error', 'Kaydedilemedi.'),
    500,
  );
  api.replyWith('GET /me', () => new Promise(() => {}));

  await turnOffOrderNotifications();

  await screen.findByText('Kaydedilemedi.');
  expect(
    await screen.findByRole('switch', {
      name: 'Siparişler ve ödemeler',
      checked: true,
    }),
  ).toBeVisible();
});

test('staff are offered no account deletion', async () => {
  await openProfile(buildMember({ role: 'staff', pharmacy: null }));

  expect(screen.getByText('Raftan ekibi')).toBeVisible();
  expect(screen.queryByText('Hesabı sil')).toBeNull();
});

test('a pending IBAN change cannot be followed by another', async () => {
  await openProfile(buildMemberWithIbanChange());

  expect(screen.getByText('Yeni IBAN inceleniyor')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Değiştir' })).toBeNull();
});

test('a rejected IBAN change shows its reason', async () => {
  await openProfile(
    buildMemberWithIbanChange({
      status: 'rejected',
      reject_reason: 'Hesap sahibi farklı.',
    }),
  );

  expect(screen.getByText('Hesap sahibi farklı.')).toBeVisible();
});

test('an open order disables account deletion', async () => {
  api.reply('GET /me/deletion-blockers', {
    order_count: 2,
    payout_count: 0,
    refund_count: 0,
  });
  await renderApp({ screenName: 'AccountDeletion' });

  expect(await screen.findByText('Açık sipariş: 2')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Hesabımı sil' })).toBeDisabled();
});

test('a PDF that cannot be shown can be opened in another app', async () => {
  await renderApp({
    screenName: 'FileViewer',
    params: { path: '/uploads/1', name: 'ruhsat.pdf', type: 'application/pdf' },
  });

  fireEvent(await screen.findByTestId('pdf-viewer'), 'error');

  expect(
    screen.getByRole('button', { name: 'Başka uygulamada aç' }),
  ).toBeVisible();
});
