const { expect, findText, pressButton, test } = require('../support/fixtures');
const {
  saveLoadedScreenshots,
  saveQueryStateScreenshots,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl } = require('../support/server');
const { openWallet } = require('../support/wallet');

test('wallet and statement', async ({ openApp }) => {
  const page = await openApp('seller@raftan.example');
  await saveQueryStateScreenshots(page, 'wallet', /^\/wallet$/, () =>
    openWallet(page),
  );
  await pressButton(page, /Planlandı/);
  await saveLoadedScreenshots(page, 'wallet-payout');
  await pressButton(page, 'Kapat');

  await saveQueryStateScreenshots(
    page,
    'statement',
    /^\/wallet\/statements/,
    () => pressButton(page, 'Ekstre'),
  );
});

test('statement with refunds', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'cancelled' });
  await callControl('/jobs');
  const page = await openApp(order.buyer.email);
  await openWallet(page);
  await saveLoadedScreenshots(page, 'wallet-empty');
  await pressButton(page, 'Ekstre');
  await findText(page, 'Kartınıza iade edilen').scrollIntoViewIfNeeded();
  await saveLoadedScreenshots(page, 'statement-refunds');
});

test('empty statement', async ({ openApp }) => {
  const page = await openApp((await callControl('/pharmacies')).email);
  await openWallet(page);
  await pressButton(page, 'Ekstre');
  await saveLoadedScreenshots(page, 'statement-empty');
});

for (const [login, name, text] of [
  ['uludag', 'wallet-delayed', 'ödemeniz gecikti'],
  ['falez', 'wallet-held', 'Ödemeleriniz bekletiliyor'],
]) {
  test(name, async ({ openApp }) => {
    const page = await openApp(`${login}@raftan.example`);
    await openWallet(page);
    await expect(findText(page, text)).toBeVisible();
    await saveLoadedScreenshots(page, name);
  });
}

test('wallet and statement in English', async ({ openApp }) => {
  const offer = await callControl('/offers', {
    qty_available: 9999,
    seller__member__language: 'en',
  });
  const createSale = (status, qty) =>
    callControl('/orders', { status, qty, offer_id: offer.id });
  const sentSale = await createSale('confirmed', 2400);
  await callControl(`/orders/${sentSale.id}/advance-time`, { days: 12 });
  await createSale('confirmed', 49);
  await createSale('paid', 120);

  const page = await openApp(sentSale.seller.email, { language: 'en' });
  await openWallet(page, 'en');
  await saveLoadedScreenshots(page, 'wallet-en');
  await pressButton(page, /Scheduled/);
  await saveScreenshot(page, 'wallet-payout-en');
  await pressButton(page, 'Close');
  await pressButton(page, 'Statement');
  await saveLoadedScreenshots(page, 'statement-en');
});
