const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const {
  changeOffer,
  createCartLine,
  findCardPage,
  submitCardPage,
} = require('../support/orders');
const {
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveScreenshot,
  saveSubmissionScreenshots,
} = require('../support/screenshots');
const { callControl } = require('../support/server');

const createBuyer = language =>
  callControl('/pharmacies', {
    name: 'Çınar Eczanesi',
    city: 'İstanbul',
    district: 'Kadıköy',
    member__language: language,
  });

const createCart = async (language = 'tr') => {
  const buyer = await createBuyer(language);
  const dropsLine = await createCartLine({
    buyer,
    seller: await callControl('/pharmacies', { name: 'Kordon Eczanesi' }),
  });
  const creamLine = await createCartLine({
    buyer,
    seller: await callControl('/pharmacies', {
      name: 'Başkent Eczanesi',
      city: 'Ankara',
    }),
    offer: {
      product__name: 'Dermalis Güneş Kremi SPF 50+',
      product__category: 'skin_care',
      product__form: 'tube',
      list_unit_price_kurus: 39000,
      tiers: [
        [1, 31200],
        [6, 28500],
      ],
    },
    qty: 3,
  });
  return { buyer, dropsLine, creamLine };
};

const waitForCardPage = page =>
  expect(findCardPage(page).getByRole('button')).toBeVisible();

test('cart states', async ({ openApp }) => {
  const { buyer } = await createCart();
  const page = await openApp(buyer.email);
  await saveQueryStateScreenshots(page, 'cart', /^\/cart$/, async () => {
    // The tab badge has already loaded the cart, so start again without the cache.
    await page.addInitScript(() => localStorage.removeItem('queryCache'));
    await page.reload();
    await openTab(page, 'Sepet');
  });
});

test('empty cart', async ({ openApp }) => {
  const page = await openApp((await createBuyer('tr')).email);
  await openTab(page, 'Sepet');
  await expect(findText(page, 'Sepetiniz boş')).toBeVisible();
  await saveScreenshot(page, 'cart-empty');
});

test('changed and unavailable lines', async ({ openApp }) => {
  const { buyer, dropsLine, creamLine } = await createCart();
  await changeOffer(dropsLine.seller, dropsLine.offer, {
    tiers: [{ min_qty: 10, unit_price_kurus: 9000 }],
  });
  await changeOffer(creamLine.seller, creamLine.offer, { status: 'paused' });
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');
  await saveLoadedScreenshots(page, 'cart-changes');
  await pressButton(page, 'Ödemeye geç');
  await expect(findText(page, 'Sepetinizde değişiklik var')).toBeVisible();
  await saveLoadedScreenshots(page, 'checkout-changes');
});

test('a long name and a large amount', async ({ openApp }) => {
  const { buyer } = await createCartLine({
    offer: {
      product__name: 'Vitanova Çok Uzun Adlı Takviye Edici Gıda '
        .repeat(4)
        .slice(0, 160),
      qty_available: 9999,
      list_unit_price_kurus: 262144,
      tiers: [],
    },
    qty: 8192,
  });
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');
  await saveLoadedScreenshots(page, 'cart-long');
});

