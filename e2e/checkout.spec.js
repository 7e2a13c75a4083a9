const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('./support/fixtures');
const {
  createCartLine,
  createUnpaidOrder,
  findCardPage,
  openCardPage,
  submitCardPage,
} = require('./support/orders');

test('a typed quantity is what the card page charges', async ({ openApp }) => {
  const { buyer } = await createCartLine();
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');

  await page.getByLabel(/^Adet:/).clear();
  await page.getByLabel(/^Adet:/).pressSequentially('49');
  await openCardPage(page);

  await expect(findCardPage(page).getByText('₺4.219,90')).toBeVisible();
});

test('one payment for two sellers opens Orders with both', async ({
  openApp,
}) => {
  const { buyer } = await createCartLine();
  await createCartLine({ buyer });
  const page = await openApp(buyer.email);
  await openCardPage(page);

  await submitCardPage(page, 'Onay');

  await expect(
    page.getByRole('button', { name: /Sipariş \d.*Ödendi/ }),
  ).toHaveCount(2);
});

test('a refused payment shows the reason and can be repeated', async ({
  openApp,
}) => {
  const { buyer } = await createCartLine();
  const page = await openApp(buyer.email);
  await openCardPage(page);

  await submitCardPage(page, 'Ret: limit yetersiz');
  await expect(findText(page, 'Kart limiti yetersiz.')).toBeVisible();
  await pressButton(page, 'Yeniden öde');
  await submitCardPage(page, 'Onay');

  await expect(findText(page, '₺904,90 güvende.')).toBeVisible();
});

test('polling finds a payment whose callback was lost', async ({ openApp }) => {
  const { buyer } = await createCartLine();
  const page = await openApp(buyer.email);
  await openCardPage(page);

  await submitCardPage(page, 'Onay, bildirim kaybolur');

  await expect(findText(page, '₺904,90 güvende.')).toBeVisible();
});

test('a payment resumes after the app was closed', async ({ openApp }) => {
  const { buyer } = await createCartLine();
  const page = await openApp(buyer.email);
  await openCardPage(page);

  await page.reload();
  await openTab(page, 'Sepet');
  await pressButton(page, 'Ödemeye devam et');
  await pressButton(page, 'Kartla öde');
  await submitCardPage(page, 'Onay');

  await expect(findText(page, '₺904,90 güvende.')).toBeVisible();
});

test('an abandoned payment returns to an editable cart', async ({
  openApp,
}) => {
  const { buyer } = await createUnpaidOrder();
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');
  await pressButton(page, 'Ödemeye devam et');

  await pressButton(page, 'Ödemeyi iptal et');
  await pressButton(page, 'Evet, iptal et');

  await expect(page.getByLabel(/^Adet:/)).toHaveValue('10');
});
