const { expect, openTab, test } = require('../support/fixtures');
const { createUnpaidOrder } = require('../support/orders');
const { callControl } = require('../support/server');

test('check 6: an unpaid order is cancelled after 30 minutes and its stock restored', async ({
  openApp,
}) => {
  const { buyer, offer, order, sendRequest } = await createUnpaidOrder({
    offer: { qty_available: 120 },
    qty: 10,
  });
  const getStock = async () =>
    (await sendRequest('GET', `/offers/${offer.id}`)).offer.qty_available;
  const page = await openApp(buyer.email);
  await openTab(page, 'Siparişler');
  const orderCard = page.getByRole('button', { name: offer.product.name });
  await expect(orderCard).toContainText('Ödeme bekliyor');
  expect(await getStock()).toBe(110);

  await callControl(`/orders/${order.id}/advance-time`, { minutes: 30 });

  await expect(orderCard).toContainText('İptal edildi');
  expect(await getStock()).toBe(120);
});
