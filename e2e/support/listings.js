const { fillField } = require('./application');
const { expect, openTab, pressButton } = require('./fixtures');

const EXPIRY_YEAR = new Date().getFullYear() + 2;

/** Returns a valid GTIN-13 that no product has. */
const createUnknownGtin = () => {
  const digits = `8687${String(Math.floor(Math.random() * 1e8)).padStart(8, '0')}`;
  const sum = Array.from(digits).reduce(
    (total, digit, index) => total + digit * (index % 2 ? 3 : 1),
    0,
  );
  return digits + ((10 - (sum % 10)) % 10);
};

/** Fills the fields that `textByLabel` names. */
const fillFields = async (page, textByLabel) => {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fillField(page, label, text);
  }
};

const pressSheetButton = (page, name) =>
  pressButton(page.getByRole('dialog').last(), name);

const scanBarcode = async (page, text) => {
  await page.getByLabel('Simulated scan').fill(text);
  await page.keyboard.press('Enter');
};

/** Opens the editor for a new listing of a catalog product. */
const startListing = async (page, product) => {
  await openTab(page, 'Satış');
  await pressButton(page, 'Yeni ilan');
  await pressButton(page, 'Katalogda ara');
  await page.getByRole('dialog').getByRole('searchbox').fill(product.gtin);
  await page.getByRole('dialog').getByText(product.name).click();
  await expect(page.getByRole('button', { name: 'Değiştir' })).toBeVisible();
};

module.exports = {
  createUnknownGtin,
  EXPIRY_YEAR,
  fillFields,
  pressSheetButton,
  scanBarcode,
  startListing,
};
