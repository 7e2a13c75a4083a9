const { AxeBuilder } = require('@axe-core/playwright');
const { expect, openTab, pressButton, test } = require('./support/fixtures');
const { openOffer } = require('./support/offers');
const { createCartLine } = require('./support/orders');
const { openPurchase } = require('./support/orderScreens');
const { waitUntilLoaded } = require('./support/screenshots');
const { callControl } = require('./support/server');
const { openWallet } = require('./support/wallet');

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input:not([role=switch]), textarea, [role=link], [role=tab], [role=radio], [role=checkbox]';

const openAs = (email, navigate) => async openApp => {
  const page = await openApp(email);
  await navigate?.(page);
  return page;
};

const openCart = async openApp => {
  const page = await openApp((await createCartLine()).buyer.email);
  await openTab(page, 'Sepet');
  return page;
};

const SCREENS = {
  Welcome: openAs(null),
  Application: async openApp => openApp((await callControl('/members')).email),
  Home: openAs('buyer@raftan.example'),
  Search: openAs('buyer@raftan.example', page => pressButton(page, 'Tümü')),
  Offer: openAs('buyer@raftan.example', page => openOffer(page, 'Vitanova')),
  Cart: openCart,
  Checkout: async openApp => {
    const page = await openCart(openApp);
    await pressButton(page, 'Ödemeye geç');
    return page;
  },
  Orders: openAs('buyer@raftan.example', page => openTab(page, 'Siparişler')),
  Order: async openApp =>
    openPurchase(openApp, await callControl('/orders', { status: 'shipped' })),
  Selling: openAs('seller@raftan.example', page => openTab(page, 'Satış')),
  'Listing editor': openAs('seller@raftan.example', async page => {
    await openTab(page, 'Satış');
    await pressButton(page, 'Yeni ilan');
  }),
  Wallet: openAs('seller@raftan.example', openWallet),
  Support: openAs('buyer@raftan.example', page => openTab(page, 'Destek')),
  Profile: openAs('buyer@raftan.example', page => pressButton(page, 'Profil')),
  'Staff console': openAs('staff@raftan.example'),
};

const listSeriousFindings = async page => {
  // Legacy mode opens no second page. It skips cross-origin frames, and these screens have none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

const listSmallControls = page =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `touch-target: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TOUCH_SIZE,
    );

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  test(`${screenName} has no serious accessibility finding`, async ({
    openApp,
  }) => {
    const page = await openScreen(openApp);
    await page.getByRole('button').first().waitFor();
    await waitUntilLoaded(page);

    expect([
      ...(await listSeriousFindings(page)),
      ...(await listSmallControls(page)),
    ]).toEqual([]);
  });
}
