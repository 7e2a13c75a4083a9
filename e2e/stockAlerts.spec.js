const { expect, findText, pressButton, test } = require('./support/fixtures');
const { createUniqueName, searchOffers } = require('./support/offers');
const { callControl } = require('./support/server');

test('a product followed from an empty search notifies when it is offered', async ({
  openApp,
}) => {
  const name = createUniqueName('Çinko Şurup');
  const { product } = await callControl('/offers', {
    product__name: name,
    status: 'paused',
  });
  const page = await openApp((await callControl('/pharmacies')).email);
  await searchOffers(page, name);
  await pressButton(page, 'Takip et');
  await page.getByRole('textbox', { name: 'En yüksek birim fiyat' }).fill('80');
  await pressButton(page, 'Haber ver');
  await expect(findText(page, 'Takipte')).toBeVisible();

  const offer = await callControl('/offers', { product_id: product.id });
  await callControl('/jobs');

  await pressButton(page, 'Geri');
  await pressButton(page, 'Bildirimler');
  await pressButton(page, 'Beklediğiniz ürün satışta');
  await expect(findText(page, offer.batch)).toBeVisible();
});
