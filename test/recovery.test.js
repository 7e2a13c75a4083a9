import { dehydrate, QueryClient } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import App from '../App';
import { version } from '../package.json';
import { buildMember } from './factories/member';
import { createFakeAdapters } from './fakeAdapters';
import api from './inMemoryApi';
import { renderApp } from './renderApp';

test('a timeout offers a retry', async () => {
  api.replyWith('GET /home', () =>
    Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
  );

  await renderApp();

  expect(
    await screen.findByText(/Sunucu zamanında yanıt vermedi/),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Yeniden dene' })).toBeEnabled();
});

test('a render error shows a screen that reopens the app', async () => {
  // React logs an error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const BarcodeScanner = () => {
    throw new Error('render failed');
  };
  await renderApp({
    adapters: { ...createFakeAdapters(), BarcodeScanner },
    screenName: 'ListingEditor',
    params: { shouldScan: true },
  });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Uygulamayı yeniden aç' }),
  );

  expect(await screen.findByRole('tab', { name: 'Ana sayfa' })).toBeVisible();
});

test('reopening the app discards a stored response that cannot be rendered', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const member = buildMember();
  const adapters = await renderApp({ member });
  screen.unmount();
  const queryClient = new QueryClient();
  queryClient.setQueryData(['home'], {});
  const storedCache = JSON.stringify({
    buster: `${version}:${member.id}`,
    timestamp: Date.now(),
    clientState: dehydrate(queryClient),
  });
  queryClient.clear();
  const storage = createFakeAdapters().storage;
  await storage.setItem('queryCache', storedCache);
  // The app's own writes would replace the stored cache at a time that the test cannot control.
  storage.setItem = async () => {};
  render(
    <App
      deviceAdapters={{ ...adapters, storage }}
      apiUrl="https://api.raftan.example"
    />,
  );

  fireEvent.press(
    await screen.findByRole('button', { name: 'Uygulamayı yeniden aç' }),
  );

  expect(await screen.findByRole('tab', { name: 'Ana sayfa' })).toBeVisible();
});
