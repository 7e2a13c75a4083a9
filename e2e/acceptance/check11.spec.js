const { pickFile } = require('../support/files');
const { expect, findText, pressButton, test } = require('../support/fixtures');
const { expectOrderStatus, openPurchase } = require('../support/orderScreens');
const { callControl, createApiClient } = require('../support/server');
const {
  confirmWithReason,
  expandDispute,
  openConsole,
} = require('../support/staff');

test('check 11: a dispute holds the payout until staff refund the order', async ({
  openApp,
}) => {
  const order = await callControl('/orders', { status: 'shipped' });
  const callAsSeller = await createApiClient(order.seller.email);
  const buyerPage = await openPurchase(openApp, order);

  await pressButton(buyerPage, 'Sorun bildir');
  await buyerPage.getByRole('radio', { name: /^Hasarlı/ }).click();
  await buyerPage.getByLabel('Açıklama').fill('Koli ıslak, şişeler kırık.');
  const photo = await buyerPage.screenshot({ type: 'jpeg' });
  await pickFile(buyerPage, 'Galeri', {
    name: 'koli.jpg',
    mimeType: 'image/jpeg',
    buffer: photo,
  });
  await expect(
    buyerPage.getByRole('button', { name: /dosyasını görüntüle/ }),
  ).toBeVisible();
  await pressButton(buyerPage, 'Bildirimi gönder');

  await expectOrderStatus(buyerPage, 'İtiraz var');
  await callControl(`/orders/${order.id}/advance-time`, { days: 30 });
  expect(await callAsSeller('GET', `/orders/${order.id}`)).toMatchObject({
    status: 'disputed',
    settlement: { payout: null },
  });

  const staffPage = await openConsole(openApp);
  await expandDispute(staffPage, order);
  await expect(findText(staffPage, 'Koli ıslak, şişeler kırık.')).toBeVisible();
  await expect(
    staffPage.getByRole('button', { name: /koli.jpg/ }).locator('img'),
  ).toBeAttached();
  await pressButton(staffPage, 'Tam iade');
  await confirmWithReason(staffPage, 'İtiraz haklı', 'Kararı uygula');

  await expect(
    findText(buyerPage, '₺4.229,90 kartınıza iade edildi.').first(),
  ).toBeVisible();
  expect(await callAsSeller('GET', `/orders/${order.id}`)).toMatchObject({
    status: 'refunded',
    settlement: null,
  });
});
