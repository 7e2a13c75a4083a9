const { expect, findText, pressButton, test } = require('../support/fixtures');
const { INVOICE_FILE, pickInvoiceFile } = require('../support/orderDocuments');
const { openPurchase, openSale } = require('../support/orderScreens');
const {
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl } = require('../support/server');

const scrollToText = (page, text) =>
  findText(page, text)
    .first()
    .evaluate(element => element.scrollIntoView());

test('order documents', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'paid' });
  const page = await openSale(openApp, order);
  await scrollToText(page, 'Belgeler');
  await saveLoadedScreenshots(page, 'order-documents');
  await saveOfflineScreenshot(page, 'order-documents');

  await pressButton(page, 'Fatura ekle');
  await pickInvoiceFile(page, { ...INVOICE_FILE, buffer: Buffer.from('text') });
  await expect(page.getByRole('alert')).toBeVisible();
  await saveLoadedScreenshots(page, 'invoice-sheet-invalid');
  await pickInvoiceFile(page);
  await expect(findText(page, 'Başka seç')).toBeVisible();
  await saveScreenshot(page, 'invoice-sheet');
  await pressButton(page, 'Alıcıya gönder');
  await scrollToText(page, 'Faturayı değiştir');
  await saveLoadedScreenshots(page, 'order-documents-invoice');

  await pressButton(page, 'Geri');
  await expect(findText(page, 'Toplama listesi')).toBeVisible();
  await saveLoadedScreenshots(page, 'orders-pick-list');

  const buyerPage = await openPurchase(openApp, order);
  await scrollToText(buyerPage, 'Belgeler');
  await saveScreenshot(buyerPage, 'order-documents-buyer');
});
