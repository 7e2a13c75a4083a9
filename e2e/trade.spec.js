const { countDaysUntil } = require('../src/utils/dates');
const { fillApplication } = require('./support/application');
const {
  expect,
  findText,
  pressButton,
  signInWithCode,
  test,
} = require('./support/fixtures');
const { EXPIRY_YEAR, fillFields, startListing } = require('./support/listings');
const { createUniqueName, openOffer } = require('./support/offers');
const { openCardPage, submitCardPage } = require('./support/orders');
const {
  expectOrderStatus,
  readTrackingNumber,
} = require('./support/orderScreens');
const { callControl, createApiClient } = require('./support/server');
const { openConsole } = require('./support/staff');
const { openWallet } = require('./support/wallet');

test('one trade runs from application to payout', async ({ openApp }) => {
  test.slow();
  const pharmacyName = createUniqueName('Eczanesi');
  const { product } = await callControl('/offers', {
    product__name: createUniqueName('Damla'),
    status: 'draft',
  });
  const buyer = await callControl('/pharmacies');
  const sellerPage = await openApp();
  const buyerPage = await openApp(buyer.email);

  await test.step('a pharmacist signs in and applies', async () => {
    await signInWithCode(sellerPage, `trade-${Date.now()}@raftan.example`);
    await fillApplication(sellerPage, { name: pharmacyName });
    await pressButton(sellerPage, 'Başvuruyu gönder');
    await expect(findText(sellerPage, 'Başvurunuz inceleniyor')).toBeVisible();
  });

  await test.step('staff approve', async () => {
    const staffPage = await openConsole(openApp);
    await staffPage.getByRole('searchbox').fill(pharmacyName);
    await expect(
      staffPage.getByRole('heading', { name: pharmacyName }),
    ).toBeVisible();
    await pressButton(staffPage, 'Onayla');
    await expect(
      sellerPage.getByRole('tab', { name: 'Ana sayfa' }),
    ).toBeVisible();
  });

  await test.step('the new member lists an offer with tiers', async () => {
    await startListing(sellerPage, product);
    await pressButton(sellerPage, 'Kademe ekle');
    await fillFields(sellerPage, {
      Parti: 'B5542',
      'Son kullanma': `03.${EXPIRY_YEAR}`,
      Adet: '120',
      'Liste fiyatı': '100',
      '1. kademe en az adet': '10',
      '1. kademe birim fiyat': '85',
      '2. kademe en az adet': '50',
      '2. kademe birim fiyat': '75',
    });
    await pressButton(sellerPage, 'Yayınla');
    await expect(findText(sellerPage, '120 adet · ₺75,00')).toBeVisible();
  });

  await test.step('the buyer finds it and pays for 49 units', async () => {
    await openOffer(buyerPage, product.name);
    await buyerPage.getByRole('textbox', { name: 'Adet' }).fill('49');
    await pressButton(buyerPage, 'Sepete ekle');
    await pressButton(buyerPage, 'Sepete git');
    await openCardPage(buyerPage);
    await submitCardPage(buyerPage);
    await expectOrderStatus(buyerPage, 'Ödendi');
  });

  await test.step('the seller sees the held amount and ships from the notification', async () => {
    await openWallet(sellerPage);
    await expect(
      findText(sellerPage, 'Onay bekleyen').last().locator('..'),
    ).toContainText('₺3.956,75');
    const notification = await sellerPage.waitForFunction(
      buyerName =>
        window.systemNotifications.find(({ body }) => body.includes(buyerName)),
      buyer.name,
    );
    await notification.evaluate(({ press }) => press());
    await pressButton(sellerPage, 'Kargoya ver');
    await pressButton(sellerPage, 'Etiketi oluştur');
    const trackingNumber = await readTrackingNumber(sellerPage);
    await expect(findText(buyerPage, trackingNumber)).toBeVisible();
  });

  const callAsBuyer = await createApiClient(buyer.email);
  const [order] = (await callAsBuyer('GET', '/orders?side=buying')).items;

  await test.step('the carrier delivers and the buyer confirms', async () => {
    await callControl(`/orders/${order.id}/carrier-status`, {
      status: 'delivered',
    });
    await pressButton(buyerPage, 'Teslim aldım');
    await pressButton(buyerPage, 'Onayla');
    await expectOrderStatus(sellerPage, 'Onaylandı');
  });

  await test.step('the payout is sent on the next business day', async () => {
    await pressButton(sellerPage, 'Geri');
    await callControl('/jobs');
    await expect(findText(sellerPage, 'Planlandı')).toBeVisible();
    const { date } = await callControl('/next-business-day');
    await callControl(`/orders/${order.id}/advance-time`, {
      days: countDaysUntil(date),
    });
    await expect(
      sellerPage.getByRole('button', { name: /Gönderildi ₺3\.956,75/ }),
    ).toBeVisible();
  });
});
