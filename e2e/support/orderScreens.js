const { formatOrderNumber } = require('../../src/utils/text');
const { expect, findText, openTab, pressButton } = require('./fixtures');
const { callControl, createApiClient } = require('./server');

const TRACKING_NUMBER = /^\d{4} \d{4} \d{4}$/;

/** Opens `order`, as POST /dev/orders returns it, from the list of `side`: "Alış" or "Satış". */
const openOrder = async (page, order, side) => {
  await openTab(page, 'Siparişler');
  await page.getByRole('tab', { name: side, exact: true }).first().click();
  await pressButton(page, `Sipariş ${formatOrderNumber(order.number)}`);
  await expect(findText(page, 'Destek al')).toBeVisible();
};

const openPurchase = async (openApp, order) => {
  const page = await openApp(order.buyer.email);
  await openOrder(page, order, 'Alış');
  return page;
};

const openSale = async (openApp, order) => {
  const page = await openApp(order.seller.email);
  await openOrder(page, order, 'Satış');
  return page;
};

const expectOrderStatus = (page, label) =>
  expect(findText(page, label, { exact: true }).first()).toBeVisible();

const readTrackingNumber = page => findText(page, TRACKING_NUMBER).innerText();

/** Moves a paid order one minute past its shipping deadline. */
const passShippingDeadline = async order => {
  const callAsBuyer = await createApiClient(order.buyer.email);
  const { deadline } = await callAsBuyer('GET', `/orders/${order.id}`);
  await callControl(`/orders/${order.id}/advance-time`, {
    milliseconds: new Date(deadline.due_at) - Date.now(),
    minutes: 1,
  });
};

module.exports = {
  expectOrderStatus,
  openPurchase,
  openSale,
  passShippingDeadline,
  readTrackingNumber,
};
