import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildCatalogProduct,
  buildListing,
} from '../../../../../test/factories/listings';
import api, { createErrorBody } from '../../../../../test/inMemoryApi';
import { renderApp } from '../../../../../test/renderApp';

const PATCH_ROUTE = 'PATCH /offers/{offer_id}';
const DATA_MATRIX = '01086999990000101738063010B5542';

const typeText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const pressButton = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

const waitForRequestBody = async (route, index = 0) => {
  await waitFor(() => expect(api.listRequests(route)[index]).toBeDefined());
  return api.listRequests(route)[index].body;
};

const openListing = async overrides => {
  const listing = buildListing(overrides);
  api.reply('GET /listings/{offer_id}', listing);
  await renderApp({
    screenName: 'ListingEditor',
    params: { offerId: listing.id },
  });
  await screen.findByLabelText('Parti');
};

const reportScan = async text => {
  const scanner = await screen.findByTestId('barcode-scanner');
  await act(async () => fireEvent(scanner, 'scan', text));
};

const scanBarcode = async (text, products) => {
  api.reply('GET /products', { items: products });
  await renderApp({
    screenName: 'ListingEditor',
    params: { shouldScan: true },
  });
  await reportScan(text);
};

test('a scanned medicine is refused with the law', async () => {
  await scanBarcode(DATA_MATRIX, [
    buildCatalogProduct({ review_status: 'restricted' }),
  ]);

  expect(await screen.findByText(/6197 sayılı Kanun/)).toBeVisible();
});

test("another product does not keep a scanned box's batch", async () => {
  await scanBarcode(DATA_MATRIX, [
    buildCatalogProduct({ review_status: 'restricted' }),
  ]);
  await screen.findByText(/6197 sayılı Kanun/);
  api.reply('GET /products', {
    items: [buildCatalogProduct({ gtin: '08699999000027' })],
  });
  await pressButton('Barkod okut');

  await reportScan('8699999000027');

  await screen.findByRole('button', { name: 'Değiştir' });
  expect(screen.getByLabelText('Parti')).toHaveDisplayValue('');
});

test('an unknown barcode opens the new-product form with its digits', async () => {
  await scanBarcode('8699999000010', []);

  expect(await screen.findByLabelText('Barkod')).toHaveDisplayValue(
    '8699999000010',
  );
});

test('closing the new-product form asks before it discards a typed name', async () => {
  await scanBarcode('8699999000010', []);
  await screen.findByLabelText('Ürün adı');
  await typeText('Ürün adı', 'Dermalis Krem');

  await pressButton('Kapat');

  expect(screen.getByText('Değişiklikler silinsin mi?')).toBeOnTheScreen();
});

test('a box scanned from the product picker fills the batch', async () => {
  await scanBarcode('8699999000010', [buildCatalogProduct()]);
  await screen.findByRole('button', { name: 'Değiştir' });
  await pressButton('Değiştir');
  await pressButton('Barkod okut');

  await reportScan(DATA_MATRIX);

  await screen.findByRole('button', { name: 'Değiştir' });
  expect(screen.getByLabelText('Parti')).toHaveDisplayValue('B5542');
});

test('a draft is saved without a batch, with a month as its expiry', async () => {
  await scanBarcode('8699999000010', [buildCatalogProduct()]);
  await screen.findByText('Vitanova D3 K2 Damla 20 ml');
  await typeText('Son kullanma', '02/38');
  await typeText('Adet', '12');
  await typeText('Liste fiyatı', '100');
  await typeText('1. kademe birim fiyat', '85,5');

  await pressButton('Taslak kaydet');

  expect(await waitForRequestBody('POST /offers')).toMatchObject({
    status: 'draft',
    batch: '',
    expiry_date: '2038-02-28',
    tiers: [{ min_qty: 1, unit_price_kurus: 8550 }],
  });
});

test('publishing a draft needs a batch', async () => {
  await openListing({ status: 'draft', batch: '' });

  await pressButton('Yayınla');

  expect(await screen.findByText(/parti numarasını girin/)).toBeVisible();
});

test('an ambiguous price is not guessed', async () => {
  await openListing();
  await typeText('Liste fiyatı', '1.250');

  await pressButton('Kaydet');

  expect(await screen.findByText(/iki türlü okunur/)).toBeVisible();
});

test("correcting one tier clears the next tier's ordering error", async () => {
  await openListing();
  await typeText('1. kademe en az adet', '60');
  await pressButton('Kaydet');
  await screen.findByText(/önceki kademeden \(60\)/);

  await typeText('1. kademe en az adet', '5');

  await waitFor(() =>
    expect(screen.queryByText(/önceki kademeden/)).toBeNull(),
  );
});

test("removing a tier clears the next tier's ordering error", async () => {
  await openListing();
  await typeText('1. kademe en az adet', '60');
  await pressButton('Kaydet');
  await screen.findByText(/önceki kademeden \(60\)/);

  await pressButton('1. kademeyi kaldır');

  await waitFor(() =>
    expect(screen.queryByText(/önceki kademeden/)).toBeNull(),
  );
});

test('the net price is the price less commission', async () => {
  await openListing();

  expect(
    screen.getByText('Adet başına ₺71,25 – ₺95,00 alırsınız'),
  ).toBeVisible();
});

test('the lowest competing price is shown', async () => {
  api.reply('GET /products/{product_id}/competition', {
    lowest_price: { unit_price_kurus: 8200, min_qty: 1 },
  });
  await openListing();

  expect(await screen.findByText('Şu an en düşük ilan: ₺82,00')).toBeVisible();
});

test('expiry pricing shows a coming date with its prices', async () => {
  await openListing({
    expiry_pricing: {
      steps: [{ months_before_expiry: 3, discount_percent: 25 }],
      min_unit_price_kurus: 6000,
    },
  });

  expect(screen.getByText('31 May 2038')).toBeVisible();
  expect(screen.getByText('₺60,00 – ₺75,00')).toBeVisible();
});

test('after a stock conflict, the next save expects the new stock', async () => {
  api.reply(
    PATCH_ROUTE,
    createErrorBody('stale_qty', 'Stok 6 oldu.', {
      details: { qty_available: 6 },
    }),
    409,
  );
  await openListing({
    qty_available: 10,
    status: 'paused',
    pause_reason: 'seller',
  });
  await typeText('Adet', '15');
  await pressButton('Kaydet');
  await screen.findByText('Stok 6 oldu.');

  await pressButton('Yayınla');

  expect(await waitForRequestBody(PATCH_ROUTE, 1)).toMatchObject({
    qty_available: 15,
    expected_qty_available: 6,
  });
});
