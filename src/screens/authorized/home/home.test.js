import { render, screen, waitFor } from '@testing-library/react-native';
import App from '../../../../App';
import { pressButton } from '../../../../test/actions';
import { createId } from '../../../../test/factories/common';
import { buildMember, buildTokens } from '../../../../test/factories/member';
import { buildHome } from '../../../../test/factories/offers';
import { createFakeAdapters } from '../../../../test/fakeAdapters';
import api from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import navigationRef from '../../../navigation/navigationRef';

const DAY_MS = 24 * 60 * 60 * 1000;

const renderHome = overrides => {
  api.reply('GET /home', buildHome(overrides));
  return renderApp();
};

const renderShippingAction = ({ daysLeft = 1, ...overrides }) =>
  renderHome({
    pending_actions: [
      {
        type: 'ship',
        count: 2,
        deadline_at: new Date(Date.now() + daysLeft * DAY_MS).toISOString(),
        target_id: null,
        ...overrides,
      },
    ],
  });

test('an empty market invites a listing', async () => {
  await renderHome({ recent_offers: [] });

  expect(await screen.findByText(/^Henüz ilan yok/)).toBeOnTheScreen();
});

test.each([
  [1, 'İlki için son gün yarın'],
  [-1, 'Son kargo günü geçti, alıcı iptal edebilir'],
])('a shipping deadline in %i days reads "%s"', async (daysLeft, expected) => {
  await renderShippingAction({ daysLeft });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('one waiting order opens its detail', async () => {
  const orderId = createId();
  await renderShippingAction({ count: 1, target_id: orderId });

  await pressButton(/kargonuzu bekliyor/);

  expect(navigationRef.getCurrentRoute().params).toEqual({ orderId });
});

test('several waiting orders open the filtered order list', async () => {
  await renderShippingAction({ count: 2 });

  await pressButton(/kargonuzu bekliyor/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Orders',
    params: { side: 'selling', status: 'paid' },
  });
});

test('a category opens the search with its filter', async () => {
  await renderHome();

  await pressButton('Ağız bakımı');

  expect(await screen.findByText('Filtre · 1')).toBeOnTheScreen();
});

test('a start without a network shows the stored offers', async () => {
  const member = buildMember();
  api.reply('GET /home', buildHome());
  const adapters = await renderApp({ member });
  await waitFor(async () =>
    expect(await adapters.storage.getItem('queryCache')).toContain('Vitanova'),
  );
  screen.unmount();
  api.reset();
  adapters.network.setOnline(false);

  await renderApp({ member, adapters });

  expect(await screen.findByText(/^Vitanova/)).toBeOnTheScreen();
});

test('a start without a stored cache requests Home without waiting for the member', async () => {
  const member = buildMember();
  const adapters = createFakeAdapters();
  await adapters.secureStorage.setSecret(
    JSON.stringify({ memberId: member.id, refreshToken: 'stored' }),
  );
  api.reply('POST /auth/refresh', buildTokens(member));

  render(<App deviceAdapters={adapters} apiUrl="https://api.raftan.example" />);

  await waitFor(() => expect(api.listRequests('GET /home')).toHaveLength(1));
});
