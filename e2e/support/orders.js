const { randomUUID } = require('node:crypto');
const { expect, openTab, pressButton } = require('./fixtures');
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

/** Edits an offer as its seller. */
const changeOffer = async (seller, offer, changes) => {
  const sendRequest = await createApiClient(seller.email);
  await sendRequest('PATCH', `/offers/${offer.id}`, changes);
};

const findCardPage = page => page.frameLocator('iframe');

/** Goes from any tab through Cart and Checkout to the card page. */
const openCardPage = async page => {
  await openTab(page, 'Sepet');
  await pressButton(page, 'Ödemeye geç');
  await pressButton(page, 'Kartla öde');
  await expect(findCardPage(page).getByRole('button')).toBeVisible();
};

/** Picks the bank's answer on the open card page, and submits it. */
const submitCardPage = async (page, answer = 'Onay') => {
  await findCardPage(page).getByLabel(answer, { exact: true }).check();
  await findCardPage(page).getByRole('button').click();
};

module.exports = {
  changeOffer,
  createCartLine,
  createPaidOrder,
  createUnpaidOrder,
  findCardPage,
  openCardPage,
  submitCardPage,
};
