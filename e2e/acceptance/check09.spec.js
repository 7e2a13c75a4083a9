const { expect, pressButton, test } = require('../support/fixtures');
const { expectOrderStatus, openPurchase } = require('../support/orderScreens');
const { callControl, createApiClient } = require('../support/server');

test('check 9: confirming receipt schedules goods minus commission for the next business day', async ({
  openApp,
}) => {
  const order = await callControl('/orders', { status: 'delivered' });
  const page = await openPurchase(openApp, order);

  await pressButton(page, 'Teslim aldım');
  await pressButton(page, 'Onayla');

  await expectOrderStatus(page, 'Onaylandı');
  const callAsSeller = await createApiClient(order.seller.email);
  const { settlement } = await callAsSeller('GET', `/orders/${order.id}`);
  expect(settlement.payout).toMatchObject({
    status: 'scheduled',
    amount_kurus: 395675,
    scheduled_for: (await callControl('/next-business-day')).date,
  });
});
