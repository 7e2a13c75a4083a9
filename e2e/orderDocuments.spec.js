const { shareFile } = require('./support/files');
const { expect, pressButton, test } = require('./support/fixtures');
const { INVOICE_FILE, pickInvoiceFile } = require('./support/orderDocuments');
const { openPurchase, openSale } = require('./support/orderScreens');
const { callControl } = require('./support/server');

test('a seller shares the packing slip as a PDF', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'paid' });
  const page = await openSale(openApp, order);

  const { name, content } = await shareFile(page, 'Paket fişi');

  expect([name, content.toString('ascii', 0, 5)]).toEqual([
    `paket-fisi-${order.number}.pdf`,
    '%PDF-',
  ]);
});

test('the buyer opens the invoice that the seller attaches', async ({
  openApp,
}) => {
  const order = await callControl('/orders', { status: 'paid' });
  const buyerPage = await openPurchase(openApp, order);
  const sellerPage = await openSale(openApp, order);

  await pressButton(sellerPage, 'Fatura ekle');
  await pickInvoiceFile(sellerPage);
  await pressButton(sellerPage, 'Alıcıya gönder');

  await pressButton(buyerPage, INVOICE_FILE.name);
  expect((await shareFile(buyerPage, 'Paylaş')).content).toEqual(
    INVOICE_FILE.buffer,
  );
});
