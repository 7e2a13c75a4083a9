import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { buildPage } from '../../../../test/factories/common';
import { buildPayout, buildWallet } from '../../../../test/factories/wallet';
import { getSocket } from '../../../../test/fakeSocket';
import api from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import { getIstanbulNow, toIsoDate } from '../../../utils/dates';

const openWallet = async overrides => {
  api.reply('GET /wallet', buildWallet(overrides));
  await renderApp({ screenName: 'Wallet' });
  await screen.findByText('TR80 •••• 0001');
};

test.each([
  [0, 'Bugün hesabınızda'],
  [1, 'Yarın hesabınızda'],
])('an amount that arrives in %i days says "%s"', async (dayCount, label) => {
  await openWallet({
    pending_kurus: 128250,
    pending_date: toIsoDate(addDays(getIstanbulNow(), dayCount)),
  });

  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a later amount names its date', async () => {
  await openWallet({ pending_kurus: 128250, pending_date: '2099-01-12' });

  expect(screen.getByText('12 Ocak Pazartesi hesabınızda')).toBeOnTheScreen();
});

test('a hold is explained and replaces the scheduled status', async () => {
  await openWallet({
    hold_reason: 'iban_change',
    payouts: buildPage([buildPayout({ status: 'scheduled', sent_at: null })]),
  });

  expect(screen.getByText(/IBAN değişikliğiniz/)).toBeOnTheScreen();
  expect(screen.getByText('Bekletiliyor')).toBeOnTheScreen();
});

test('a failed payout is announced with its amount', async () => {
  await openWallet({ delayed_kurus: 128250 });

  expect(screen.getByText('₺1.282,50 ödemeniz gecikti')).toBeOnTheScreen();
});

test("pressing a bar shows that month's earnings", async () => {
  await openWallet();

  fireEvent.press(screen.getByRole('radio', { name: /^Aralık/ }));

  expect(screen.getByText('₺26.410,00')).toBeOnTheScreen();
});

test('a payout opens its deductions', async () => {
  const payout = buildPayout(
    { amount_kurus: 392204 },
    { withholding_basis_points: 100, withholding_kurus: 3471 },
  );
  await openWallet({ payouts: buildPage([payout]) });

  fireEvent.press(screen.getByText('Sipariş 104 190'));

  expect(screen.getByText('−₺208,25')).toBeOnTheScreen();
  expect(screen.getByText('−₺34,71')).toBeOnTheScreen();
  expect(screen.queryByText('Alıcıya iade')).not.toBeOnTheScreen();
});

test('the end of the list loads older payouts', async () => {
  const olderPayout = buildPayout({}, { number: 103981 });
  api.reply('GET /wallet/payouts', buildPage([olderPayout]));
  await openWallet({
    payouts: buildPage([buildPayout()], { next_cursor: 'next' }),
  });

  fireEvent(screen.getByText('Sipariş 104 190'), 'endReached');

  expect(await screen.findByText('Sipariş 103 981')).toBeOnTheScreen();
});

test('reaching the end of the list does not cancel a refetch', async () => {
  const payouts = buildPage([buildPayout()], { next_cursor: 'next' });
  api.reply(
    'GET /wallet/payouts',
    buildPage([buildPayout({}, { number: 103981 })]),
  );
  await openWallet({ payouts });
  let respond;
  api.replyWith(
    'GET /wallet',
    () =>
      new Promise(resolve => {
        respond = resolve;
      }),
  );
  await act(async () => getSocket().emit('changed', { resource: 'wallet' }));
  await waitFor(() => expect(respond).toBeDefined());

  await act(async () => {
    fireEvent(screen.getByText('Sipariş 104 190'), 'endReached');
  });
  await act(async () =>
    respond([200, buildWallet({ payouts, delayed_kurus: 128250 })]),
  );

  await screen.findByText('Sipariş 103 981');
  expect(screen.getByText('₺1.282,50 ödemeniz gecikti')).toBeOnTheScreen();
});

test('a wallet without payouts says when the first arrives', async () => {
  await openWallet({ payouts: buildPage([]) });

  expect(screen.getByText('Henüz ödeme yok')).toBeOnTheScreen();
});
