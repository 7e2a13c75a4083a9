import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildOrderLine,
  buildPurchase,
} from '../../../../test/factories/orders';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const DISPUTE_ROUTE = 'POST /orders/{order_id}/dispute';
const NOTE = 'Bir şişe kırık geldi.';
const creamLine = buildOrderLine({ product_name: 'Krem' });
const order = buildPurchase({
  status: 'delivered',
  lines: [buildOrderLine(), creamLine],
});

const selectOption = name =>
  fireEvent.press(screen.getByRole('radio', { name }));

const submitReport = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Bildirimi gönder' }));

const waitForReport = () =>
  waitFor(() => api.listRequests(DISPUTE_ROUTE)[0].body);

beforeEach(async () => {
  api.reply('GET /orders/{order_id}', order);
  await renderApp({
    screenName: 'ReportProblem',
    params: { orderId: order.id },
  });
  fireEvent.changeText(await screen.findByLabelText('Açıklama'), NOTE);
});

test('a reason is required', async () => {
  submitReport();

  expect(await screen.findByText('Bir neden seçin.')).toBeOnTheScreen();
});

test('a report about the whole order names no lines', async () => {
  selectOption('Hasarlı ürün');
  submitReport();

  expect(await waitForReport()).toEqual({
    reason: 'damaged',
    note: NOTE,
    lines: [],
    photo_ids: [],
  });
});

test('a partial report names only the lines with units', async () => {
  selectOption('Hasarlı ürün');
  selectOption('Yalnızca bazı ürünler');
  fireEvent.changeText(screen.getByLabelText('Sorunlu adet: Krem'), '2');
  submitReport();

  expect((await waitForReport()).lines).toEqual([
    { order_line_id: creamLine.id, qty: 2 },
  ]);
});

test('a partial report needs at least one unit', async () => {
  selectOption('Hasarlı ürün');
  selectOption('Yalnızca bazı ürünler');
  submitReport();

  expect(await screen.findByText('En az bir adet seçin.')).toBeOnTheScreen();
});

test('a refused report keeps the note', async () => {
  api.reply(
    DISPUTE_ROUTE,
    createErrorBody('order_action_not_allowed', 'Yapılamaz.'),
    409,
  );
  selectOption('Hasarlı ürün');
  submitReport();

  await screen.findByText('Yapılamaz.');
  expect(screen.getByLabelText('Açıklama')).toHaveDisplayValue(NOTE);
});

test('going back asks before it discards the note', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Geri' }));

  expect(
    await screen.findByText('Değişiklikler silinsin mi?'),
  ).toBeOnTheScreen();
});
