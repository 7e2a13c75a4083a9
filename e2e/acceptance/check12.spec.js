const { API_URL } = require('../support/environment');
const { expect, findText, openTab, test } = require('../support/fixtures');
const { createCartLine } = require('../support/orders');

const openCachedCart = async openApp => {
  const { buyer, offer } = await createCartLine();
  const page = await openApp(buyer.email);
  await page.waitForFunction(
    offerId =>
      localStorage
        .getItem('queryCache')
        ?.includes(`"offer":{"id":"${offerId}"`),
    offer.id,
  );
  return { page, productName: offer.product.name };
};

const expectOfflineCart = async (page, productName) => {
  await openTab(page, 'Sepet');
  await expect(
    page.getByRole('button', { name: 'Ödemeye geç' }),
  ).toBeDisabled();
  await expect(
    findText(page, 'Bu işlem için internet bağlantısı gerekir.'),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: productName })).toBeVisible();
};

test('check 12: offline, the cart shows its lines and disables Checkout', async ({
  openApp,
}) => {
  const { page, productName } = await openCachedCart(openApp);

  await page.context().setOffline(true);

  await expectOfflineCart(page, productName);
});

test('check 12: the same holds after a restart', async ({ openApp }) => {
  const { page, productName } = await openCachedCart(openApp);

  // The preview's bundle must still load, so only the API is cut off until then.
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Sepet' })).toBeVisible();
  await page.context().setOffline(true);

  await expectOfflineCart(page, productName);
});
