const { expect, findText, pressButton, test } = require('./support/fixtures');
const { scanBarcode } = require('./support/listings');
const {
  createUniqueName,
  openOffer,
  searchOffers,
} = require('./support/offers');
const { callControl } = require('./support/server');

const createOffer = fields =>
  callControl('/offers', {
    product__name: createUniqueName('AĞIZ Suyu'),
    ...fields,
  });

const openAppAsBuyer = async openApp =>
  openApp((await callControl('/pharmacies')).email);

test('a misspelled search is narrowed by a city filter', async ({
  openApp,
}) => {
  const { product } = await createOffer({ seller__city: 'Van' });
  await createOffer({ product_id: product.id, seller__city: 'Ordu' });
  const page = await openAppAsBuyer(openApp);
  await searchOffers(page, `agiz ${product.name.slice(1, 9)}`);
  await expect(findText(page, 'Benzer yazımla 2 ilan')).toBeVisible();

  await pressButton(page, 'Şehir');
  await page.getByRole('searchbox', { name: 'Ara', exact: true }).fill('van');
  await page.getByRole('radio', { name: 'Van' }).click();

  await expect(page.getByRole('button', { name: product.name })).toHaveText([
    /Van · 120 adet/,
  ]);
});

test('a DataMatrix scanned on Home finds its product', async ({ openApp }) => {
  const { product } = await createOffer();
  const page = await openAppAsBuyer(openApp);

  await pressButton(page, 'Barkod okut');
  await scanBarcode(page, `(01)${product.gtin}(17)280630(10)B5542`);

  await expect(findText(page, '1 ilan', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: product.name })).toBeVisible();
});

test('the offer that is cheapest at the chosen quantity goes into the cart', async ({
  openApp,
}) => {
  const { product } = await createOffer({ tiers: [[100, 6000]] });
  await createOffer({ product_id: product.id, tiers: [[5, 9000]] });
  const page = await openAppAsBuyer(openApp);
  await openOffer(page, product.name);
  await page.getByRole('textbox', { name: 'Adet' }).fill('6');

  await pressButton(page, 'Karşılaştır');
  await pressButton(page, /En ucuz/);
  await expect(findText(page, '₺540,00')).toBeVisible();
  await pressButton(page, 'Sepete ekle');

  await expect(findText(page, 'bu ilandan 6 adet var')).toBeVisible();
});
