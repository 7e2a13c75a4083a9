const {
  expect,
  findText,
  openTab,
  pressButton,
  test,
} = require('../support/fixtures');
const {
  changeOffer,
  createCartLine,
  findCardPage,
} = require('../support/orders');

test('check 5: a changed price must be accepted before payment', async ({
  openApp,
}) => {
  const { buyer, seller, offer } = await createCartLine({ qty: 10 });
  const page = await openApp(buyer.email);
  await openTab(page, 'Sepet');
  await expect(findText(page, '₺85,00 / adet')).toBeVisible();

  await changeOffer(seller, offer, {
    tiers: [{ min_qty: 10, unit_price_kurus: 9000 }],
  });
  await pressButton(page, 'Ödemeye geç');

  await expect(findText(page, 'Sepetinizde değişiklik var')).toBeVisible();
  await expect(findText(page, '₺85,00 → ₺90,00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Kartla öde' })).toBeDisabled();

  await pressButton(page, 'Değişiklikleri kabul et');
  await pressButton(page, 'Kartla öde');
  await expect(findCardPage(page).getByText('₺954,90')).toBeVisible();
});
