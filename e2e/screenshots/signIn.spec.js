const { expect, pressButton, test } = require('../support/fixtures');
const {
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveScreenshot,
  saveSubmissionScreenshots,
} = require('../support/screenshots');

test('sign-in in Turkish', async ({ openApp }) => {
  const page = await openApp();
  await expect(
    page.getByRole('link', { name: 'Aydınlatma metni' }),
  ).toBeVisible();
  await saveLoadedScreenshots(page, 'welcome');
  await saveOfflineScreenshot(page, 'welcome');

  await page.getByLabel('E-posta').fill('ayse');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Geçerli bir e-posta')).toBeVisible();
  await saveScreenshot(page, 'welcome-invalid');

  await page.getByLabel('E-posta').fill('ayse@raftan.example');
  await pressButton(page, 'Giriş kodu gönder');
  await page.getByLabel('6 haneli kod', { exact: true }).fill('123');
  await saveLoadedScreenshots(page, 'sign-in-code');
  await saveOfflineScreenshot(page, 'sign-in-code');
  await page.getByLabel('6 haneli kod', { exact: true }).fill('123456');
  await expect(page.getByText('Kod hatalı')).toBeVisible();
  await saveScreenshot(page, 'sign-in-code-invalid');
});

test('a code that cannot be sent', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('E-posta').fill('ayse@raftan.example');
  await saveSubmissionScreenshots(
    page,
    'welcome',
    /request-code$/,
    'Giriş kodu gönder',
  );
});

test('sign-in in English', async ({ openApp }) => {
  const page = await openApp(null, { language: 'en' });
  await page.getByLabel('E-mail').fill('ayse@raftan.example');
  await saveScreenshot(page, 'welcome-en');
  await pressButton(page, 'Send sign-in code');
  await expect(page.getByLabel('6-digit code', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'sign-in-code-en');
});
