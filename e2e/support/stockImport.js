const { pickFile } = require('./files');
const { openTab, pressButton } = require('./fixtures');
const {
  createUnknownGtin,
  EXPIRY_YEAR,
  pressSheetButton,
} = require('./listings');
const { callControl } = require('./server');

const HEADER = ['Barkod', 'Ürün Adı', 'Parti No', 'Miad', 'Adet', 'Fiyat'];

const buildLine = fields =>
  Object.values({
    gtin: createUnknownGtin(),
    name: '',
    batch: 'L23A',
    expiry: `03/${EXPIRY_YEAR}`,
    qty: '120',
    price: '100,00',
    ...fields,
  });

const createRestrictedProduct = async () => {
  const { product } = await callControl('/offers', {
    product__name: 'Örnekamol 500 mg 20 Tablet',
    product__review_status: 'restricted',
    status: 'deleted',
  });
  return product;
};

const openStockImport = async page => {
  await openTab(page, /Satış|Selling/);
  await pressButton(page, /Dosyadan aktar|Import a file/);
};

const pickStockFile = (page, lines) =>
  pickFile(page, /Dosya seç|Choose a file/, {
    name: 'miadi_yaklasanlar.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.map(cells => cells.join(';')).join('\r\n')),
  });

const selectOption = async (page, label, option) => {
  await pressSheetButton(page, label);
  await page.getByRole('radio', { name: option }).click();
};

module.exports = {
  buildLine,
  createRestrictedProduct,
  HEADER,
  openStockImport,
  pickStockFile,
  selectOption,
};
