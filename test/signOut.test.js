import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import App from '../App';
import { pressButton } from './actions';
import { buildMember } from './factories/member';
import { createFakeAdapters } from './fakeAdapters';
import { getSocket } from './fakeSocket';
import api, { createErrorBody } from './inMemoryApi';
import { renderApp, storeSession } from './renderApp';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';

const signOut = async () => {
  await pressButton('Çıkış yap');
  await pressButton('Evet, çık');
  return screen.findByText('Hoş geldiniz');
};

test('signing out does not wait for the server', async () => {
  api.replyWith(SIGN_OUT_ROUTE, () => new Promise(() => {}));
  await renderApp({ screenName: 'Profile' });

  expect(await signOut()).toBeVisible();
});

test('signing out closes the socket', async () => {
  await renderApp({ screenName: 'Profile' });
  await waitFor(() => expect(getSocket().connected).toBe(true));

  await signOut();

  expect(getSocket().connected).toBe(false);
});

test('an offline sign-out reaches the server when the network returns', async () => {
  const { network, secureStorage } = await renderApp({ screenName: 'Profile' });
  api.replyWith(SIGN_OUT_ROUTE, () =>
    Promise.reject(new AxiosError('offline', AxiosError.ERR_NETWORK)),
  );
  act(() => network.setOnline(false));
  await signOut();
  await waitFor(() => expect(api.listRequests(SIGN_OUT_ROUTE)).toHaveLength(1));
  api.reply(SIGN_OUT_ROUTE);

  act(() => network.setOnline(true));

  await waitFor(async () => expect(await secureStorage.getSecret()).toBeNull());
});

test('a member whose account cannot be loaded can sign out', async () => {
  const adapters = createFakeAdapters();
  await storeSession(adapters, buildMember());
  api.reply('GET /me', createErrorBody('internal_error', 'Hata'), 500);

  render(<App deviceAdapters={adapters} apiUrl="https://api.raftan.example" />);

  expect(await signOut()).toBeVisible();
});
