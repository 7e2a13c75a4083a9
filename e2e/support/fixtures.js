const { test: baseTest, expect } = require('@playwright/test');
const { PREVIEW_URL } = require('./environment');
const { readLatestCode, signInThroughApi } = require('./server');

// Chromium logs every 4xx response and dropped connection, which tests cause on purpose.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

const test = baseTest.extend({
  /**
   * `openApp(email, { language, viewport })` opens the app on a new device, signed in as `email`,
   * or signed out without it. A console error fails the test.
   */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const consoleErrors = [];

    await provideFixture(
      async (email, { language = 'tr', ...contextOptions } = {}) => {
        const localStorage = [{ name: 'language', value: language }];
        if (email) {
          const tokens = await signInThroughApi(email, language);
          const secret = {
            memberId: tokens.member_id,
            refreshToken: tokens.refresh_token,
          };
          localStorage.push({ name: 'secret', value: JSON.stringify(secret) });
        }
        const storageState = {
          origins: [{ origin: PREVIEW_URL, localStorage }],
        };
        const context = await browser.newContext({
          storageState,
          ...contextOptions,
        });
        contexts.push(context);

        const page = await context.newPage();
        page.on('pageerror', error => consoleErrors.push(error.stack));
        page.on('console', message => {
          if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
            consoleErrors.push(message.text());
          }
        });
        await page.goto('/');
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

/** Screens below the top of the stack stay in the page, so text queries filter by visibility. */
const findText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

const pressButton = (page, name) => page.getByRole('button', { name }).click();

const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Signs in from the Welcome screen. */
const signInWithCode = async (page, email) => {
  await page.getByLabel('E-posta').fill(email);
  await pressButton(page, 'Giriş kodu gönder');
  const codeField = page.getByLabel('6 haneli kod', { exact: true });
  await codeField.waitFor();
  await codeField.fill(await readLatestCode(email));
};

module.exports = {
  expect,
  findText,
  openTab,
  pressButton,
  signInWithCode,
  test,
};
