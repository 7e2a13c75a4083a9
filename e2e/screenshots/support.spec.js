const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const {
  saveFallbackScreenshots,
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveScreenshot,
} = require('../support/screenshots');
const { callControl, createApiClient } = require('../support/server');
const {
  createThread,
  sendMessage,
  submitMessage,
} = require('../support/threads');

const ORDER_QUESTION =
  'Kargo üç gündür aktarma merkezinde görünüyor, yardımcı olur musunuz?';

/** Creates a buyer with a closed, a waiting and an answered thread. */
const createConversations = async (language = 'tr') => {
  const buyer = await callControl('/pharmacies', {
    name: 'Ihlamur Eczanesi',
    member__language: language,
  });
  const order = await callControl('/orders', {
    status: 'shipped',
    buyer_id: buyer.id,
  });
  await callControl('/orders', { status: 'confirmed', buyer_id: buyer.id });
  const staffEmail = (await callControl('/staff')).email;
  const client = await createApiClient(buyer.email, language);
  const staff = await createApiClient(staffEmail);

  const closedThread = await createThread(
    client,
    'IBAN değişikliği ne kadar sürer?',
  );
  await sendMessage(staff, closedThread, 'Yeni IBAN’ınız onaylandı.');
  await client('PATCH', `/threads/${closedThread.id}`, { status: 'closed' });
  await createThread(client, 'Komisyon faturasını nereden indirebilirim?');
  const thread = await createThread(client, ORDER_QUESTION, order.id);
  await sendMessage(staff, thread, 'Merhaba, hemen kargo firmasına soruyorum.');
  await sendMessage(client, thread, 'Teşekkürler, bekliyorum.');
  await sendMessage(
    staff,
    thread,
    'Koliniz yarın sabah dağıtıma çıkacak. Siz onaylayana kadar ödemeniz güvende.',
  );
  return { email: buyer.email, staffEmail };
};

test('support threads in Turkish', async ({ openApp }) => {
  const page = await openApp((await createConversations()).email);
  await saveQueryStateScreenshots(page, 'threads', /^\/threads$/, () =>
    openTab(page, 'Destek'),
  );
  await saveQueryStateScreenshots(
    page,
    'thread',
    /^\/threads\/.+\/messages$/,
    () => pressButton(page, ORDER_QUESTION),
  );

  await page.route('**/messages', route => route.abort());
  await submitMessage(page, 'Çok teşekkür ederim.');
  await expect(findText(page, 'Gönderilemedi')).toBeVisible();
  await saveScreenshot(page, 'thread-unsent');
  await pressButton(page, 'Talebi kapat');
  await pressButton(page, 'Sil');
  await expect(findText(page, 'Bu talep kapatıldı.')).toBeVisible();
  await saveScreenshot(page, 'thread-closed');

  await pressButton(page, 'Geri');
  await pressButton(page, 'Yeni talep');
  await pressButton(page, 'Gönder');
  await saveScreenshot(page, 'new-thread-invalid');
  await page
    .getByRole('textbox', { name: 'Mesajınız' })
    .fill('Faturayı kolide bulamadım.');
  await pressButton(page, 'Sipariş ekle');
  await saveLoadedScreenshots(page, 'new-thread-order-picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sipariş \d/ })
    .first()
    .click();
  await expect(findText(page, 'İlgili sipariş')).toBeHidden();
  await saveLoadedScreenshots(page, 'new-thread');
  await saveOfflineScreenshot(page, 'new-thread');
});

test('notification inbox in Turkish', async ({ openApp }) => {
  const page = await openApp((await createConversations()).email);
  await saveQueryStateScreenshots(
    page,
    'notifications',
    /^\/notifications$/,
    () => pressButton(page, 'Bildirimler'),
  );
});

test('empty support and notification lists', async ({ openApp }) => {
  const page = await openApp((await callControl('/pharmacies')).email);
  await pressButton(page, 'Bildirimler');
  await expect(findText(page, 'Henüz bildirim yok')).toBeVisible();
  await saveScreenshot(page, 'notifications-empty');
  await page.getByRole('button', { name: 'Geri' }).first().click();
  await openTab(page, 'Destek');
  await expect(findText(page, 'Nasıl yardımcı olabiliriz?')).toBeVisible();
  await saveScreenshot(page, 'threads-empty');
  await page.getByRole('button', { name: 'Yeni talep' }).first().click();
  await saveFallbackScreenshots(
    page,
    'new-thread-order-picker',
    /^\/orders$/,
    () => pressButton(page, 'Sipariş ekle'),
  );
  await saveLoadedScreenshots(page, 'new-thread-order-picker-empty');
});

test('support and notifications in English', async ({ openApp }) => {
  const page = await openApp((await createConversations('en')).email, {
    language: 'en',
  });
  await pressButton(page, 'Notifications');
  await saveLoadedScreenshots(page, 'notifications-en');
  await pressButton(page, 'Koliniz yarın');
  await expect(findText(page, 'Today')).toBeVisible();
  await saveScreenshot(page, 'thread-en');
  await page.reload();
  await openTab(page, 'Support');
  await saveLoadedScreenshots(page, 'threads-en');
  await pressButton(page, 'New request');
  await saveLoadedScreenshots(page, 'new-thread-en');
});

test('support inbox of staff', async ({ openApp }) => {
  const page = await openApp((await createConversations()).staffEmail);
  await saveQueryStateScreenshots(
    page,
    'support-inbox',
    /^\/staff\/threads$/,
    () => openTab(page, 'Destek'),
  );
  await page.getByRole('searchbox').fill('bulunmayan');
  await expect(findText(page, 'Başka bir sözcükle')).toBeVisible();
  await saveScreenshot(page, 'support-inbox-empty');
  await page.getByRole('searchbox').fill('');
  await page.getByRole('radio', { name: 'Yanıtlanan' }).click();
  await page.getByRole('button', { name: 'Koliniz yarın' }).first().click();
  await expect(findText(page, 'Bugün')).toBeVisible();
  await saveLoadedScreenshots(page, 'thread-staff');
});
