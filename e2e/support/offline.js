const { API_URL } = require('./environment');
const { expect } = require('./fixtures');

const readStorage = page =>
  page.evaluate(() => Object.entries(localStorage).join('\n'));

const waitUntilStored = (page, text) =>
  expect.poll(() => readStorage(page)).toContain(text);

/** The preview's bundle must still load, so only the API is blocked until it has. */
const restartOffline = async page => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Ana sayfa' }).waitFor();
  await page.context().setOffline(true);
};

module.exports = { readStorage, restartOffline, waitUntilStored };
