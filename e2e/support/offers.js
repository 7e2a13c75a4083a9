const { randomInt } = require('node:crypto');
const { pressButton } = require('./fixtures');

/** Returns `suffix` after a brand name that no other product has. */
const createUniqueName = suffix => {
  const letters = Array.from({ length: 8 }, () =>
    String.fromCharCode(randomInt(97, 123)),
  );
  return `Z${letters.join('')} ${suffix}`;
};

/** Opens Search from Home, types `text` and waits for its results. */
const searchOffers = async (page, text) => {
  await pressButton(page, /^(Ürün adı veya barkod|Product name or barcode)$/);
  const response = page.waitForResponse(/\/offers\?q=/);
  await page.getByRole('searchbox').fill(text);
  await response;
};

/** Opens the cheapest offer of a product from Home. */
const openOffer = async (page, productName) => {
  await searchOffers(page, productName);
  await page.getByRole('button', { name: productName }).first().click();
};

module.exports = { createUniqueName, openOffer, searchOffers };
