const { LICENSE_FILE } = require('./application');
const { pressButton } = require('./fixtures');

const INVOICE_FILE = { ...LICENSE_FILE, name: 'fatura-2041.pdf' };

/** Picks `file` in the open invoice sheet. */
const pickInvoiceFile = async (page, file = INVOICE_FILE) => {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'PDF seç');
  await (await fileChooser).setFiles(file);
};

module.exports = { INVOICE_FILE, pickInvoiceFile };
