const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('./support/fixtures');
const {
  createUnknownGtin,
  EXPIRY_YEAR,
  fillFields,
  pressSheetButton,
  scanBarcode,
} = require('./support/listings');
const { callControl, createApiClient } = require('./support/server');

const PRICES = {
  Adet: '24',
  'Liste fiyatı': '100',
  '1. kademe birim fiyat': '85,5',
};

const openSellingTab = async (openApp, seller) => {
  const page = await openApp(seller.email);
  await openTab(page, 'Satış');
  return page;
};

test('a scanned DataMatrix is published with only quantity and prices typed', async ({
  openApp,
}) => {
  const seller = await callControl('/pharmacies');
  const { product } = await callControl('/offers');
  const page = await openSellingTab(openApp, seller);
  await pressButton(page, 'Okut ve listele');
  await scanBarcode(
    page,
    `(01)${product.gtin}(21)SN44(17)${EXPIRY_YEAR % 100}0630(10)K7731`,
  );
  await expect(findText(page, 'Şu an en düşük ilan')).toBeVisible();
  await fillFields(page, PRICES);

  await pressButton(page, 'Yayınla');

  await expect(findText(page, '24 adet · ₺85,50')).toBeVisible();
  const callApi = await createApiClient(seller.email);
  expect((await callApi('GET', '/listings')).items).toMatchObject([
    {
      product: { id: product.id },
      status: 'active',
      batch: 'K7731',
      expiry_date: `${EXPIRY_YEAR}-06-30`,
    },
  ]);
});

test('without the camera, a typed barcode becomes a new product and its offer', async ({
  openApp,
}) => {
  const page = await openSellingTab(openApp, await callControl('/pharmacies'));
  await page.evaluate(() => {
    window.isCameraDenied = true;
  });
  await pressButton(page, 'Okut ve listele');
  await fillFields(page, { 'Barkod numarası': createUnknownGtin() });
  await pressButton(page, 'Devam');
  await fillFields(page, { 'Ürün adı': 'Lavanta El Kremi 75 ml' });
  await pressButton(page, 'Kategori');
  await page.getByRole('radio', { name: 'Cilt bakımı' }).click();
  await pressButton(page, 'KDV oranı');
  await page.getByRole('radio', { name: '%20' }).click();
  await pressButton(page, 'Bu ürünle devam et');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await fillFields(page, {
    Parti: 'L1',
    'Son kullanma': `3/${EXPIRY_YEAR}`,
    ...PRICES,
  });

  await pressButton(page, 'Yayınla');

  await expect(
    page.getByRole('button', { name: /^Lavanta El Kremi 75 ml 24 adet/ }),
  ).toBeVisible();
});

test('a new price keeps the sale that happened while the editor was open', async ({
  openApp,
}) => {
  const seller = await callControl('/pharmacies');
  const offer = await callControl('/offers', {
    seller_id: seller.id,
    qty_available: 10,
    tiers: [[1, 9000]],
  });
  const page = await openSellingTab(openApp, seller);
  await findText(page, '10 adet · ₺90,00').click();
  await fillFields(page, { '1. kademe birim fiyat': '80' });
  await callControl('/orders', { status: 'paid', offer_id: offer.id, qty: 4 });

  await pressButton(page, 'Kaydet');

  await expect(findText(page, '6 adet · ₺80,00')).toBeVisible();
});

test('a listing is paused and deleted from its menu', async ({ openApp }) => {
  const seller = await callControl('/pharmacies');
  await callControl('/offers', { seller_id: seller.id });
  const page = await openSellingTab(openApp, seller);

  await pressButton(page, 'İşlemler:');
  await pressSheetButton(page, 'Duraklat');
  await expect(page.getByRole('radio', { name: 'Duran 1' })).toBeVisible();
  await pressButton(page, 'İşlemler:');
  await pressSheetButton(page, 'Sil');
  await expect(findText(page, 'İlan silinsin mi?')).toBeVisible();
  await pressSheetButton(page, 'Sil');

  await expect(findText(page, 'Henüz ilanınız yok')).toBeVisible();
});

test('all listings are repriced by a percentage', async ({ openApp }) => {
  const seller = await callControl('/pharmacies');
  await callControl('/offers', { seller_id: seller.id });
  await callControl('/offers', { seller_id: seller.id });
  const page = await openSellingTab(openApp, seller);
  await pressButton(page, 'Toplu işlem');
  await pressButton(page, 'Tümünü seç');
  await pressButton(page, 'Fiyat değiştir');
  await fillFields(page, { 'Oran (%)': '10' });

  await pressButton(page, 'Uygula');

  await expect(findText(page, '120 adet · ₺67,50 – ₺100,00')).toHaveCount(2);
});
