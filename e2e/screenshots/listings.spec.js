const { randomUUID } = require('node:crypto');
const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const {
  createUnknownGtin,
  EXPIRY_YEAR,
  fillFields,
  pressSheetButton,
  scanBarcode,
  startListing,
} = require('../support/listings');
const {
  saveFallbackScreenshots,
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveRefreshFailureScreenshot,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl } = require('../support/server');

const LONG_NAME =
  'Minikko Hassas ve Atopiye Eğilimli Ciltler İçin Parfümsüz, Göz Yakmayan, Papatya Özlü Yenidoğan Saç ve Vücut Şampuanı Pompalı Ekonomik Aile Boyu 750 ml + 200 ml';

const OFFERS = [
  { product__name: 'Ferah Ağız Bakım Suyu 500 ml', status: 'draft', batch: '' },
  {
    product__name: LONG_NAME,
    product__category: 'mother_and_baby',
    product__form: 'pump',
    status: 'paused',
    pause_reason: 'order_cancelled',
  },
  {
    product__name: 'Dermalis Güneş Kremi SPF 50+',
    product__category: 'skin_care',
    product__form: 'tube',
    qty_available: 36,
    list_unit_price_kurus: 52000,
    tiers: [[5, 31200]],
    expiry_date: `${EXPIRY_YEAR}-03-31`,
    expiry_pricing: {
      steps: [{ months_before_expiry: 6, discount_percent: 10 }],
      min_unit_price_kurus: 25000,
      base_tiers: [{ min_qty: 5, unit_price_kurus: 31200 }],
    },
  },
  { product__name: 'Vitanova D3 K2 Damla 20 ml' },
];

const createSellerWithOffers = async () => {
  const seller = await callControl('/pharmacies');
  for (const offer of OFFERS) {
    await callControl('/offers', { seller_id: seller.id, ...offer });
  }
  return seller;
};

test('the Selling tab and bulk actions', async ({ openApp }) => {
  const page = await openApp((await createSellerWithOffers()).email);
  await saveQueryStateScreenshots(page, 'selling', /^\/listings$/, () =>
    openTab(page, 'Satış'),
  );
  await pressButton(page, 'İşlemler: Vitanova');
  await saveScreenshot(page, 'selling-menu');
  await pressSheetButton(page, 'Sil');
  await saveScreenshot(page, 'selling-delete');
  await pressSheetButton(page, 'Vazgeç');
  await pressSheetButton(page, 'Kapat');

  await pressButton(page, 'Toplu işlem');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(3).click();
  await saveLoadedScreenshots(page, 'listing-selection');
  await saveOfflineScreenshot(page, 'listing-selection');
  await pressButton(page, 'Fiyat değiştir');
  await fillFields(page, { 'Oran (%)': '10' });
  await saveLoadedScreenshots(page, 'listing-selection-prices');
  await pressSheetButton(page, 'Vazgeç');
  await pressButton(page, 'Yayına al');
  await saveLoadedScreenshots(page, 'listing-selection-status');
  await pressSheetButton(page, 'Yayına al');
  await expect(findText(page, '1 ilan değişmedi')).toBeVisible();
  await saveScreenshot(page, 'listing-selection-refusals');
  await pressSheetButton(page, 'Tamam');
  await page.getByRole('searchbox').last().fill('bulunmayan');
  await expect(findText(page, 'Eşleşen ilan yok')).toBeVisible();
  await saveScreenshot(page, 'listing-selection-empty');
});

test('listing selection, opened by a notification', async ({ openApp }) => {
  const page = await openApp((await createSellerWithOffers()).email);
  const notification = {
    id: randomUUID(),
    topic: 'listings',
    title: 'İlanlarınız duraklatılacak',
    body: '2 ilanınızın son kullanma tarihi yaklaşıyor.',
    target: 'listing',
    target_id: null,
    created_at: new Date().toISOString(),
    read_at: new Date().toISOString(),
  };
  await page.route('**/notifications', route =>
    route.fulfill({ json: { items: [notification], next_cursor: null } }),
  );
  await pressButton(page, 'Bildirimler');
  await saveFallbackScreenshots(page, 'listing-selection', /^\/listings$/, () =>
    pressButton(page, notification.title),
  );
});

test('listings that fail to refresh, and no matches', async ({ openApp }) => {
  const page = await openApp((await createSellerWithOffers()).email);
  await openTab(page, 'Satış');
  await expect(findText(page, 'Vitanova D3').last()).toBeVisible();
  await page.getByRole('searchbox').fill('bulunmayan');
  await expect(findText(page, 'Eşleşen ilan yok')).toBeVisible();
  await saveScreenshot(page, 'selling-no-matches');
  await saveRefreshFailureScreenshot(page, 'selling', /^\/listings$/);
});

