const { shareFile } = require('./support/files');
const { expect, findText, pressButton, test } = require('./support/fixtures');
const {
  expectOrderStatus,
  openPurchase,
  openSale,
  passShippingDeadline,
} = require('./support/orderScreens');
const { callControl } = require('./support/server');

test('an accepted claim for 1 of 49 units refunds that unit and pays out the rest', async ({
  openApp,
}) => {
  const order = await callControl('/orders', { status: 'delivered' });
  const buyerPage = await openPurchase(openApp, order);
  await pressButton(buyerPage, 'Sorun bildir');
  await buyerPage.getByRole('radio', { name: 'Hasarlı ürün' }).click();
  await buyerPage.getByRole('radio', { name: 'Yalnızca bazı ürünler' }).click();
  await buyerPage.getByLabel('Açıklama').fill('Bir şişe kırık geldi.');
  await pressButton(buyerPage, 'Bildirimi gönder');
  await expectOrderStatus(buyerPage, 'İtiraz var');

  const sellerPage = await openSale(openApp, order);
  await pressButton(sellerPage, 'Talebi kabul et');
  await pressButton(sellerPage, 'İadeyi onayla');

  await expect(
    findText(sellerPage, '₺3.876,00 hesabınıza gönderilecek.'),
  ).toBeVisible();
  await expect(
    findText(buyerPage, '₺85,00 kartınıza iade edildi.'),
  ).toBeVisible();
});

test('a retry after a carrier timeout yields a label to share', async ({
  openApp,
}) => {
  const page = await openSale(
    openApp,
    await callControl('/orders', { status: 'paid' }),
  );
  await callControl('/faults', {
    operation: 'create_shipment',
    fault: 'timeout',
  });
  await pressButton(page, 'Kargoya ver');
  await pressButton(page, 'Etiketi oluştur');
  await expect(findText(page, 'Kargo firmasına ulaşılamadı')).toBeVisible();

  // The button ignores a second tap that follows the first at once.
  await page
    .getByRole('button', { name: 'Yeniden dene' })
    .click({ delay: 500 });
  const { content } = await shareFile(page, 'Etiketi yazdır veya paylaş');

  expect(content.toString('ascii', 0, 5)).toBe('%PDF-');
});

test('the buyer of an overdue order cancels it and is refunded', async ({
  openApp,
}) => {
  const order = await callControl('/orders', { status: 'paid' });
  await passShippingDeadline(order);
  const page = await openPurchase(openApp, order);

  await pressButton(page, 'İptal et ve paramı iade al');
  await pressButton(page, 'Evet, iptal et');

  await expect(
    findText(page, '₺4.229,90 kartınıza iade edildi.'),
  ).toBeVisible();
});
