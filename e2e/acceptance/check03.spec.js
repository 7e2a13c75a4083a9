const { expect, findText, test } = require('../support/fixtures');
const { createUniqueName, openOffer } = require('../support/offers');
const { callControl } = require('../support/server');

test('check 3: 49 units apply the 85.00 tier at 15.0% and total 4,165.00', async ({
  openApp,
}) => {
  const buyer = await callControl('/pharmacies');
  const offer = await callControl('/offers', {
    product__name: createUniqueName('Damla'),
    list_unit_price_kurus: 10000,
    tiers: [
      [10, 8500],
      [50, 7500],
    ],
  });
  const page = await openApp(buyer.email);
  await openOffer(page, offer.product.name);

  await page.getByRole('textbox', { name: 'Adet' }).fill('49');

  await expect(page.getByRole('radio', { checked: true })).toHaveText(
    /10\+ adet₺85,00%15,0/,
  );
  await expect(findText(page, '₺4.165,00')).toBeVisible();
});