test('editing a listing', async ({ openApp }) => {
  const page = await openApp((await createSellerWithOffers()).email);
  await openTab(page, 'Satış');
  await saveQueryStateScreenshots(
    page,
    'listing-editor',
    /^\/listings\/./,
    () => page.getByRole('button', { name: /^Minikko/ }).click(),
  );
  await pressButton(page, 'Geri');
  await page.getByRole('button', { name: /^Dermalis/ }).click();
  await pressButton(page, 'Adım ekle');
  await fillFields(page, {
    '2. adım: Kalan ay': '3',
    '2. adım: Ek indirim (%)': '25',
  });
  await findText(page, 'Bugün').scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 1000);
  await saveLoadedScreenshots(page, 'listing-editor-expiry-pricing');
  await pressButton(page, 'Takvimden seç');
  await saveLoadedScreenshots(page, 'listing-editor-calendar');
  await pressSheetButton(page, 'Kapat');
  await pressButton(page, 'Geri');
  await saveLoadedScreenshots(page, 'listing-editor-discard');
});

test('a new listing', async ({ openApp }) => {
  const { product } = await callControl('/offers', { tiers: [[1, 8200]] });
  const medicine = await callControl('/offers', {
    product__name: 'Örnekol 500 mg Tablet',
    product__review_status: 'restricted',
    status: 'deleted',
  });
  const page = await openApp((await callControl('/pharmacies')).email);
  await openTab(page, 'Satış');
  await expect(findText(page, 'Henüz ilanınız yok')).toBeVisible();
  await saveLoadedScreenshots(page, 'selling-empty');

  await pressButton(page, 'Yeni ilan');
  await saveLoadedScreenshots(page, 'listing-new');
  await saveOfflineScreenshot(page, 'listing-new');
  await pressButton(page, 'Yayınla');
  await expect(findText(page, 'Barkodu okutun veya')).toBeVisible();
  await saveScreenshot(page, 'listing-new-invalid');
  await pressButton(page, 'Barkod okut');
  await scanBarcode(page, medicine.product.gtin);
  await expect(findText(page, '6197')).toBeVisible();
  await saveScreenshot(page, 'listing-new-restricted');
  await page.reload();

  await openTab(page, 'Satış');
  await pressButton(page, 'Okut ve listele');
  await scanBarcode(page, createUnknownGtin());
  await expect(findText(page, 'Bu ürünle devam et')).toBeVisible();
  await saveLoadedScreenshots(page, 'listing-new-product');
  await fillFields(page, { 'Ürün adı': LONG_NAME });
  await pressSheetButton(page, 'Bu ürünle devam et');
  await saveLoadedScreenshots(page, 'listing-new-product-invalid');
  await page.reload();

  await startListing(page, product);
  await pressButton(page, 'Kademe ekle');
  await fillFields(page, {
    Parti: 'B5542',
    'Son kullanma': `03.${EXPIRY_YEAR}`,
    Adet: '120',
    '1. kademe en az adet': '20',
    '1. kademe birim fiyat': '85',
    '2. kademe en az adet': '10',
    '2. kademe birim fiyat': '75',
    'Liste fiyatı': '100',
  });
  await pressButton(page, 'Yayınla');
  await expect(findText(page, 'önceki kademeden (20)')).toBeVisible();
  await saveLoadedScreenshots(page, 'listing-new-tiers');
});

test('listings in English', async ({ openApp }) => {
  const seller = await callControl('/pharmacies', { member__language: 'en' });
  await callControl('/offers', { seller_id: seller.id, ...OFFERS[2] });
  const page = await openApp(seller.email, { language: 'en' });
  await openTab(page, 'Selling');
  await expect(findText(page, 'Lowest price drops')).toBeVisible();
  await saveScreenshot(page, 'selling-en');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox').click();
  await saveLoadedScreenshots(page, 'listing-selection-en');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Dermalis/ }).click();
  await expect(findText(page, 'No other pharmacy')).toBeVisible();
  await saveLoadedScreenshots(page, 'listing-editor-en');
  await pressButton(page, 'Back');
  await pressButton(page, 'New listing');
  await saveLoadedScreenshots(page, 'listing-new-en');
  await pressButton(page, 'Search catalog');
  await saveScreenshot(page, 'product-picker-en');
  await pressButton(page, 'Scan a barcode');
  await saveScreenshot(page, 'scanner-en');
});
