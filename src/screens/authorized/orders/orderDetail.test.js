import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, waitForRequestBody } from '../../../../test/actions';
import {
  buildPurchase,
  buildSale,
  buildSettlement,
  buildShipment,
} from '../../../../test/factories/orders';
import { getSocket } from '../../../../test/fakeSocket';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import navigationRef from '../../../navigation/navigationRef';

const QUOTES = [
  { carrier_code: 'turna', carrier_name: 'Turna Kargo', price_kurus: 5490 },
  { carrier_code: 'poyraz', carrier_name: 'Poyraz Ekspres', price_kurus: 6290 },
];

const openOrder = async order => {
  api.reply('GET /orders/{order_id}', order);
  const adapters = await renderApp({
    screenName: 'OrderDetail',
    params: { orderId: order.id },
  });
  await screen.findByText('Destek al');
  return adapters;
};

const openShipmentSheet = async () => {
  api.reply('GET /orders/{order_id}/shipment-quotes', QUOTES);
  await openOrder(buildSale({ allowed_actions: ['ship'] }));
  await pressButton('Kargoya ver');
  await screen.findByText('Turna Kargo');
};

test('only the actions that the server allows are offered', async () => {
  await openOrder(buildSale({ allowed_actions: ['ship'] }));

  expect(screen.getByRole('button', { name: 'Kargoya ver' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'İptal et' })).toBeNull();
});

test('actions are disabled offline', async () => {
  const { network } = await openOrder(buildSale({ allowed_actions: ['ship'] }));

  await act(async () => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Kargoya ver' })).toBeDisabled();
});

test('the tracking number is copied without spaces', async () => {
  const { clipboard } = await openOrder(
    buildPurchase({ status: 'shipped', shipment: buildShipment() }),
  );

  await pressButton('Takip numarasını kopyala');

  expect(clipboard.setText).toHaveBeenCalledWith('734002185561');
});

test("the label is fetched from the carrier without the member's token", async () => {
  const labelUrl = 'https://carrier.example/label.pdf';
  const { fileCache, shareSheet } = await openOrder(
    buildSale({
      status: 'shipped',
      shipment: buildShipment(),
      label_url: labelUrl,
    }),
  );

  await pressButton('Etiketi yazdır veya paylaş');

  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
  expect(fileCache.downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ url: labelUrl, headers: {} }),
  );
});

test('the breakdown shows withheld tax', async () => {
  const settlement = buildSettlement({
    withholding_basis_points: 100,
    withholding_kurus: 3471,
  });

  await openOrder(buildSale({ settlement }));

  expect(screen.getByText('Stopaj (%1)')).toBeOnTheScreen();
  expect(screen.getByText('−₺34,71')).toBeOnTheScreen();
});

test('a held payout gives the reason in place of a date', async () => {
  const payout = {
    amount_kurus: 395675,
    status: 'scheduled',
    sent_at: null,
    scheduled_for: '2027-01-12',
  };

  await openOrder(
    buildSale({
      status: 'confirmed',
      settlement: buildSettlement({ payout }),
      payout_hold_reason: 'iban_change',
    }),
  );

  expect(
    screen.getByText("Yeni IBAN'ınızın incelemesi bitince gönderilir."),
  ).toBeOnTheScreen();
});

test('a failed refund is shown as delayed', async () => {
  const refund = { amount_kurus: 422990, status: 'failed', sent_at: null };

  await openOrder(buildPurchase({ status: 'cancelled', refund }));

  expect(
    screen.getByText('₺4.229,90 tutarındaki iade gecikti.'),
  ).toBeOnTheScreen();
});

test('the refund of a second charge is shown on a paid order', async () => {
  const refund = { amount_kurus: 422990, status: 'scheduled', sent_at: null };

  await openOrder(buildPurchase({ overpayment_refunds: [refund] }));

  expect(screen.getByText('₺4.229,90 kartınıza iade ediliyor.')).toBeVisible();
});

test("the seller sees each line's VAT rate for the invoice", async () => {
  await openOrder(buildSale({ settlement: buildSettlement() }));

  expect(screen.getByText('KDV %20 dahil')).toBeVisible();
});

test('the shipment sheet closes when the server finds the label', async () => {
  await openShipmentSheet();

  api.reply(
    'GET /orders/{order_id}',
    buildSale({
      status: 'shipped',
      shipment: buildShipment(),
      allowed_actions: [],
    }),
  );
  act(() => getSocket().emit('changed', { resource: 'orders' }));

  await waitFor(() =>
    expect(screen.queryByLabelText('Koli sayısı')).not.toBeOnTheScreen(),
  );
});

test('the chosen carrier survives a change of the parcel count', async () => {
  await openShipmentSheet();

  fireEvent.press(screen.getByRole('radio', { name: /Poyraz/ }));
  fireEvent.changeText(screen.getByLabelText('Koli sayısı'), '3');
  await screen.findByText('Poyraz Ekspres');
  await pressButton('Etiketi oluştur');

  expect(await waitForRequestBody('POST /orders/{order_id}/shipment')).toEqual({
    carrier_code: 'poyraz',
    parcel_count: 3,
  });
});

test('a carrier error offers a retry', async () => {
  api.reply(
    'POST /orders/{order_id}/shipment',
    createErrorBody('carrier_unavailable', 'Ulaşılamadı.'),
    503,
  );
  await openShipmentSheet();

  await pressButton('Etiketi oluştur');

  await screen.findByText('Ulaşılamadı.');
  expect(screen.getByRole('button', { name: 'Yeniden dene' })).toBeEnabled();
});

test('a rating sends the chosen score', async () => {
  await openOrder(
    buildPurchase({ status: 'confirmed', allowed_actions: ['rate'] }),
  );

  fireEvent.press(screen.getByRole('radio', { name: '4 yıldız' }));
  await pressButton('Puanı gönder');

  expect(await waitForRequestBody('POST /orders/{order_id}/rating')).toEqual({
    score: 4,
    comment: '',
  });
});

test("going back asks before it discards a rating's comment", async () => {
  await openOrder(
    buildPurchase({ status: 'confirmed', allowed_actions: ['rate'] }),
  );
  fireEvent.press(screen.getByRole('radio', { name: '4 yıldız' }));
  fireEvent.changeText(
    screen.getByLabelText('Yorum (isteğe bağlı)'),
    'Hızlı kargo.',
  );

  await pressButton('Geri');

  expect(await screen.findByText('Değişiklikler silinsin mi?')).toBeVisible();
});

test("opening another order closes the first one's sheet", async () => {
  await openOrder(
    buildPurchase({ status: 'delivered', allowed_actions: ['confirm'] }),
  );
  await pressButton('Teslim aldım');
  const otherOrder = buildPurchase({ number: 104219 });
  api.reply('GET /orders/{order_id}', otherOrder);

  await act(async () =>
    navigationRef.navigate('OrderDetail', { orderId: otherOrder.id }),
  );

  await screen.findByText('Sipariş 104 219');
  expect(screen.queryByRole('button', { name: 'Onayla' })).toBeNull();
});
