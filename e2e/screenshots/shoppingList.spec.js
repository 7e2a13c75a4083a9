const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const {
  createCartLine,
  createPaidOrder,
  createUnpaidOrder,
} = require('../support/orders');
const {
  saveFallbackScreenshots,
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl, createApiClient } = require('../support/server');

const PASTED_TEXT = [
  'zindelya biotin 12',
  'misel su x 5',
  'dermalis kil maskesi 3 adet',
  '8699999000011 4',
  'örnekol 2',
].join('\n');

const createBuyer = language =>
  callControl('/pharmacies', {
    name: 'Çınar Eczanesi',
    member__language: language,
  });

const addListLine = async (buyer, product, qty) => {
  const sendRequest = await createApiClient(buyer.email);
  await sendRequest('POST', '/shopping-list/lines', {
    lines: [{ product_id: product.id, qty }],
  });
};

const openPurchasePlan = async (openApp, buyer) => {
  const page = await openApp(buyer.email);
  await pressButton(page, 'Eksik listesi');
  await pressButton(page, 'En uygun sepeti bul');
  return page;
};

const saveSheetScreenshot = async (page, buttonName, name) => {
  await pressButton(page, buttonName);
  await saveLoadedScreenshots(page, name);
  await pressButton(page, 'Kapat');
};

const reviewPastedText = async (page, fieldName, submitName) => {
  await page.getByRole('textbox', { name: fieldName }).fill(PASTED_TEXT);
  await pressButton(page, submitName);
  await expect(findText(page, '“misel su x 5”')).toBeVisible();
};

test('list and plan states', async ({ openApp }) => {
  const page = await openApp('buyer@raftan.example');
  await saveQueryStateScreenshots(
    page,
    'shopping-list',
    /^\/shopping-list$/,
    () => pressButton(page, 'Eksik listesi'),
  );
  await saveSheetScreenshot(page, 'Siparişten', 'shopping-list-orders');
  await saveSheetScreenshot(page, 'Kalan raf ömrü', 'shopping-list-shelf-life');
  await saveSheetScreenshot(page, 'Listeyi temizle', 'shopping-list-clear');
  await saveQueryStateScreenshots(
    page,
    'purchase-plan',
    /^\/shopping-list\/plan$/,
    () => pressButton(page, 'En uygun sepeti bul'),
  );
  await page.getByRole('button', { name: 'Ürünler' }).first().click();
  await page.setViewportSize({ width: 390, height: 1500 });
  await saveScreenshot(page, 'purchase-plan-expanded');
});

test('empty list, scanning and pasting', async ({ openApp }) => {
  const { buyer, offer } = await createPaidOrder({
    buyer: await createBuyer('tr'),
  });
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');
  await saveLoadedScreenshots(page, 'shopping-list-entry');
  await pressButton(page, /^Eksik listesi Tüm/);
  await saveLoadedScreenshots(page, 'shopping-list-empty');

  await page.getByRole('button', { name: 'Okut', exact: true }).click();
  for (const barcode of ['4006381333931', offer.product.gtin]) {
    await page.getByLabel('Simulated scan').fill(barcode);
    await page.keyboard.press('Enter');
  }
  await expect(findText(page, 'Listede 1 ürün var')).toBeVisible();
  await saveLoadedScreenshots(page, 'shopping-list-scan');
  await pressButton(page, 'Bitti');

  await pressButton(page, 'Yapıştır');
  await saveLoadedScreenshots(page, 'shopping-list-paste');
  await saveOfflineScreenshot(page, 'shopping-list-paste');
  await pressButton(page, 'Ürünleri bul');
  await saveLoadedScreenshots(page, 'shopping-list-paste-invalid');
  await reviewPastedText(page, 'Ürünler', 'Ürünleri bul');
  await saveLoadedScreenshots(page, 'shopping-list-review');
});

test('no past order to add', async ({ openApp }) => {
  const page = await openApp((await createBuyer('tr')).email);
  await pressButton(page, 'Eksik listesi');
  await saveFallbackScreenshots(
    page,
    'shopping-list-orders',
    /^\/orders$/,
    () => pressButton(page, 'Siparişten'),
  );
  await saveLoadedScreenshots(page, 'shopping-list-orders-empty');
});

test('English, with a cart and too little stock', async ({ openApp }) => {
  const buyer = await createBuyer('en');
  await createCartLine({ buyer });
  const { offer } = await createCartLine({
    buyer,
    offer: { product__name: 'Tenora Gece Kremi 50 ml', qty_available: 12 },
    qty: 3,
  });
  await addListLine(buyer, offer.product, 20);
  const page = await openApp(buyer.email, { language: 'en' });

  await pressButton(page, 'Shopping list');
  await saveLoadedScreenshots(page, 'shopping-list-en');
  await pressButton(page, 'Find the cheapest cart');
  await expect(findText(page, 'Add all to cart')).toBeVisible();
  await saveLoadedScreenshots(page, 'purchase-plan-en');
  await pressButton(page, 'Back');
  await pressButton(page, 'Paste');
  await saveScreenshot(page, 'shopping-list-paste-en');
  await reviewPastedText(page, 'Products', 'Find the products');
  await saveScreenshot(page, 'shopping-list-review-en');
});

test('nothing to buy, and a plan stopped by the time limit', async ({
  openApp,
}) => {
  const page = await openApp('buyer@raftan.example');
  const openPlan = async changes => {
    await page.route(
      '**/shopping-list/plan',
      async route => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          json: { ...(await response.json()), ...changes },
        });
      },
      { times: 1 },
    );
    await pressButton(page, 'En uygun sepeti bul');
  };
  await pressButton(page, 'Eksik listesi');

  await openPlan({ groups: [] });
  await expect(findText(page, 'Listenize uygun ilan yok')).toBeVisible();
  await saveScreenshot(page, 'purchase-plan-empty');
  await pressButton(page, 'Listeye dön');
  await expect(page.getByText('Listenize uygun ilan yok')).toHaveCount(0);
  await openPlan({ is_lowest: false });
  await expect(findText(page, 'Önerilen sepet')).toBeVisible();
  await saveScreenshot(page, 'purchase-plan-unproven');
});

test('a plan that buys a surplus', async ({ openApp }) => {
  const buyer = await createBuyer('tr');
  const { product } = await callControl('/offers', {
    product__name: 'Tenora Dudak Balmı 15 ml',
  });
  await addListLine(buyer, product, 49);
  const page = await openPurchasePlan(openApp, buyer);
  await saveLoadedScreenshots(
    page,
    'purchase-plan-surplus',
    findText(page, /49.*50 adet/),
  );
});

test('a plan blocked by an open checkout', async ({ openApp }) => {
  const { buyer, offer } = await createUnpaidOrder();
  await addListLine(buyer, offer.product, 5);
  const page = await openPurchasePlan(openApp, buyer);
  await expect(page.getByRole('button', { name: 'Sepete git' })).toBeVisible();
  await saveLoadedScreenshots(page, 'purchase-plan-open-checkout');
});
