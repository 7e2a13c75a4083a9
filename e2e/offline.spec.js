const {
  expect,
  findText,
  openTab,
  pressButton,
  signInWithCode,
  test,
} = require('./support/fixtures');
const { createUniqueName, openOffer } = require('./support/offers');
const {
  readStorage,
  restartOffline,
  waitUntilStored,
} = require('./support/offline');
const { createCartLine } = require('./support/orders');
const { callControl, createApiClient } = require('./support/server');

test('Home, Search and an offer open after a restart without a network', async ({
  openApp,
}) => {
  const { product, batch } = await callControl('/offers', {
    product__name: createUniqueName('Krem'),
  });
  const page = await openApp((await callControl('/pharmacies')).email);
  await openOffer(page, product.name);
  await waitUntilStored(page, batch);

  await restartOffline(page);

  await expect(findText(page, product.name)).toBeVisible();
  await pressButton(page, 'Ürün adı veya barkod');
  await page.getByRole('searchbox').fill(product.name);
  await expect(findText(page, /^1 ilan$/)).toBeVisible();
  await page.getByRole('button', { name: `${product.name} SKT` }).click();
  await expect(findText(page, batch)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Sepete ekle' }),
  ).toBeDisabled();
});

test('returning to the network loads what changed meanwhile', async ({
  openApp,
}) => {
  const buyer = await callControl('/pharmacies');
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');
  await page.context().setOffline(true);
  const { offer } = await createCartLine({ buyer });

  await page.context().setOffline(false);

  await expect(
    page.getByRole('link', { name: offer.product.name }),
  ).toBeVisible();
});

test('the next member sees nothing of the previous one offline', async ({
  openApp,
}) => {
  const { buyer: firstMember, offer } = await createCartLine();
  const secondMember = await callControl('/pharmacies');
  const page = await openApp(firstMember.email);
  await waitUntilStored(page, 'shipping_kurus');
  await pressButton(page, 'Profil');
  await pressButton(page, 'Çıkış yap');
  await pressButton(page, 'Evet, çık');
  await signInWithCode(page, secondMember.email);
  await waitUntilStored(page, secondMember.email);

  await restartOffline(page);

  await expect(findText(page, secondMember.name)).toBeVisible();
  await openTab(page, 'Sepet');
  await expect(
    page.getByRole('link', { name: offer.product.name }),
  ).toHaveCount(0);
  expect(await readStorage(page)).not.toContain(firstMember.member_id);
});

test('a suspension erases the stored prices', async ({ openApp }) => {
  const member = await callControl('/pharmacies');
  const page = await openApp(member.email);
  await waitUntilStored(page, 'best_unit_price_kurus');
  const callAsStaff = await createApiClient(
    (await callControl('/staff')).email,
  );

  await callAsStaff('POST', `/staff/members/${member.member_id}/suspend`, {
    reason: 'Deneme',
  });

  await expect
    .poll(() => readStorage(page))
    .not.toContain('best_unit_price_kurus');
});
