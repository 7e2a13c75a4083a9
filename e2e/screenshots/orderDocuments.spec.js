const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const { INVOICE_FILE, pickInvoiceFile } = require('../support/orderDocuments');
const { openPurchase, openSale } = require('../support/orderScreens');
const {
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl } = require('../support/server');

test('order documents', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'paid' });
  const page = await openSale(openApp, order);
  await saveLoadedScreenshots(
    page,
    'order-documents',
    findText(page, 'Paket fişi'),
  );
  await saveOfflineScreenshot(page, 'order-documents');

  await pressButton(page, 'Fatura ekle');
  await pickInvoiceFile(page, { ...INVOICE_FILE, buffer: Buffer.from('text') });
  await expect(page.getByRole('alert')).toBeVisible();
  await saveLoadedScreenshots(page, 'invoice-sheet-invalid');
  await pickInvoiceFile(page, {
    ...INVOICE_FILE,
    name: 'e_arsiv_fatura_KRD2027000002041.pdf',
  });
  await expect(findText(page, 'Başka seç')).toBeVisible();
  await saveLoadedScreenshots(page, 'invoice-sheet');
  await pressButton(page, 'Alıcıya gönder');
  await saveLoadedScreenshots(
    page,
    'order-documents-invoice',
    findText(page, 'Faturayı değiştir'),
  );

  await pressButton(page, 'Geri');
  await expect(findText(page, 'Toplama listesi')).toBeVisible();
  await saveLoadedScreenshots(page, 'orders-pick-list');

  const buyerPage = await openPurchase(openApp, order);
  await saveScreenshot(
    buyerPage,
    'order-documents-buyer',
    findText(buyerPage, 'Belgeler'),
  );
});

test('order documents in English', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'paid' });
  const page = await openApp(order.seller.email, { language: 'en' });
  await openTab(page, 'Orders');
  await page.getByRole('tab', { name: 'Selling' }).first().click();
  await expect(findText(page, 'Pick list')).toBeVisible();
  await saveScreenshot(page, 'orders-pick-list-en');
  await pressButton(page, /^Order \d/);
  await saveLoadedScreenshots(
    page,
    'order-documents-en',
    findText(page, 'Packing slip'),
  );
  await pressButton(page, 'Attach invoice');
  await saveScreenshot(page, 'invoice-sheet-en');
  await pressButton(page, 'Close');
  await pressButton(page, 'Create shipment');
  await saveLoadedScreenshots(page, 'order-shipment-en');
});
