const { formatOrderNumber } = require('../../src/utils/text');
const { expect, openTab } = require('./fixtures');
const { callControl } = require('./server');

/** Opens the console as a new agent. `options` are those of `openApp`. */
const openConsole = async (openApp, options) =>
  openApp((await callControl('/staff')).email, options);

/** Expands the queue item whose title matches `title`, paging down to it if necessary. */
const expandItem = async (page, title) => {
  const heading = page.getByRole('heading', { name: title });
  const collapsedItem = page.getByRole('button', { name: title });
  await expect(async () => {
    if (await heading.isVisible()) {
      return;
    }
    if (await collapsedItem.isVisible()) {
      await collapsedItem.click();
    } else {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 600);
    }
    await expect(heading).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50], timeout: 30000 });
};

const expandDispute = async (page, order) => {
  await openTab(page, /^İtirazlar/);
  await expandItem(page, `Sipariş ${formatOrderNumber(order.number)}`);
};

/** In the open sheet, picks the reason template `templateLabel` and confirms. */
const confirmWithReason = async (page, templateLabel, confirmLabel) => {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: templateLabel }).click();
  await sheet.getByRole('button', { name: confirmLabel }).click();
  await expect(sheet).toBeHidden();
};

module.exports = { confirmWithReason, expandDispute, expandItem, openConsole };
