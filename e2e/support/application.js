const { pickFile } = require('./files');
const { expect } = require('./fixtures');

const LICENSE_FILE = {
  name: 'ruhsat.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(
    '%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
  ),
};

const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

const searchAndSelectOption = async (page, label, option) => {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('searchbox').fill(option);
  await page.getByRole('radio', { name: option }).click();
};

const pickLicenseFile = (page, file = LICENSE_FILE) =>
  pickFile(page, 'Dosyalar', file);

/** Fills in every field of the application form, without submitting it. */
const fillApplication = async (
  page,
  {
    name = 'Moda Eczanesi',
    licenseNo = String(Date.now()).slice(-9),
    iban = 'TR59 9999 8012 3456 7890 1234 56',
    file = LICENSE_FILE,
  } = {},
) => {
  await fillField(page, 'Eczane adı', name);
  await fillField(page, 'Ruhsat no', licenseNo);
  await fillField(page, 'Vergi no', '1234567890');
  await fillField(page, 'Telefon', '0 (555) 000 11 22');
  await searchAndSelectOption(page, 'İl', 'İstanbul');
  await searchAndSelectOption(page, 'İlçe', 'Kadıköy');
  await fillField(page, 'Açık adres', 'Örnek Mahallesi, Deneme Sokak No: 12');
  await fillField(page, 'IBAN', iban);
  await pickLicenseFile(page, file);
  await expect(
    page.getByRole('button', { name: /dosyasını görüntüle/ }),
  ).toBeVisible();
  await page.getByRole('checkbox').click();
};

module.exports = { fillApplication, fillField, LICENSE_FILE, pickLicenseFile };
