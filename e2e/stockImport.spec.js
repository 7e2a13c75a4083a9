const { expect, findText, pressButton, test } = require('./support/fixtures');
const { pressSheetButton } = require('./support/listings');
const { callControl, createApiClient } = require('./support/server');
const {
  buildLine,
  createRestrictedProduct,
  HEADER,
  openStockImport,
  pickStockFile,
  selectOption,
} = require('./support/stockImport');

const listListings = async seller => {
  const callApi = await createApiClient(seller.email);
  return (await callApi('GET', '/listings')).items.sort((first, second) =>
    first.batch.localeCompare(second.batch),
  );
};

test('a file with good, ambiguous and restricted rows is corrected and published', async ({
  openApp,
}) => {
  const seller = await callControl('/pharmacies');
  const medicine = await createRestrictedProduct();
  const page = await openApp(seller.email);
  await openStockImport(page);
  await pickStockFile(page, [
    HEADER,
    buildLine({ name: 'Ihlamur El Kremi 50 ml', batch: 'A1' }),
    buildLine({ name: 'Ihlamur Serum 30 ml', batch: 'A2', price: '1.250' }),
    buildLine({ gtin: medicine.gtin }),
  ]);
  await expect(findText(page, 'Satır 4: Bu ürün listelenemez')).toBeVisible();
  await pressButton(page, 'Satır 3: “1.250” hangi fiyat?');
  await page.getByRole('radio', { name: '₺1.250,00' }).click();
  await pressSheetButton(page, 'Uygula');
  await pressButton(page, '2 ilanı yayınla');
  await selectOption(page, 'Kategori', 'Cilt bakımı');
  await selectOption(page, 'KDV oranı', '%20');

  await pressSheetButton(page, 'Yayınla');

  await pressButton(page, 'İlanlarıma git');
  await expect(findText(page, '120 adet · ₺937,50 – ₺1.125,00')).toBeVisible();
  expect(await listListings(seller)).toMatchObject([
    { batch: 'A1', status: 'active', list_unit_price_kurus: 10000 },
    { batch: 'A2', status: 'active', list_unit_price_kurus: 125000 },
  ]);
});

test('a file with a corrected mapping updates a listing, less a sale after the preview', async ({
  openApp,
}) => {
  const seller = await callControl('/pharmacies');
  const { id, batch, product } = await callControl('/offers', {
    seller_id: seller.id,
  });
  const page = await openApp(seller.email);
  await openStockImport(page);
  await pickStockFile(page, [
    [...HEADER.slice(0, 5), 'Etiket'],
    buildLine({ gtin: product.gtin, batch, qty: '40' }),
  ]);
  await selectOption(page, 'Liste fiyatı', 'Etiket');
  await pressSheetButton(page, 'Uygula');
  await expect(findText(page, '120 → 40 adet')).toBeVisible();
  await callControl('/orders', { status: 'paid', offer_id: id, qty: 4 });
  await pressButton(page, '1 ilanı yayınla');

  await pressSheetButton(page, 'Yayınla');

  await expect(findText(page, '1 ilan kaydedildi')).toBeVisible();
  expect(await listListings(seller)).toMatchObject([{ id, qty_available: 36 }]);
});
