const { expect, findText, pressButton, test } = require('../support/fixtures');
const {
  EXPIRY_YEAR,
  fillFields,
  startListing,
} = require('../support/listings');
const { callControl, createApiClient } = require('../support/server');

test('check 4: tiers of 20 then 10 are blocked with an ordering error', async ({
  openApp,
}) => {
  const seller = await callControl('/pharmacies');
  const { product } = await callControl('/offers');
  const page = await openApp(seller.email);
  await startListing(page, product);
  await pressButton(page, 'Kademe ekle');
  await fillFields(page, {
    Parti: 'B5542',
    'Son kullanma': `03.${EXPIRY_YEAR}`,
    Adet: '120',
    'Liste fiyatı': '100',
    '1. kademe en az adet': '20',
    '1. kademe birim fiyat': '85',
    '2. kademe en az adet': '10',
    '2. kademe birim fiyat': '75',
  });

  await pressButton(page, 'Yayınla');

  await expect(
    findText(page, 'Bu adet, önceki kademeden (20) büyük olmalı.'),
  ).toBeVisible();
  const callApi = await createApiClient(seller.email);
  expect((await callApi('GET', '/listings')).items).toEqual([]);
});
