const { randomUUID } = require('node:crypto');
const { expect, findText, pressButton, test } = require('./support/fixtures');
const { callControl, createApiClient } = require('./support/server');
const {
  confirmWithReason,
  expandDispute,
  expandItem,
  openConsole,
} = require('./support/staff');

const createUniqueWord = () => `Z${randomUUID().slice(0, 8)}`;

const createApplicant = name =>
  callControl('/pharmacies', { name, member__status: 'pending' });

const searchLookup = async (page, tabName, text) => {
  await pressButton(page, 'Üye veya ürün ara');
  await page.getByRole('tab', { name: tabName, exact: true }).click();
  await page.getByRole('searchbox').fill(text);
};

test("approval opens the next application and the applicant's market", async ({
  openApp,
}) => {
  const word = createUniqueWord();
  const applicant = await createApplicant(`${word} Eczanesi`);
  const nextApplicant = await createApplicant(`Yeni ${word}`);
  const applicantPage = await openApp(applicant.email);
  const page = await openConsole(openApp);
  await page.getByRole('searchbox').fill(word);
  await expect(
    page.getByRole('heading', { name: applicant.name }),
  ).toBeVisible();

  await pressButton(page, 'Onayla');

  await expect(
    page.getByRole('heading', { name: nextApplicant.name }),
  ).toBeVisible();
  await expect(
    applicantPage.getByRole('tab', { name: 'Ana sayfa' }),
  ).toBeVisible();
});

test('a suspension reaches the open app with its reason', async ({
  openApp,
}) => {
  const pharmacy = await callControl('/pharmacies', {
    name: createUniqueWord(),
  });
  const memberPage = await openApp(pharmacy.email);
  const page = await openConsole(openApp);
  await searchLookup(page, 'Üyeler', pharmacy.email);
  await pressButton(page, pharmacy.name);

  await pressButton(page, 'Askıya al');
  await confirmWithReason(page, 'Yasak ürün', 'Askıya al');

  await expect(
    findText(memberPage, 'Satışı yasak olan bir ürün listelediniz.').first(),
  ).toBeVisible();
});

test('restricting a product withdraws its offer', async ({ openApp }) => {
  const seller = await callControl('/pharmacies');
  const { product } = await callControl('/offers', {
    seller_id: seller.id,
    product__name: `${createUniqueWord()} Tablet`,
  });
  const page = await openConsole(openApp);
  await searchLookup(page, 'Ürünler', product.gtin);
  await expandItem(page, product.name);

  await pressButton(page, 'Kısıtla');
  await confirmWithReason(page, 'İlaç', 'Kısıtla');

  const callAsSeller = await createApiClient(seller.email);
  const { items } = await callAsSeller('GET', `/offers?gtin=${product.gtin}`);
  expect(items).toEqual([]);
});

test('a partial refund splits the money', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'disputed' });
  const page = await openConsole(openApp);
  await expandDispute(page, order);

  await pressButton(page, 'Kısmi iade');
  await pressButton(page, 'Adedi artır');
  await confirmWithReason(page, 'Bir kısmı sorunlu', 'Kararı uygula');

  const callAsSeller = await createApiClient(order.seller.email);
  expect(await callAsSeller('GET', `/orders/${order.id}`)).toMatchObject({
    status: 'confirmed',
    settlement: { payout: { amount_kurus: 387600 } },
  });
});
