import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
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
