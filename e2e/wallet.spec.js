const { shareFile } = require('./support/files');
const { expect, findText, pressButton, test } = require('./support/fixtures');
const { callControl } = require('./support/server');
const { openWallet } = require('./support/wallet');

test('an open wallet shows the payout being sent', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'confirmed' });
  const page = await openApp(order.seller.email);
  await openWallet(page);
  await expect(findText(page, 'Planlandı')).toBeVisible();

  await callControl(`/orders/${order.id}/advance-time`, { days: 12 });

  await expect(
    page.getByRole('button', { name: /Gönderildi ₺3\.956,75/ }),
  ).toBeVisible();
});

test('a statement is shared as a workbook', async ({ openApp }) => {
  const order = await callControl('/orders', { status: 'paid' });
  const page = await openApp(order.buyer.email);
  await openWallet(page);
  await pressButton(page, 'Ekstre');
  await expect(findText(page, '₺4.229,90')).toBeVisible();

  const { name } = await shareFile(page, 'Excel dosyasını paylaş');

  expect(name).toMatch(/^raftan-ekstre-\d{4}-\d{2}\.xlsx$/);
});