test('checkout and card page', async ({ openApp }) => {
  const { buyer, dropsLine } = await createCart();
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');
  await pressButton(page, 'Ödemeye geç');
  await expect(findText(page, 'Teslimat adresi')).toBeVisible();
  await saveLoadedScreenshots(page, 'checkout');
  await saveOfflineScreenshot(page, 'checkout');

  await pressButton(page, 'Kartla öde');
  await waitForCardPage(page);
  await saveLoadedScreenshots(page, 'card-payment');
  await saveOfflineScreenshot(page, 'card-payment');
  await submitCardPage(page, 'Ret: limit yetersiz');
  await expect(page.getByRole('button', { name: 'Yeniden öde' })).toBeVisible();
  await saveLoadedScreenshots(page, 'checkout-refused');

  await pressButton(page, 'Yeniden öde');
  await submitCardPage(page, 'Zaman aşımı');
  await expect(
    findCardPage(page).getByText('Banka yanıt vermedi'),
  ).toBeVisible();
  await saveScreenshot(page, 'card-payment-timeout');

  await page.reload();
  await openTab(page, 'Sepet');
  await expect(findText(page, 'Ürünler sizin için ayrıldı')).toBeVisible();
  await saveLoadedScreenshots(page, 'cart-reserved');
  await saveQueryStateScreenshots(
    page,
    'checkout-reserved',
    /^\/checkouts\//,
    () => pressButton(page, 'Ödemeye devam et'),
  );
  await pressButton(page, 'Ödemeyi iptal et');
  await saveScreenshot(page, 'checkout-abandon');
  await pressButton(page, 'Vazgeç');

  const { items } = await dropsLine.sendRequest('GET', '/orders?side=buying');
  await callControl(`/orders/${items[0].id}/advance-time`, { minutes: 30 });
  await expect(page.getByRole('button', { name: 'Sepete dön' })).toBeVisible();
  await saveScreenshot(page, 'checkout-expired');
});

test('a checkout and a card page that fail', async ({ openApp }) => {
  const page = await openApp((await createCart()).buyer.email);
  await openTab(page, 'Sepet');
  await pressButton(page, 'Ödemeye geç');
  await saveSubmissionScreenshots(page, 'checkout', /^\/orders$/, 'Kartla öde');

  await page.reload();
  await openTab(page, 'Sepet');
  await pressButton(page, 'Ödemeye geç');
  let dropConnections;
  const dropped = new Promise(resolve => {
    dropConnections = resolve;
  });
  await page.route('**/dev/payments/*', async route => {
    await dropped;
    await route.abort();
  });
  await pressButton(page, 'Kartla öde');
  await expect(page.locator('iframe')).toBeVisible();
  await saveScreenshot(page, 'card-payment-loading');
  dropConnections();
  await expect(findText(page, 'Ödeme sayfası açılamadı')).toBeVisible();
  await saveLoadedScreenshots(page, 'card-payment-failed');

  await page.unrouteAll({ behavior: 'wait' });
  await pressButton(page, 'Yeniden dene');
  await submitCardPage(page);
  await expect(page.locator('iframe')).toHaveCount(0);
  await saveLoadedScreenshots(page, 'checkout-paid');
});

test('a cart without a shipping quote', async ({ openApp }) => {
  const page = await openApp((await createCart()).buyer.email);
  await page.route('**/cart', async route => {
    const response = await route.fetch();
    const cart = await response.json();
    const json = {
      ...cart,
      groups: cart.groups.map(group => ({ ...group, shipping_kurus: null })),
      shipping_kurus: null,
      total_kurus: null,
    };
    await route.fulfill({ response, json });
  });
  await page.reload();
  await openTab(page, 'Sepet');
  await expect(findText(page, 'şu anda hesaplanamıyor')).toBeVisible();
  await saveLoadedScreenshots(page, 'cart-no-quote');
  await page.unrouteAll({ behavior: 'wait' });
});

test('cart and checkout in English', async ({ openApp }) => {
  const { buyer } = await createCart('en');
  const page = await openApp(buyer.email, { language: 'en' });
  await openTab(page, 'Cart');
  await expect(findText(page, 'Subtotal')).toBeVisible();
  await saveScreenshot(page, 'cart-en');
  await pressButton(page, 'Checkout');
  await expect(findText(page, 'Delivery address')).toBeVisible();
  await saveScreenshot(page, 'checkout-en');
  await pressButton(page, 'Pay by card');
  await waitForCardPage(page);
  await saveScreenshot(page, 'card-payment-en');
  await pressButton(page, 'Back');
  await expect(page.locator('iframe')).toHaveCount(0);
  await saveLoadedScreenshots(page, 'checkout-reserved-en');
});
