const { LICENSE_FILE } = require('./application');
const { pickFile } = require('./files');

const INVOICE_FILE = { ...LICENSE_FILE, name: 'fatura-2041.pdf' };

/** Picks `file` in the open invoice sheet. */
const pickInvoiceFile = (page, file = INVOICE_FILE) =>
  pickFile(page, 'PDF seç', file);

module.exports = { INVOICE_FILE, pickInvoiceFile };
