const { randomUUID } = require('node:crypto');
const { callControl, createApiClient } = require('./server');

/**
 * Creates a buyer whose cart holds `qty` units of a new offer. Pass `buyer` or `seller` to reuse a
 * pharmacy, and `offer` for the arguments of the offer factory. `sendRequest` acts as the buyer.
 */
const createCartLine = async ({ buyer, seller, offer, qty = 10 } = {}) => {
  const parties = {
    buyer: buyer ?? (await callControl('/pharmacies')),
    seller: seller ?? (await callControl('/pharmacies')),
  };
  const createdOffer = await callControl('/offers', {
    seller_id: parties.seller.id,
    ...offer,
  });
  const sendRequest = await createApiClient(parties.buyer.email);
  await sendRequest('POST', '/cart/lines', { offer_id: createdOffer.id, qty });
  return { ...parties, offer: createdOffer, sendRequest };
};

/** Like `createCartLine`, then reserves the cart. Adds `checkout` and its first `order`. */
const createUnpaidOrder = async options => {
  const cartLine = await createCartLine(options);
  const cart = await cartLine.sendRequest('GET', '/cart');
  const checkout = await cartLine.sendRequest(
    'POST',
    '/orders',
    { total_kurus: cart.total_kurus },
    { 'Idempotency-Key': randomUUID() },
  );
  return { ...cartLine, checkout, order: checkout.orders[0] };
};

/** Like `createUnpaidOrder`, then pays. By default: ₺850.00 of goods and ₺54.90 of shipping. */
const createPaidOrder = async options => {
  const purchase = await createUnpaidOrder(options);
  await callControl(`/payments/${purchase.checkout.attempt.id}/outcome`, {
    outcome: 'success',
  });
  return purchase;
};

const findCardPage = page => page.frameLocator('iframe');

/** Picks the bank's answer on the open card page, and submits it. */
const submitCardPage = async (page, answer = 'Onay') => {
  await findCardPage(page).getByLabel(answer, { exact: true }).check();
  await findCardPage(page).getByRole('button').click();
};

module.exports = {
  createCartLine,
  createPaidOrder,
  createUnpaidOrder,
  findCardPage,
  submitCardPage,
};
