import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, waitForRequestBody } from '../../../../test/actions';
import {
  buildCart,
  buildCartLine,
  buildLineFigures,
} from '../../../../test/factories/cart';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const openCart = cart => {
  api.reply('GET /cart', cart);
  return renderApp({ screenName: 'Tabs', params: { screen: 'Cart' } });
};

test('an empty cart leads to the offers', async () => {
  await openCart(buildCart([]));

  await pressButton('İlanlara göz at');

  expect(screen.getByRole('tab', { name: 'Ana sayfa' })).toBeSelected();
});

test('a typed quantity shows its tier price before the server answers', async () => {
  await openCart(buildCart());

  fireEvent.changeText(await screen.findByLabelText(/^Adet:/), '50');

  expect(await screen.findByText('₺3.750,00')).toBeVisible();
});

test('a refused quantity returns to the saved one', async () => {
  api.reply(
    'PATCH /cart/lines/{line_id}',
    createErrorBody('insufficient_stock', 'Yalnızca 20 adet kaldı.'),
    409,
  );
  await openCart(buildCart());

  fireEvent.changeText(await screen.findByLabelText(/^Adet:/), '50');

  await screen.findByText('Yalnızca 20 adet kaldı.');
  expect(await screen.findByDisplayValue('10')).toBeVisible();
});

test('a lower stock shows every old and new figure', async () => {
  const current = { qty: 4, unit_price_kurus: 10000, qty_available: 4 };

  await openCart(
    buildCart([buildCartLine({ current, previous: buildLineFigures() })]),
  );

  expect(
    await screen.findByText('₺85,00 → ₺100,00 Stok: 120 → 4 Sepetiniz: 10 → 4'),
  ).toBeVisible();
});

test('accepting all sends the figures on screen and removes unavailable lines', async () => {
  const changedLine = buildCartLine({
    previous: buildLineFigures({ unit_price_kurus: 8000 }),
  });
  const soldOutLine = buildCartLine({ unavailability_reason: 'sold_out' });
  await openCart(buildCart([changedLine, soldOutLine, buildCartLine()]));

  await pressButton('Tümünü kabul et');

  expect(await waitForRequestBody('POST /cart/accept-changes')).toEqual({
    lines: [{ id: changedLine.id, unit_price_kurus: 8500, qty_available: 120 }],
    removed_line_ids: [soldOutLine.id],
  });
});

test('an unavailable line says why', async () => {
  await openCart(
    buildCart([buildCartLine({ unavailability_reason: 'near_expiry' })]),
  );

  expect(
    await screen.findByText('Son kullanma tarihi çok yaklaştı.'),
  ).toBeVisible();
});

test('removing the last line empties the cart', async () => {
  api.reply('DELETE /cart/lines/{line_id}', buildCart([]));
  await openCart(buildCart());

  await pressButton(/^Sepetten çıkar/);

  expect(await screen.findByText('Sepetiniz boş')).toBeVisible();
});

test('checkout is disabled without a shipping quote', async () => {
  await openCart(
    buildCart(undefined, { shipping_kurus: null, total_kurus: null }),
  );

  expect(
    await screen.findByRole('button', { name: 'Ödemeye geç' }),
  ).toBeDisabled();
});

test('quantities cannot change offline', async () => {
  const { network } = await openCart(buildCart());
  await screen.findByLabelText(/^Adet:/);

  act(() => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Adedi artır' })).toBeDisabled();
});
