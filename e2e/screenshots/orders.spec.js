const { formatOrderNumber } = require('../../src/utils/text');
const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const {
  expectOrderStatus,
  openPurchase,
  openSale,
  passShippingDeadline,
} = require('../support/orderScreens');
const {
  saveFallbackScreenshots,
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveRefreshFailureScreenshot,
  saveScreenshot,
  saveSubmissionScreenshots,
} = require('../support/screenshots');
const { callControl } = require('../support/server');

const STATUSES = [
  'refunded',
  'confirmed',
  'disputed',
  'delivered',
  'shipped',
  'paid',
  'cancelled',
  'awaiting_payment',
];
const ORDER_PATH = /^\/orders\/[^/]+$/;
const LONG_NAME =
  'Dermalis Hassas ve Atopiye Eğilimli Ciltler İçin Parfümsüz Yoğun Nemlendirici Onarıcı Yüz ve Vücut Bakım Kremi Aile Boyu Pompalı Şişe Avantaj Paketi 2 x 400 ml';

/** Returns a function that creates an order between two new pharmacies. */
const createTradingPair = async () => {
  const buyer = await callControl('/pharmacies', {
    name: 'Çınar Eczanesi',
    city: 'Ankara',
    district: 'Çankaya',
  });
  const seller = await callControl('/pharmacies', { name: 'Kordon Eczanesi' });
  return async (status, ...extraProducts) => {
    const lines = [];
    for (const product of [{}, ...extraProducts]) {
      const offer = await callControl('/offers', {
        seller_id: seller.id,
        ...product,
      });
      lines.push([offer.id, lines.length === 0 ? 49 : 6]);
    }
    return callControl('/orders', { status, buyer_id: buyer.id, lines });
  };
};

const openFromList = (page, order) =>
  pressButton(page, formatOrderNumber(order.number));

const saveDetails = async (page, orders, side) => {
  for (const [name, order] of Object.entries(orders)) {
    await openFromList(page, order);
    await saveLoadedScreenshots(page, `order-${side}-${name}`);
    await pressButton(page, /^(Geri|Back)$/);
  }
};

test('orders in every status', async ({ openApp }) => {
  test.slow();
  const createOrder = await createTradingPair();
  const orders = { overdue: await createOrder('paid') };
  await passShippingDeadline(orders.overdue);
  for (const status of STATUSES) {
    orders[status] = await createOrder(status);
  }
  const { buyer, seller } = orders.paid;
  const { awaiting_payment: unpaidOrder, ...paidOrders } = orders;

  const buyerPage = await openApp(buyer.email);
  await saveQueryStateScreenshots(buyerPage, 'orders', /^\/orders$/, () =>
    openTab(buyerPage, 'Siparişler'),
  );
  await saveQueryStateScreenshots(
    buyerPage,
    'order-buying-unpaid',
    ORDER_PATH,
    () => openFromList(buyerPage, unpaidOrder),
  );
  await pressButton(buyerPage, 'Geri');
  await saveDetails(buyerPage, paidOrders, 'buying');

  const sellerPage = await openApp(seller.email);
  await openTab(sellerPage, 'Siparişler');
  await saveLoadedScreenshots(sellerPage, 'orders-empty');
  await sellerPage.getByRole('tab', { name: 'Satış' }).first().click();
  await saveLoadedScreenshots(sellerPage, 'orders-selling');
  await saveDetails(sellerPage, paidOrders, 'selling');
  await sellerPage.getByRole('radio', { name: 'İtiraz var' }).click();
  await saveLoadedScreenshots(sellerPage, 'orders-filtered');
});

test('no order in a status', async ({ openApp }) => {
  const { buyer } = await callControl('/orders', { status: 'paid' });
  const page = await openApp(buyer.email);
  await openTab(page, 'Siparişler');
  await page.getByRole('radio', { name: 'Kargoda' }).click();
  await expect(findText(page, 'durumunda sipariş yok')).toBeVisible();
  await saveScreenshot(page, 'orders-no-matches');
});

test('shipping and cancelling', async ({ openApp }) => {
  const createOrder = await createTradingPair();
  const page = await openSale(openApp, await createOrder('paid'));
  await pressButton(page, 'İptal et');
  await saveScreenshot(page, 'order-cancel');
  await pressButton(page, 'Vazgeç');

  await saveFallbackScreenshots(
    page,
    'order-shipment-quotes',
    /shipment-quotes$/,
    () => pressButton(page, 'Kargoya ver'),
  );
  await saveLoadedScreenshots(page, 'order-shipment');
  await callControl('/faults', {
    operation: 'create_shipment',
    fault: 'unavailable',
  });
  await pressButton(page, 'Etiketi oluştur');
  await expect(findText(page, 'Kargo firmasına ulaşılamadı')).toBeVisible();
  await saveScreenshot(page, 'order-shipment-failed');
});

