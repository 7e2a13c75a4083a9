const { expect, findText, pressButton, test } = require('../support/fixtures');
const { saveLoadedScreenshots } = require('../support/screenshots');
const { callControl } = require('../support/server');

for (const [language, name, buttonName, homeText] of [
  ['tr', 'recovery', 'Uygulamayı yeniden aç', 'Yeni ilanlar'],
  ['en', 'recovery-en', 'Reopen the app', 'New offers'],
]) {
  test(name, async ({ openApp }) => {
    const page = await openApp((await callControl('/pharmacies')).email, {
      language,
    });
    await expect(findText(page, homeText)).toBeVisible();
    // React logs the render error, which would fail the test.
    await page.addInitScript(() => {
      console.error = () => {};
    });
    await page.route('**/home', route => route.fulfill({ json: {} }));
    await page.reload();
    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
    await saveLoadedScreenshots(page, name);

    await page.unrouteAll({ behavior: 'wait' });
    await pressButton(page, buttonName);
    await expect(findText(page, homeText)).toBeVisible();
  });
}
