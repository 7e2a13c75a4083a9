const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('./support/fixtures');
const { callControl, createApiClient } = require('./support/server');
const {
  createThread,
  sendMessage,
  submitMessage,
} = require('./support/threads');

const createStaffClient = async () =>
  createApiClient((await callControl('/staff')).email);

/** Opens the Support tab of a new member who has one thread. */
const openAppWithThread = async openApp => {
  const { email } = await callControl('/pharmacies');
  const callApi = await createApiClient(email);
  const thread = await createThread(callApi, 'Kargom gelmedi.');
  const page = await openApp(email);
  await openTab(page, 'Destek');
  return { page, callApi, thread };
};

test('a member asks about an order and sees the reply live', async ({
  openApp,
}) => {
  const { buyer, number } = await callControl('/orders', { status: 'paid' });
  const page = await openApp(buyer.email);
  await openTab(page, 'Destek');
  await pressButton(page, 'Yeni talep');
  await pressButton(page, 'Sipariş ekle');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sipariş \d/ })
    .click();
  await submitMessage(page, 'Faturam nerede?');
  await expect(findText(page, 'Mesajınız bize ulaştı')).toBeVisible();

  const staffPage = await openApp((await callControl('/staff')).email);
  await openTab(staffPage, 'Destek');
  await staffPage.getByRole('searchbox').fill(String(number));
  await pressButton(staffPage, buyer.name);
  await submitMessage(staffPage, 'Faturanız kolinin içinde.');

  await expect(findText(page, 'Faturanız kolinin içinde.')).toBeVisible();
});

test('a pressed system notification opens the thread and clears the badge', async ({
  openApp,
}) => {
  const { page, callApi, thread } = await openAppWithThread(openApp);
  await expect(findText(page, 'Yanıt bekliyor')).toBeVisible();
  await sendMessage(await createStaffClient(), thread, 'Kargonuz yolda.');
  await expect(page.getByRole('tab', { name: 'Destek, 1' })).toBeVisible();
  await page.waitForFunction(() => window.systemNotifications.length === 1);

  await page.evaluate(() => window.systemNotifications[0].press());

  await expect(findText(page, 'Raftan Destek')).toBeVisible();
  await expect
    .poll(() => callApi('GET', '/threads/unread-count'))
    .toEqual({ unread_count: 0 });
});

test('a message that failed is delivered by sending it again', async ({
  openApp,
}) => {
  const { page, callApi, thread } = await openAppWithThread(openApp);
  await pressButton(page, 'Kargom gelmedi.');
  await page.route('**/messages', route => route.abort(), { times: 1 });
  await submitMessage(page, 'Takip numarası da yok.');

  await pressButton(page, 'Yeniden gönder');

  await expect
    .poll(async () =>
      (await callApi('GET', `/threads/${thread.id}/messages`)).items.map(
        item => item.body,
      ),
    )
    .toEqual(['Takip numarası da yok.', 'Kargom gelmedi.']);
});

test('scrolling up loads older messages', async ({ openApp }) => {
  const { page, thread } = await openAppWithThread(openApp);
  const callAsStaff = await createStaffClient();
  for (let index = 1; index <= 35; index++) {
    await sendMessage(callAsStaff, thread, `Yanıt ${index}.`);
  }
  await pressButton(page, 'Kargom gelmedi.');
  await findText(page, 'Raftan Destek').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(findText(page, 'Yanıt 1.')).toBeVisible({ timeout: 200 });
  }).toPass();
});

test('a closed thread can be reopened', async ({ openApp }) => {
  const { page } = await openAppWithThread(openApp);
  await pressButton(page, 'Kargom gelmedi.');
  await pressButton(page, 'Talebi kapat');

  await pressButton(page, 'Yeniden aç');

  await expect(page.getByRole('textbox', { name: 'Mesajınız' })).toBeVisible();
});
