import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../test/factories/common';
import { buildMember } from '../../../../test/factories/member';
import { buildOrderSummary } from '../../../../test/factories/orders';
import api from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;

const openOrders = (orders, params) => {
  api.reply('GET /orders', buildPage(orders));
  return renderApp({
    screenName: 'Tabs',
    params: { screen: 'Orders', params },
  });
};

const getLastParams = () => api.listRequests('GET /orders').at(-1).params;

test('a deadline on the next day reads "yarın"', async () => {
  const dueAt = new Date(Date.now() + DAY_MS).toISOString();

  await openOrders([
    buildOrderSummary({ deadline: { kind: 'shipping', due_at: dueAt } }),
  ]);

  expect(await screen.findByText('Son kargo günü yarın')).toBeOnTheScreen();
});

test('route parameters select the side and status', async () => {
  await openOrders([], { side: 'selling', status: 'paid' });

  await screen.findByText('“Ödendi” durumunda sipariş yok');
  expect(getLastParams()).toMatchObject({ side: 'selling', status: 'paid' });
});

test('changing the side clears the status filter', async () => {
  await openOrders([], { side: 'selling', status: 'paid' });

  fireEvent.press(await screen.findByRole('tab', { name: 'Alış' }));

  await screen.findByText('Henüz bir alışınız yok');
  expect(getLastParams()).toMatchObject({ side: 'buying', status: undefined });
});

test('a suspended member gets no link to the market', async () => {
  api.reply('GET /orders', buildPage([]));

  await renderApp({
    member: buildMember({ status: 'suspended' }),
    screenName: 'Orders',
  });

  await screen.findByText('Henüz bir alışınız yok');
  expect(screen.queryByRole('button', { name: 'İlanlara göz at' })).toBeNull();
});
