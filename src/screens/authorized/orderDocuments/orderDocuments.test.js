import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPage, createId } from '../../../../test/factories/common';
import {
  buildOrderSummary,
  buildPurchase,
  buildSale,
} from '../../../../test/factories/orders';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const DOCUMENTS_ROUTE = 'GET /orders/{order_id}/documents';

const renderOrder = order => {
  api.reply('GET /orders/{order_id}', order);
  return renderApp({
    screenName: 'OrderDetail',
    params: { orderId: order.id },
  });
};

const replyWithDocuments = overrides =>
  api.reply(DOCUMENTS_ROUTE, {
    invoice: null,
    is_invoiceable: true,
    has_packing_slip: false,
    ...overrides,
  });

test('a buyer waits for the invoice and cannot attach one', async () => {
  replyWithDocuments();

  await renderOrder(buildPurchase());

  await screen.findByText('Satıcı ekleyince haber vereceğiz');
  expect(screen.queryByRole('button', { name: 'Fatura ekle' })).toBeNull();
});

test('the documents are requested without waiting for the order', async () => {
  await renderApp({
    screenName: 'OrderDetail',
    params: { orderId: createId() },
  });

  await waitFor(() =>
    expect(api.listRequests(DOCUMENTS_ROUTE)).toHaveLength(1),
  );
});

test('the packing slip is disabled offline', async () => {
  replyWithDocuments({ has_packing_slip: true });
  const { network } = await renderOrder(buildSale());
  await screen.findByText('Paket fişi');

  await act(async () => network.setOnline(false));

  expect(screen.getByRole('button', { name: /Paket fişi/ })).toBeDisabled();
});

test('a failure to load the documents is shown', async () => {
  api.reply(DOCUMENTS_ROUTE, createErrorBody('not_found', 'Bulunamadı.'), 404);

  await renderOrder(buildSale());

  expect(await screen.findByText('Bulunamadı.')).toBeOnTheScreen();
});

test('the pick list opens the share sheet', async () => {
  const sale = buildOrderSummary({ side: 'selling', status: 'paid' });
  api.reply('GET /orders', buildPage([sale]));
  const { shareSheet } = await renderApp({
    screenName: 'Tabs',
    params: { screen: 'Orders', params: { side: 'selling' } },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: /Toplama listesi/ }),
  );

  expect(shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'toplama-listesi.pdf' }),
  );
});
