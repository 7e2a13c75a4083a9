const { expect, findText, pressButton, test } = require('../support/fixtures');
const { fillFields, pressSheetButton } = require('../support/listings');
const {
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl } = require('../support/server');
const {
  buildLine,
  createRestrictedProduct,
  HEADER,
  openStockImport,
  pickStockFile,
  selectOption,
} = require('../support/stockImport');

const LONG_NAME =
  'Minikko Hassas ve Atopiye Eğilimli Ciltler İçin Parfümsüz, Göz Yakmayan, Papatya Özlü Yenidoğan Saç ve Vücut Şampuanı Ekonomik Boy';

const createLines = async seller => {
  const { batch, product } = await callControl('/offers', {
    seller_id: seller.id,
    product__name: 'Dermalis Güneş Kremi SPF 50+',
    qty_available: 40,
  });
  const medicine = await createRestrictedProduct();
  return [
    HEADER,
    buildLine({ name: 'Vitanova D3 K2 Damla 20 ml' }),
    buildLine({ gtin: product.gtin, batch, qty: '36' }),
    buildLine({ name: 'Minikko Bebek Şampuanı 400 ml', price: '1.250' }),
    buildLine({ gtin: medicine.gtin }),
    buildLine({ name: LONG_NAME, batch: '' }),
    buildLine({ name: 'Ferah Ağız Bakım Suyu', gtin: '8,7E+12' }),
    ...Array.from({ length: 24 }, (_, index) =>
      buildLine({
        name: `Vitanova Omega 3 ${30 + index} Kapsül`,
        ...(index % 6 === 0 && { expiry: '01.2024' }),
      }),
    ),
  ];
};

const startImport = async (openApp, language = 'tr') => {
  const seller = await callControl('/pharmacies', {
    member__language: language,
  });
  const page = await openApp(seller.email, { language });
  await openStockImport(page);
  return { page, lines: await createLines(seller) };
};

const closeSheet = page => pressSheetButton(page, /^(Kapat|Close)$/);

test('stock import', async ({ openApp }) => {
  test.slow();
  const { page, lines } = await startImport(openApp);
  await saveLoadedScreenshots(page, 'import-start');
  await saveOfflineScreenshot(page, 'import-start');
  await pickStockFile(page, [['Merhaba']]);
  await expect(findText(page, 'tablo bulamadık')).toBeVisible();
  await saveScreenshot(page, 'import-refused');
  await saveQueryStateScreenshots(page, 'import-preview', /file-previews/, () =>
    pickStockFile(page, lines),
  );

  await pressButton(page, 'Sütunlar');
  await saveLoadedScreenshots(page, 'import-columns');
  await closeSheet(page);
  await pressButton(page, 'Değiştir');
  await page.getByRole('switch').click();
  await fillFields(page, { '2. kademe indirim': '5' });
  await pressSheetButton(page, 'Uygula');
  await saveScreenshot(page, 'import-pricing-invalid');
  await fillFields(page, { '2. kademe indirim': '18' });
  await saveLoadedScreenshots(page, 'import-pricing');
  await pressSheetButton(page, 'Uygula');
  await page.getByRole('radio', { name: 'Düzeltilecek' }).click();
  await saveScreenshot(page, 'import-preview-filtered');
  await pressButton(page, 'hangi fiyat?');
  await saveLoadedScreenshots(page, 'import-row');
  await closeSheet(page);
  await pressButton(page, /ilanı yayınla/);
  await selectOption(page, 'Kategori', 'Cilt bakımı');
  await selectOption(page, 'KDV oranı', '%20');
  await saveLoadedScreenshots(page, 'import-publish');
  await pressSheetButton(page, 'Yayınla');
  await expect(findText(page, 'ilan kaydedildi')).toBeVisible();
  await saveLoadedScreenshots(page, 'import-result');
  await pressButton(page, 'Satırları gör');
  await page.getByRole('radio', { name: 'Hazır' }).click();
  await saveScreenshot(page, 'import-preview-empty');
});

test('stock import in English', async ({ openApp }) => {
  const { page, lines } = await startImport(openApp, 'en');
  await saveScreenshot(page, 'import-start-en');
  await pickStockFile(page, lines);
  await expect(findText(page, 'columns recognized')).toBeVisible();
  await saveScreenshot(page, 'import-preview-en');
  await pressButton(page, 'Which price');
  await saveScreenshot(page, 'import-row-en');
  await closeSheet(page);
  await pressButton(page, /Publish \d+ listings/);
  await saveScreenshot(page, 'import-publish-en');
  await selectOption(page, 'Category', 'Skin care');
  await selectOption(page, 'VAT rate', '20%');
  await pressSheetButton(page, 'Publish');
  await expect(findText(page, 'listings saved')).toBeVisible();
  await saveScreenshot(page, 'import-result-en');
});
