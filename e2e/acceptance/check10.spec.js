const { expect, findText, test } = require('../support/fixtures');
const { expectOrderStatus, openSale } = require('../support/orderScreens');
const { callControl } = require('../support/server');

test('check 10: an order delivered 7 days ago is confirmed and its payout scheduled', async ({
  openApp,
}) => {
  const order = await callControl('/orders', { status: 'delivered' });
  const page = await openSale(openApp, order);

  await callControl(`/orders/${order.id}/advance-time`, { days: 7 });

  await expectOrderStatus(page, 'Onaylandı');
  await expect(findText(page, 'Otomatik onaylandı')).toBeVisible();
  await expect(
    findText(page, '₺3.956,75 hesabınıza gönderilecek.'),
  ).toBeVisible();
});
