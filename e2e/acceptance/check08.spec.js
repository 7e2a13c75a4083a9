const { expect, findText, pressButton, test } = require('../support/fixtures');
const {
  expectOrderStatus,
  openPurchase,
  openSale,
  readTrackingNumber,
} = require('../support/orderScreens');
const { callControl } = require('../support/server');

test('check 8: a shipment ships the order and shows both parties its tracking number', async ({
  openApp,
}) => {
  const order = await callControl('/orders', { status: 'paid' });
  const buyerPage = await openPurchase(openApp, order);
  const sellerPage = await openSale(openApp, order);

  await pressButton(sellerPage, 'Kargoya ver');
  await sellerPage.getByRole('radio', { name: 'Poyraz Ekspres' }).click();
  await pressButton(sellerPage, 'Etiketi oluştur');

  await expectOrderStatus(sellerPage, 'Kargoda');
  await expectOrderStatus(buyerPage, 'Kargoda');
  const trackingNumber = await readTrackingNumber(sellerPage);
  await expect(findText(buyerPage, trackingNumber)).toBeVisible();
});
