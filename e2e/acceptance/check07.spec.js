const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const {
  createCartLine,
  openCardPage,
  submitCardPage,
} = require('../support/orders');

test('check 7: a payment marks the order paid, notifies the seller and is held', async ({
  openApp,
}) => {
  const { buyer, seller } = await createCartLine({ qty: 10 });
  const sellerPage = await openApp(seller.email);
  await openTab(sellerPage, 'Satış');
  const buyerPage = await openApp(buyer.email);
  await openCardPage(buyerPage);

  await submitCardPage(buyerPage, 'Onay');

  await expect(findText(buyerPage, '₺904,90 güvende.')).toBeVisible();
  await expect(findText(buyerPage, 'Ödendi', { exact: true })).toBeVisible();
  await expect
    .poll(() =>
      sellerPage.evaluate(() =>
        window.systemNotifications.map(({ body }) => body),
      ),
    )
    .toEqual([expect.stringContaining(buyer.name)]);

  await pressButton(sellerPage, 'Cüzdan');
  // ₺850.00 of goods minus 5% commission.
  await expect(
    findText(sellerPage, 'Onay bekleyen').locator('..'),
  ).toContainText('₺807,50');
});
