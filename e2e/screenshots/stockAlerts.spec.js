const { expect, findText, pressButton, test } = require('../support/fixtures');
const { openOffer, searchOffers } = require('../support/offers');
const {
  saveLoadedScreenshots,
  saveQueryStateScreenshots,
} = require('../support/screenshots');
const { callControl, createApiClient } = require('../support/server');

const createProduct = async (name, offerFields) =>
  (await callControl('/offers', { product__name: name, ...offerFields }))
    .product;

/** Creates a pharmacy with an alert per [product, maximum price] pair. */
const createFollower = async (...alerts) => {
  const { email } = await callControl('/pharmacies');
  const sendRequest = await createApiClient(email);
  for (const [product, maxPriceKurus] of alerts) {
    await sendRequest('POST', '/followed-products', {
      product_ids: [product.id],
      max_unit_price_kurus: maxPriceKurus,
    });
  }
  return email;
};

const openAlerts = async page => {
  await pressButton(page, /^Profil/);
  await pressButton(page, /Stok alarmları|Stock alerts/);
};

test('stock alerts', async ({ openApp }) => {
  const email = await createFollower(
    [
      await createProduct('Belvia Onarıcı El Kremi 75 ml', {
        product__form: 'tube',
        product__category: 'skin_care',
      }),
      6000,
    ],
    [
      await createProduct('Belvia Demir Damla '.repeat(8).trim(), {
        status: 'paused',
      }),
      null,
    ],
    [await createProduct('Belvia Çinko Şurup 100 ml'), 8000],
  );
  const page = await openApp(email);
  await saveQueryStateScreenshots(
    page,
    'stock-alerts',
    /^\/stock-alerts$/,
    () => openAlerts(page),
  );
  await pressButton(page, /Alarmı düzenle.*Çinko/);
  await saveLoadedScreenshots(page, 'stock-alert-sheet');
  await page.getByRole('textbox').fill('1.250');
  await pressButton(page, 'Kaydet');
  await saveLoadedScreenshots(page, 'stock-alert-sheet-invalid');
});

test('stock alerts in English', async ({ openApp }) => {
  const email = await createFollower([
    await createProduct('Corvita Biotin 60 Tablet'),
    8000,
  ]);
  const page = await openApp(email, { language: 'en' });
  await openAlerts(page);
  await saveLoadedScreenshots(page, 'stock-alerts-en');
  await pressButton(page, 'Edit or remove the alert');
  await saveLoadedScreenshots(page, 'stock-alert-sheet-en');
});

test('no stock alerts', async ({ openApp }) => {
  const page = await openApp(await createFollower());
  await openAlerts(page);
  await saveLoadedScreenshots(page, 'stock-alerts-empty');
});

test('following from a search and from an offer', async ({ openApp }) => {
  const followed = await createProduct('Melvona Melatonin Sprey 30 ml', {
    status: 'paused',
  });
  await createProduct('Melvona Kolajen 30 Saşe', {
    status: 'paused',
    product__form: 'box',
  });
  const offered = await createProduct('Pelvita C Vitamini 20 Tablet');
  const page = await openApp(await createFollower([followed, null]));
  await searchOffers(page, 'melvona');
  await expect(findText(page, 'Takipte')).toBeVisible();
  await saveLoadedScreenshots(page, 'search-unoffered');

  await pressButton(page, 'Geri');
  await openOffer(page, offered.name);
  await pressButton(page, 'Takip et');
  await saveLoadedScreenshots(page, 'stock-alert-sheet-new');
});

test('demand in the listing editor', async ({ openApp }) => {
  const seller = await callControl('/pharmacies');
  const product = await createProduct('Orvena Probiyotik 10 Saşe', {
    seller_id: seller.id,
  });
  await createFollower([product, null]);
  await createFollower([product, 7000]);
  const page = await openApp(seller.email);
  await openOffer(page, product.name);
  await pressButton(page, 'düzenle');
  await expect(findText(page, '2 eczane bu ürünü bekliyor')).toBeVisible();
  await saveLoadedScreenshots(page, 'listing-editor-demand');
});
