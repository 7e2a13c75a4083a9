const {
  fillApplication,
  fillField,
  LICENSE_FILE,
  pickLicenseFile,
} = require('./support/application');
const { expect, findText, pressButton, test } = require('./support/fixtures');
const { callControl, listMail, readLatestCode } = require('./support/server');

const openNewApplication = async openApp =>
  openApp((await callControl('/members')).email);

const openProfile = async (openApp, overrides) => {
  const { email } = await callControl('/pharmacies', overrides);
  const page = await openApp(email);
  await pressButton(page, 'Profil');
  return { page, email };
};

test('a submitted application waits for review', async ({ openApp }) => {
  const page = await openNewApplication(openApp);
  await fillApplication(page);

  await pressButton(page, 'Başvuruyu gönder');

  await expect(findText(page, 'Başvurunuz inceleniyor')).toBeVisible();
  await expect(findText(page, '0555 000 11 22')).toBeVisible();
});

test('a renamed executable is refused beside the field', async ({
  openApp,
}) => {
  const page = await openNewApplication(openApp);

  await pickLicenseFile(page, { ...LICENSE_FILE, buffer: Buffer.from('MZ') });

  await expect(findText(page, 'içeriği PDF veya JPG değil')).toBeVisible();
});

test('a rejected application is corrected and resubmitted', async ({
  openApp,
}) => {
  const { email } = await callControl('/pharmacies', {
    member__status: 'rejected',
    member__reject_reason: 'Belge okunmuyor.',
  });
  const page = await openApp(email);
  await pressButton(page, 'Başvuruyu düzelt');
  await page.getByRole('checkbox').click();
  await fillField(page, 'Eczane adı', 'Düzeltilmiş Eczanesi');

  await test.step('the form scrolls to the missing document', async () => {
    await pressButton(page, 'Yeniden gönder');
    await expect(findText(page, 'Ruhsatınızı PDF veya JPG')).toBeInViewport();
  });
  await pickLicenseFile(page);
  await pressButton(page, /dosyasını görüntüle/);
  await pressButton(page, 'Geri');
  await pressButton(page, 'Yeniden gönder');

  await expect(findText(page, 'Başvurunuz inceleniyor')).toBeVisible();
  await expect(findText(page, 'Düzeltilmiş Eczanesi')).toBeVisible();
});

test('an IBAN change is confirmed by code and announced by e-mail', async ({
  openApp,
}) => {
  const { page, email } = await openProfile(openApp);
  await pressButton(page, 'Değiştir');
  await fillField(page, 'Yeni IBAN', 'tr59 9999 8012 3456 7890 1234 56');
  await pressButton(page, 'Onay kodu gönder');
  await expect(findText(page, 'E-postanıza bakın')).toBeVisible();

  await fillField(page, '6 haneli kod', await readLatestCode(email));

  await expect(findText(page, 'Yeni IBAN inceleniyor')).toBeVisible();
  await expect
    .poll(async () => (await listMail(email))[0].body)
    .toContain('sonu 3456 olan IBAN');
});

test('the language persists across a restart', async ({ openApp }) => {
  const { page } = await openProfile(openApp, { member__status: 'pending' });
  await pressButton(page, /^Dil/);
  const saved = page.waitForResponse(
    response => response.request().method() === 'PATCH',
  );
  await page.getByRole('radio', { name: 'English' }).click();
  await saved;

  await page.reload();

  await expect(findText(page, 'Your application is in review')).toBeVisible();
});

test('deleting the account leads to Welcome', async ({ openApp }) => {
  const { page } = await openProfile(openApp);
  await pressButton(page, 'Hesabı sil');
  await pressButton(page, 'Hesabımı sil');

  await pressButton(page, 'Kalıcı olarak sil');

  await expect(findText(page, 'Hoş geldiniz')).toBeVisible();
});
