const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const { openOffer, searchOffers } = require('../support/offers');
const {
  holdRequests,
  saveFallbackScreenshots,
  saveLoadedScreenshots,
  saveQueryStateScreenshots,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl, createApiClient } = require('../support/server');

const BUYER_EMAIL = 'buyer@raftan.example';
const LONG_NAME =
  'Uzunova Ultra Hassas Ciltler İçin Parfümsüz Yoğun Nemlendirici ve Onarıcı Yüz ve Vücut Bakım Kremi Avantajlı Aile Boyu Pompalı Şişe 1000 ml + 200 ml Hediye Seti';

const pressTopButton = (page, name) =>
  page.getByRole('button', { name }).last().click();

const closeSheet = page => pressTopButton(page, 'Kapat');

const createComparedOffers = async productName => {
  const seller = await callControl('/pharmacies', { name: 'Liman Eczanesi' });
  const offer = await callControl('/offers', {
    seller_id: seller.id,
    product__name: productName,
  });
  for (const [name, city, fields] of [
    ['Yayla Eczanesi', 'Ankara', { tiers: [[1, 8200]] }],
    ['Pınar Eczanesi', 'Van', { tiers: [[5, 8000]], qty_available: 24 }],
  ]) {
    await callControl('/offers', {
      product_id: offer.product.id,
      seller__name: name,
      seller__city: city,
      ...fields,
    });
  }
  return { offer, seller };
};

const rateOffer = async (offer, score, comment) => {
  const order = await callControl('/orders', {
    status: 'confirmed',
    offer_id: offer.id,
    qty: 1,
  });
  const sendAsBuyer = await createApiClient(order.buyer.email);
  await sendAsBuyer('POST', `/orders/${order.id}/rating`, { score, comment });
};

test('home', async ({ openApp }) => {
  const page = await openApp('seller@raftan.example');
  await expect(findText(page, 'Yeni ilanlar')).toBeVisible();
  await saveQueryStateScreenshots(page, 'home', /^\/home$/, async () => {
    await page.addInitScript(() => localStorage.removeItem('queryCache'));
    await page.reload();
    await expect(page.getByRole('button', { name: 'Profil' })).toBeVisible();
  });

  await page.route('**/home', route =>
    route.fulfill({ json: { pending_actions: [], recent_offers: [] } }),
  );
  await page.reload();
  await expect(findText(page, 'Henüz ilan yok')).toBeVisible();
  await saveScreenshot(page, 'home-empty');
});

test('scanner', async ({ openApp }) => {
  const page = await openApp(BUYER_EMAIL);
  await pressButton(page, 'Barkod okut');
  await saveLoadedScreenshots(page, 'scanner');
  await closeSheet(page);

  await page.evaluate(() => {
    window.isCameraDenied = true;
  });
  await pressButton(page, 'Barkod okut');
  await page.getByLabel('Barkod numarası').fill('8699999000011');
  await pressButton(page, 'Devam');
  await expect(findText(page, 'Bu barkod geçerli değil')).toBeVisible();
  await saveScreenshot(page, 'scanner-denied');
});

test('product picker', async ({ openApp }) => {
  const page = await openApp(BUYER_EMAIL);
  await openTab(page, 'Satış');
  await pressButton(page, 'Yeni ilan');
  await pressButton(page, 'Katalogda ara');
  const searchField = page.getByRole('searchbox').last();
  await saveFallbackScreenshots(page, 'product-picker', /^\/products$/, () =>
    searchField.fill('tablet'),
  );
  await expect(page.getByRole('dialog')).toContainText('Vitanova');
  await saveLoadedScreenshots(page, 'product-picker');
  await searchField.fill('bulunmayan');
  await expect(findText(page, 'böyle bir ürün bulunamadı')).toBeVisible();
  await saveScreenshot(page, 'product-picker-empty');
});

test('search', async ({ openApp }) => {
  const page = await openApp(BUYER_EMAIL);
  await saveQueryStateScreenshots(page, 'search', /^\/offers$/, () =>
    pressButton(page, 'Ürün adı veya barkod'),
  );

  await page.getByRole('searchbox').fill('vitnova');
  await page.keyboard.press('Enter');
  await pressButton(page, /^Şehir/);
  await saveLoadedScreenshots(page, 'search-cities');
  await closeSheet(page);
  await pressButton(page, /^İndirim/);
  await page.getByRole('radio', { name: 'En az %15' }).click();
  await expect(findText(page, 'Benzer yazımla')).toBeVisible();
  await saveLoadedScreenshots(page, 'search-results');

  await pressButton(page, 'En uygun');
  await saveScreenshot(page, 'search-sort');
  await closeSheet(page);
  await pressButton(page, 'Filtre · 1');
  await saveLoadedScreenshots(page, 'search-filters');
  await page.getByRole('radio', { name: 'Tarih seç' }).click();
  await pressButton(page, 'Sonraki yıl');
  await saveLoadedScreenshots(page, 'search-calendar');
  await closeSheet(page);
  await pressTopButton(page, 'Temizle');

  await page.getByRole('searchbox').fill('olmayan ürün');
  await expect(findText(page, 'için ilan yok')).toBeVisible();
  await saveScreenshot(page, 'search-empty');
  await pressButton(page, 'Tüm ilanlara bak');
  await saveLoadedScreenshots(page, 'search-recent');
});

