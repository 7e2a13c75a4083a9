import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  buildPage,
  buildPharmacySummary,
} from '../../../../test/factories/common';
import { buildMember } from '../../../../test/factories/member';
import {
  buildComparedOffer,
  buildOffer,
} from '../../../../test/factories/offers';
import { getSocket } from '../../../../test/fakeSocket';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const OFFER_ROUTE = 'GET /offers/{offer_id}';

const replyWithOffer = offer =>
  api.reply(OFFER_ROUTE, { offer, competing_offer_count: 1 });

const renderOffer = async (offer = buildOffer(), member) => {
  replyWithOffer(offer);
  const adapters = await renderApp({
    member,
    screenName: 'OfferDetail',
    params: { offerId: offer.id },
  });
  await screen.findByText(offer.product.name);
  return adapters;
};

const typeQty = text =>
  fireEvent.changeText(screen.getByLabelText('Adet'), text);
const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));
const reportChange = () =>
  act(() => getSocket().emit('changed', { resource: 'offers' }));

test('the list price is highlighted below the first tier', async () => {
  await renderOffer();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Liste fiyatı/,
  );
});

test('the saving is measured against the list price', async () => {
  await renderOffer();

  typeQty('49');

  expect(screen.getByText('₺735,00 kazanç')).toBeOnTheScreen();
});

test('pressing the hint selects its quantity', async () => {
  await renderOffer();
  typeQty('49');

  await pressButton(/1 adet daha ekleyin/);

  expect(screen.getByLabelText('Adet')).toHaveDisplayValue('50');
});

test('a tier above the stock cannot be selected', async () => {
  await renderOffer(buildOffer({ qty_available: 49 }));

  expect(screen.getByRole('radio', { name: /50\+ adet/ })).toBeDisabled();
});

test('the quantity follows a stock that fell below it', async () => {
  const offer = buildOffer();
  await renderOffer(offer);
  typeQty('100');
  replyWithOffer({ ...offer, qty_available: 30 });

  await reportChange();

  expect(await screen.findByDisplayValue('30')).toBeOnTheScreen();
});

test('adding sends the quantity with the price on screen', async () => {
  await renderOffer();
  typeQty('49');

  await pressButton('Sepete ekle');

  await waitFor(() =>
    expect(api.listRequests('POST /cart/lines')).toMatchObject([
      { body: { qty: 49, unit_price_kurus: 8500 } },
    ]),
  );
});

test('adding is disabled offline', async () => {
  const { network } = await renderOffer();

  act(() => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Sepete ekle' })).toBeDisabled();
});

test('an own offer is edited and not bought', async () => {
  const member = buildMember();
  const seller = buildPharmacySummary({ id: member.pharmacy.id });

  await renderOffer(buildOffer({ seller }), member);

  expect(screen.getByText('İlanı düzenle')).toBeOnTheScreen();
  expect(screen.queryByText('Sepete ekle')).toBeNull();
});

test('a sold-out offer leads to the other offers', async () => {
  await renderOffer(buildOffer({ status: 'sold_out', qty_available: 0 }));

  expect(screen.getByText('Diğer ilanlara bak')).toBeOnTheScreen();
  expect(screen.queryByText('Sepete ekle')).toBeNull();
});

test('a removed offer replaces its cached prices', async () => {
  await renderOffer();
  api.reply(OFFER_ROUTE, createErrorBody('not_found', 'Bulunamadı.'), 404);

  await reportChange();

  expect(
    await screen.findByText('Bu ilan artık yayında değil'),
  ).toBeOnTheScreen();
});

test('a competitor with less stock is priced at what it has', async () => {
  api.reply(
    'GET /products/{product_id}/offers',
    buildPage([buildComparedOffer({ qty_available: 20 })]),
  );
  await renderOffer();
  typeQty('60');

  await pressButton('Karşılaştır');

  expect(await screen.findByText('20 × ₺85,00')).toBeOnTheScreen();
});

test('the list price is shown when every quantity has a discount', async () => {
  await renderOffer(
    buildOffer({
      list_unit_price_kurus: 10000,
      tiers: [{ min_qty: 1, unit_price_kurus: 9000 }],
    }),
  );

  expect(screen.getByText(/₺100,00 liste fiyatı/)).toBeVisible();
});