test('a partial dispute, then the rating', async ({ openApp }) => {
  const createOrder = await createTradingPair();
  const order = await createOrder('delivered', {
    product__name: LONG_NAME,
    product__category: 'skin_care',
    product__form: 'pump',
  });
  const buyerPage = await openPurchase(openApp, order);
  await pressButton(buyerPage, 'Teslim aldım');
  await saveScreenshot(buyerPage, 'order-confirm');
  await pressButton(buyerPage, 'Vazgeç');

  await pressButton(buyerPage, 'Sorun bildir');
  await pressButton(buyerPage, 'Bildirimi gönder');
  await expect(findText(buyerPage, 'Bir neden seçin.')).toBeVisible();
  await saveScreenshot(buyerPage, 'report-problem-invalid');
  await buyerPage.getByRole('radio', { name: 'Hasarlı ürün' }).click();
  await buyerPage.getByRole('radio', { name: 'Yalnızca bazı ürünler' }).click();
  await buyerPage.getByLabel('Sorunlu adet: Vitanova').fill('1');
  await buyerPage.getByLabel('Açıklama').fill('Bir şişe kırık geldi.');
  await saveLoadedScreenshots(buyerPage, 'report-problem');
  await saveOfflineScreenshot(buyerPage, 'report-problem');
  await saveRefreshFailureScreenshot(buyerPage, 'report-problem', ORDER_PATH);
  await saveSubmissionScreenshots(
    buyerPage,
    'report-problem',
    /dispute$/,
    'Bildirimi gönder',
  );
  const photo = await buyerPage.screenshot({ type: 'jpeg' });
  const fileChooser = buyerPage.waitForEvent('filechooser');
  await pressButton(buyerPage, 'Galeri');
  await (
    await fileChooser
  ).setFiles({ name: 'koli.jpg', mimeType: 'image/jpeg', buffer: photo });
  await pressButton(buyerPage, 'Bildirimi gönder');
  await expectOrderStatus(buyerPage, 'İtiraz var');

  const sellerPage = await openSale(openApp, order);
  await pressButton(sellerPage, 'Yanıtla');
  await sellerPage.getByLabel('Yanıtınız').fill('Koliyi sağlam teslim ettik.');
  await saveLoadedScreenshots(sellerPage, 'answer-dispute');
  await saveOfflineScreenshot(sellerPage, 'answer-dispute');
  await saveRefreshFailureScreenshot(sellerPage, 'answer-dispute', ORDER_PATH);
  await saveSubmissionScreenshots(
    sellerPage,
    'answer-dispute',
    /dispute\/answer$/,
    'Yanıtı gönder',
  );
  await pressButton(sellerPage, 'Yanıtı gönder');
  await expect(findText(sellerPage, 'Satıcının yanıtı')).toBeVisible();
  await pressButton(sellerPage, 'Talebi kabul et');
  await saveScreenshot(sellerPage, 'order-accept-claim');
  await pressButton(sellerPage, 'İadeyi onayla');
  await expectOrderStatus(sellerPage, 'Kısmi iade');
  await findText(
    sellerPage,
    'Fatura ve teslimat adresi',
  ).scrollIntoViewIfNeeded();
  await saveScreenshot(sellerPage, 'order-selling-partial-refund');

  await buyerPage.getByRole('radio', { name: '4 yıldız' }).click();
  await saveLoadedScreenshots(buyerPage, 'order-rating');
  await pressButton(buyerPage, 'Puanı gönder');
  await expect(findText(buyerPage, 'Puanınız')).toBeVisible();
  await saveScreenshot(buyerPage, 'order-rated');
});

test('orders in English', async ({ openApp }) => {
  const seller = await callControl('/pharmacies', { member__language: 'en' });
  const buyer = await callControl('/pharmacies', { member__language: 'en' });
  const offer = await callControl('/offers', { seller_id: seller.id });
  const order = await callControl('/orders', {
    status: 'shipped',
    buyer_id: buyer.id,
    offer_id: offer.id,
  });

  const page = await openApp(buyer.email, { language: 'en' });
  await openTab(page, 'Orders');
  await saveLoadedScreenshots(page, 'orders-en');
  await openFromList(page, order);
  await saveLoadedScreenshots(page, 'order-en');
  await pressButton(page, 'Report problem');
  await expect(page.getByLabel('Description')).toBeVisible();
  await saveScreenshot(page, 'report-problem-en');
});

test('answering a dispute in English', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'disputed' });
  const page = await openApp(order.seller.email, { language: 'en' });
  await openTab(page, 'Orders');
  await page.getByRole('tab', { name: 'Selling' }).first().click();
  await openFromList(page, order);
  await saveLoadedScreenshots(page, 'order-disputed-en');
  await pressButton(page, 'Answer');
  await expect(page.getByLabel('Your answer')).toBeVisible();
  await saveScreenshot(page, 'answer-dispute-en');
  await pressButton(page, 'Send answer');
  await expect(findText(page, 'Write your answer.')).toBeVisible();
  await saveScreenshot(page, 'answer-dispute-invalid-en');
});