test('offer and seller', async ({ openApp }) => {
  const { offer } = await createComparedOffers('Solvera D3 K2 Damla 20 ml');
  await rateOffer(offer, 5, 'Aynı gün kargoladı, koliler çok özenliydi.');
  await rateOffer(offer, 4, 'SKT ilandaki gibi. Bir kutu hafif ezikti.');
  const page = await openApp(BUYER_EMAIL);
  await searchOffers(page, 'solvera damla');
  await expect(findText(page, '3 ilan', { exact: true })).toBeVisible();
  await saveQueryStateScreenshots(page, 'offer', /^\/offers\/./, () =>
    pressButton(page, /Solvera.*İzmir/),
  );

  await page.getByRole('textbox', { name: 'Adet' }).fill('49');
  await saveLoadedScreenshots(page, 'offer-hint');
  await saveFallbackScreenshots(
    page,
    'offer-comparison',
    /^\/products\/.+\/offers$/,
    () => pressButton(page, 'Karşılaştır'),
  );
  await saveLoadedScreenshots(page, 'offer-comparison');
  await closeSheet(page);

  await saveQueryStateScreenshots(page, 'seller', /^\/sellers\/[^/]+$/, () =>
    pressButton(page, /Liman Eczanesi/),
  );
  await page.getByRole('tab', { name: 'Değerlendirmeler' }).click();
  await saveLoadedScreenshots(page, 'seller-ratings');
});

test('a removed offer and a removed seller', async ({ openApp }) => {
  const { offer, seller } = await createComparedOffers(
    'Nerola Çinko 30 Tablet',
  );
  const page = await openApp(BUYER_EMAIL);
  await searchOffers(page, offer.product.name);
  await pressButton(page, /Nerola.*İzmir/);
  await expect(findText(page, 'Liman Eczanesi')).toBeVisible();
  const sendAsStaff = await createApiClient('staff@raftan.example');
  await sendAsStaff('POST', `/staff/members/${seller.member_id}/suspend`, {
    reason: 'Ruhsatın süresi dolmuş.',
  });
  await pressButton(page, /Liman Eczanesi/);
  await expect(findText(page, 'şu anda satış yapmıyor')).toBeVisible();
  await saveLoadedScreenshots(page, 'seller-removed');

  await pressButton(page, 'Geri');
  await pressButton(page, 'Geri');
  await pressButton(page, /Nerola.*İzmir/);
  await expect(findText(page, 'artık yayında değil')).toBeVisible();
  await saveLoadedScreenshots(page, 'offer-removed');
});

test('offline without a cached offer', async ({ openApp }) => {
  const page = await openApp(BUYER_EMAIL);
  await expect(findText(page, 'Yeni ilanlar')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /SKT/ }).first().click();
  await expect(findText(page, 'İnternet bağlantısı yok')).toBeVisible();
  await saveLoadedScreenshots(page, 'offer-offline-uncached');
});

test('a next page that fails', async ({ openApp }) => {
  const page = await openApp(BUYER_EMAIL);
  await pressButton(page, 'Ürün adı veya barkod');
  await expect(
    page.getByRole('button', { name: /SKT.*₺/ }).first(),
  ).toBeVisible();
  const failRequests = await holdRequests(page, /^\/offers$/);
  const spinner = page.getByRole('progressbar');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(spinner).toBeInViewport({ timeout: 300 });
  }).toPass();
  await saveScreenshot(page, 'search-next-page-loading', spinner);
  failRequests();
  await saveScreenshot(
    page,
    'search-next-page-failed',
    page.getByRole('button', { name: 'Yeniden dene' }),
  );
});

test('own offer with a long name, then sold out', async ({ openApp }) => {
  const seller = await callControl('/pharmacies');
  const offer = await callControl('/offers', {
    seller_id: seller.id,
    product__name: LONG_NAME,
    qty_available: 1200,
    list_unit_price_kurus: 1249990,
    tiers: [
      [1, 1199990],
      [1000, 1049990],
      [5000, 999990],
    ],
  });
  const sellerPage = await openApp(seller.email);
  await saveLoadedScreenshots(sellerPage, 'home-long-name');
  await pressButton(sellerPage, /Uzunova/);
  await saveLoadedScreenshots(sellerPage, 'offer-own');

  const page = await openApp(BUYER_EMAIL);
  await pressButton(page, /Uzunova/);
  await page.getByRole('radio', { name: '1.000+ adet' }).click();
  await saveLoadedScreenshots(
    page,
    'offer-long-name',
    findText(page, '1.000+ adet'),
  );
  await callControl('/orders', {
    status: 'paid',
    offer_id: offer.id,
    qty: 1200,
  });
  await pressButton(page, 'Sepete ekle');
  await expect(findText(page, 'Bu ilanın stoğu tükendi')).toBeVisible();
  await saveScreenshot(page, 'offer-sold-out');
});

test('browsing in English', async ({ openApp }) => {
  const { offer } = await createComparedOffers('Lunera Omega 3 60 Kapsül');
  const buyer = await callControl('/pharmacies', { name: 'Defne Eczanesi' });
  await callControl('/orders', { status: 'delivered', buyer_id: buyer.id });
  const page = await openApp(buyer.email, { language: 'en' });
  await expect(findText(page, 'New offers')).toBeVisible();
  await saveScreenshot(page, 'home-en');
  await openOffer(page, offer.product.name);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('9');
  await saveScreenshot(page, 'offer-en');
  await pressButton(page, 'Compare');
  await saveLoadedScreenshots(page, 'offer-comparison-en');
  await pressTopButton(page, 'Close');
  await pressButton(page, /Liman Eczanesi/);
  await expect(findText(page, 'Active offers')).toBeVisible();
  await saveScreenshot(page, 'seller-en');
  await openTab(page, 'Ratings');
  await expect(findText(page, 'has no ratings yet')).toBeVisible();
  await saveScreenshot(page, 'seller-ratings-empty-en');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'search-en');
  await pressButton(page, 'Filters');
  await saveLoadedScreenshots(page, 'search-filters-en');
});
