const { expect, pressButton, test } = require('./support/fixtures');
const { callControl, readLatestCode } = require('./support/server');

test('a member signs in with a mailed code', async ({ openApp }) => {
  const { email } = await callControl('/pharmacies');
  const page = await openApp();

  await page.getByLabel('E-posta').fill(email);
  await pressButton(page, 'Giriş kodu gönder');
  await expect(page.getByLabel('6 haneli kod')).toBeVisible();
  await page.getByLabel('6 haneli kod').fill(await readLatestCode(email));

  await expect(page.getByRole('tab', { name: 'Ana sayfa' })).toBeVisible();
});

test('a restart needs no new code', async ({ openApp }) => {
  const { email } = await callControl('/pharmacies');
  const page = await openApp(email);
  await page.getByRole('tab', { name: 'Ana sayfa' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Ana sayfa' })).toBeVisible();
});
