import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import {
  buildPage,
  buildProductSummary,
  createId,
} from '../../../../test/factories/common';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const FOLLOW_ROUTE = 'POST /followed-products';
const UNFOLLOW_ROUTE = 'DELETE /followed-products/{product_id}';
const PRICE_LABEL = 'En yüksek birim fiyat (isteğe bağlı)';
const product = buildProductSummary();

const renderAlerts = () => {
  const terms = { max_unit_price_kurus: 8000 };
  api.reply('GET /followed-products', [{ product_id: product.id, ...terms }]);
  api.reply(
    'GET /stock-alerts',
    buildPage([
      {
        id: createId(),
        product,
        matching_offer_count: 0,
        lowest_unit_price_kurus: 8500,
        ...terms,
      },
    ]),
  );
  return renderApp({ screenName: 'StockAlerts' });
};

const openSheet = async () => {
  await renderAlerts();
  await pressButton(/Alarmı düzenle/);
  return screen.findByLabelText(PRICE_LABEL);
};

const saveMaxPrice = async text => {
  fireEvent.changeText(await openSheet(), text);
  await pressButton('Kaydet');
};

test('a waiting alert shows the lowest price on the market', async () => {
  await renderAlerts();

  expect(await screen.findByText('En düşük ₺85,00')).toBeOnTheScreen();
});

test('the sheet starts from the stored maximum price', async () => {
  expect(await openSheet()).toHaveDisplayValue('₺80,00');
});

test.each([
  ['72,5', 7250],
  [' ', null],
])('the maximum price "%s" is sent as %s', async (text, expectedKurus) => {
  api.reply(FOLLOW_ROUTE);

  await saveMaxPrice(text);

  await screen.findByText('Uygun ilan çıkınca haber vereceğiz.');
  expect(api.listRequests(FOLLOW_ROUTE)[0].body).toEqual({
    product_ids: [product.id],
    max_unit_price_kurus: expectedKurus,
  });
});

test('an ambiguous maximum price is not sent', async () => {
  await saveMaxPrice('1.250');

  await screen.findByRole('alert');
  expect(api.listRequests(FOLLOW_ROUTE)).toEqual([]);
});

test('a refusal is shown in the sheet', async () => {
  api.reply(
    FOLLOW_ROUTE,
    createErrorBody('product_not_followable', 'Takip edilemez.'),
    422,
  );

  await saveMaxPrice('70');

  expect(await screen.findByText('Takip edilemez.')).toBeOnTheScreen();
});

test('an alert is removed from its sheet', async () => {
  api.reply(UNFOLLOW_ROUTE);
  await openSheet();

  await pressButton('Takipten çıkar');

  await screen.findByText('Ürün takipten çıkarıldı.');
  expect(api.listRequests(UNFOLLOW_ROUTE)[0].url).toBe(
    `/followed-products/${product.id}`,
  );
});
