// Jest runs this file with the iOS and with the Android platform setting.
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressButton } from './actions';
import { buildCart, buildCheckout } from './factories/cart';
import { buildPage } from './factories/common';
import { buildMember, buildTokens } from './factories/member';
import { buildHome, buildOffer } from './factories/offers';
import { buildOrderSummary, buildPurchase } from './factories/orders';
import { createFakeAdapters } from './fakeAdapters';
import { getSocket } from './fakeSocket';
import api from './inMemoryApi';
import { renderApp } from './renderApp';

const openTab = async name =>
  fireEventAsync.press(await screen.findByRole('tab', { name }));

const changeAppState = state =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );

afterEach(() => AppState.addEventListener.mockClear());

test('signing in leads to Home', async () => {
  const member = buildMember();
  api.reply('POST /auth/request-code');
  api.reply('POST /auth/verify', buildTokens(member));
  api.reply('GET /me', member);
  await renderApp({ member: null });

  fireEvent.changeText(screen.getByLabelText('E-posta'), member.email);
  await pressButton('Giriş kodu gönder');
  fireEvent.changeText(await screen.findByLabelText('6 haneli kod'), '123456');

  expect(await screen.findByText('Çınar Eczanesi')).toBeVisible();
});

test('an offer on Home opens with its tiers', async () => {
  api.reply('GET /home', buildHome());
  api.reply('GET /offers/{offer_id}', {
    offer: buildOffer(),
    competing_offer_count: 0,
  });
  await renderApp();

  await pressButton(/Vitanova/);

  expect(await screen.findByRole('radio', { name: /10\+ adet/ })).toBeVisible();
});

test('the cart leads to the card page', async () => {
  const checkout = buildCheckout();
  api.reply('GET /cart', buildCart());
  api.reply('POST /orders', checkout, 201);
  api.reply('GET /checkouts/{checkout_id}', checkout);
  await renderApp();

  await openTab(/Sepet/);
  await pressButton('Ödemeye geç');
  await pressButton('Kartla öde');

  expect((await screen.findByTestId('hosted-page')).props.url).toBe(
    checkout.attempt.hosted_page_url,
  );
});

test('the order list leads to the order', async () => {
  api.reply('GET /orders', buildPage([buildOrderSummary()]));
  api.reply('GET /orders/{order_id}', buildPurchase());
  await renderApp();

  await openTab('Siparişler');
  await pressButton(/Sipariş \d/);

  expect(
    await screen.findByRole('button', { name: 'Destek al' }),
  ).toBeVisible();
});

test('the Selling tab leads to the listing editor', async () => {
  await renderApp();

  await openTab('Satış');
  await pressButton('Yeni ilan');

  expect(
    await screen.findByRole('button', { name: 'Katalogda ara' }),
  ).toBeVisible();
});

test('returning to the foreground reconnects the socket', async () => {
  await renderApp();
  await changeAppState('background');
  getSocket().disconnect();

  await changeAppState('active');

  expect(getSocket().connected).toBe(true);
});

test('a screen without cached data says that it is offline', async () => {
  const adapters = createFakeAdapters();
  await renderApp({ adapters });
  await act(async () => adapters.network.setOnline(false));

  await openTab('Siparişler');

  expect(await screen.findByText('İnternet bağlantısı yok')).toBeVisible();
});
