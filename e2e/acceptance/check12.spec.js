const { expect, findText, openTab, test } = require('../support/fixtures');
const { restartOffline, waitUntilStored } = require('../support/offline');
const { createCartLine } = require('../support/orders');

const openCachedCart = async openApp => {
  const { buyer, offer } = await createCartLine();
  const page = await openApp(buyer.email);
  await waitUntilStored(page, `"offer":{"id":"${offer.id}"`);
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

test('check 12: after an offline restart, the cart shows its lines and disables Checkout', async ({
  openApp,
}) => {
  const { page, productName } = await openCachedCart(openApp);

  await restartOffline(page);

  await expectOfflineCart(page, productName);
});
