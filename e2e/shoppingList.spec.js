const { randomUUID } = require('node:crypto');
const { expect, findText, pressButton, test } = require('./support/fixtures');
const { findCardPage, submitCardPage } = require('./support/orders');
const { callControl } = require('./support/server');

test('a pasted list is planned, and one payment pays its two sellers', async ({
  openApp,
}) => {
  const brand = `Marka${randomUUID().slice(0, 8)}`;
  const drops = await callControl('/offers', {
    product__name: `${brand} Damla`,
  });
  await callControl('/offers', { product__name: `${brand} Krem 50 ml` });
  await callControl('/offers', { product__name: `${brand} Krem 100 ml` });
  const page = await openApp((await callControl('/pharmacies')).email);

  await pressButton(page, 'Eksik listesi');
  await pressButton(page, 'Yapıştır');
  await page
    .getByRole('textbox', { name: 'Ürünler' })
    .fill(`${drops.product.gtin} 12\n${brand} krem x 5`);
  await pressButton(page, 'Ürünleri bul');
  await pressButton(page, `${brand} Krem 50 ml`);
  await pressButton(page, '2 ürünü listeye ekle');
  await pressButton(page, 'En uygun sepeti bul');
  // 12 × 85.00 + 5 × 100.00 + 2 × 54.90
  await expect(findText(page, '₺1.629,80')).toBeVisible();
  await pressButton(page, 'Hepsini sepete ekle');
  await pressButton(page, 'Ödemeye geç');
  await pressButton(page, 'Kartla öde');
  await expect(findCardPage(page).getByText('₺1.629,80')).toBeVisible();
  await submitCardPage(page);

  await expect(
    page.getByRole('button', { name: /Sipariş \d.*Ödendi/ }),
  ).toHaveCount(2);
});
