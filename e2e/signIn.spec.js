const { expect, signInWithCode, test } = require('./support/fixtures');
const { callControl } = require('./support/server');

test('a member signs in with a mailed code', async ({ openApp }) => {
  const { email } = await callControl('/pharmacies');
  const page = await openApp();

  await signInWithCode(page, email);

  await expect(page.getByRole('tab', { name: 'Ana sayfa' })).toBeVisible();
});

test('a restart needs no new code', async ({ openApp }) => {
  const { email } = await callControl('/pharmacies');
  const page = await openApp(email);
  await page.getByRole('tab', { name: 'Ana sayfa' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Ana sayfa' })).toBeVisible();
});
