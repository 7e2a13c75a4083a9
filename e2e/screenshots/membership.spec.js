const {
  fillApplication,
  fillField,
  pickLicenseFile,
} = require('../support/application');
const {
  expect,
  findText,
  pressButton,
  signInWithCode,
  test,
} = require('../support/fixtures');
const {
  holdRequests,
  saveLoadedScreenshots,
  saveOfflineScreenshot,
  saveQueryStateScreenshots,
  saveScreenshot,
  saveSubmissionScreenshots,
} = require('../support/screenshots');
const { callControl, readLatestCode } = require('../support/server');

const LONG_EMAIL = 'ayse.karaosmanoglu@buyukcekmece.eczanesi.example';
// A PNG of an empty frame is about 2 kB.
const MIN_RENDERED_PDF_BYTES = 8000;

const saveScreenshotAt = async (page, text, name) => {
  await findText(page, text).last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, name);
};

/** `format` is "jpeg" or "pdf". */
const drawSpecimenLicense = async (context, format = 'jpeg') => {
  const page = await context.newPage();
  await page.setViewportSize({ width: 595, height: 842 });
  await page.setContent(
    '<body style="border: 6px double; margin: 32px; padding: 240px 0; text-align: center">' +
      '<h1>Eczane Ruhsatnamesi</h1><h2>Moda Eczanesi</h2><p>Örnektir, geçerli değildir.</p>',
  );
  const buffer =
    format === 'pdf'
      ? await page.pdf({ format: 'A4' })
      : await page.screenshot({ type: 'jpeg' });
  await page.close();
  return buffer;
};

test('application form', async ({ openApp }) => {
  const page = await openApp((await callControl('/members')).email);
  await expect(findText(page, 'Raftan yalnızca eczacılara açık')).toBeVisible();
  await saveLoadedScreenshots(page, 'application');
  await saveOfflineScreenshot(page, 'application');
  await pressButton(page, 'Başvuruyu gönder');
  await expect(findText(page, 'Eczanenizin adını girin')).toBeVisible();
  await saveScreenshot(page, 'application-invalid');
  await saveScreenshotAt(page, 'Üyelik sözleşmesi', 'application-invalid-end');
  await page.getByRole('button', { name: 'İl', exact: true }).click();
  await saveScreenshot(page, 'application-provinces');
  await pressButton(page, 'Kapat');

  const buffer = await drawSpecimenLicense(page.context());
  const file = { name: 'Eczane ruhsatı.jpg', mimeType: 'image/jpeg', buffer };
  await page.route('**/uploads', async route => {
    await saveScreenshot(page, 'application-uploading');
    await route.continue();
  });
  await fillApplication(page, { file });
  await saveScreenshot(page, 'application-filled');
  await page.unrouteAll();
  await saveLoadedScreenshots(
    page,
    'application-iban',
    page.getByRole('textbox', { name: 'IBAN' }),
  );
  await saveQueryStateScreenshots(page, 'file-viewer', /^\/uploads\//, () =>
    pressButton(page, /dosyasını görüntüle/),
  );
  await pressButton(page, 'Yakınlaştır');
  await saveScreenshot(page, 'file-viewer-enlarged');
});

test('a PDF with a long name, after a failed upload', async ({ openApp }) => {
  const page = await openApp((await callControl('/members')).email);
  const failUploads = await holdRequests(page, /^\/uploads$/);
  failUploads();
  await pickLicenseFile(page, {
    name: 'Moda_Eczanesi_ruhsatname_taranmis_2027.pdf',
    mimeType: 'application/pdf',
    buffer: await drawSpecimenLicense(page.context(), 'pdf'),
  });
  await saveScreenshotAt(page, 'Yeniden yükle', 'application-upload-failed');
  await page.unrouteAll();
  await pressButton(page, 'Yeniden yükle');
  await pressButton(page, /dosyasını görüntüle/);

  // Chromium's viewer paints in another process, after the frame's load event.
  const waitUntilRendered = () =>
    expect
      .poll(async () => (await page.locator('iframe').screenshot()).length)
      .toBeGreaterThan(MIN_RENDERED_PDF_BYTES);
  await waitUntilRendered();
  await saveLoadedScreenshots(page, 'file-viewer-pdf');
});

test('an unreadable file', async ({ openApp }) => {
  const page = await openApp((await callControl('/members')).email);
  const buffer = await drawSpecimenLicense(page.context());
  await pickLicenseFile(page, {
    name: 'ruhsat.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await page.route('**/uploads/*', route =>
    route.fulfill({ contentType: 'image/jpeg', body: buffer.subarray(0, 16) }),
  );
  await pressButton(page, /dosyasını görüntüle/);
  await expect(findText(page, 'Bu dosya gösterilemiyor')).toBeVisible();
  await saveLoadedScreenshots(page, 'file-viewer-unreadable');
});

const START_SCREENS = [
  { name: 'application-pending', email: 'pending@raftan.example' },
  { name: 'application-rejected', email: 'rejected@raftan.example' },
  { name: 'suspension', email: 'suspended@raftan.example' },
];

START_SCREENS.forEach(({ name, email }) =>
  test(name, async ({ openApp }) => {
    const englishPage = await openApp(email, { language: 'en' });
    await expect(findText(englishPage, 'Write to our team')).toBeVisible();
    await saveScreenshot(englishPage, `${name}-en`);

    const page = await openApp(email);
    await expect(findText(page, 'Sorunuzu ekibimize yazın')).toBeVisible();
    await saveLoadedScreenshots(page, name);
    await saveOfflineScreenshot(page, name);
  }),
);

test('correcting an application', async ({ openApp }) => {
  const page = await openApp('rejected@raftan.example');
  await pressButton(page, 'Başvuruyu düzelt');
  await saveLoadedScreenshots(page, 'application-correction');
  await pressButton(page, 'Geri');
  await pressButton(page, 'Sorunuzu ekibimize yazın');
  await saveLoadedScreenshots(page, 'application-support');
});

test('application form and file viewer in English', async ({ openApp }) => {
  const page = await openApp('rejected@raftan.example', { language: 'en' });
  await pressButton(page, 'Correct the application');
  await saveLoadedScreenshots(page, 'application-en');
  await pressButton(page, /^Remove /);
  const buffer = await drawSpecimenLicense(page.context());
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Files');
  await (
    await fileChooser
  ).setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer });
  await pressButton(page, 'View licence.jpg');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await saveScreenshot(page, 'file-viewer-en');
});

test('orders of a suspended member', async ({ openApp }) => {
  const page = await openApp('suspended@raftan.example');
  await pressButton(page, /^Siparişler/);
  await saveLoadedScreenshots(page, 'suspension-orders');
});

test('profile and account deletion', async ({ openApp }) => {
  const page = await openApp('seller@raftan.example');
  await pressButton(page, 'Profil');
  await saveLoadedScreenshots(page, 'profile');
  await saveScreenshotAt(page, 'Üyelik sözleşmesi', 'profile-end');
  await saveOfflineScreenshot(page, 'profile');
  await pressButton(page, /^Dil /);
  await saveLoadedScreenshots(page, 'profile-language');
  await pressButton(page, 'Kapat');
  await pressButton(page, 'Çıkış yap');
  await saveScreenshot(page, 'profile-sign-out');
  await pressButton(page, 'Vazgeç');
  await saveQueryStateScreenshots(
    page,
    'account-deletion',
    /deletion-blockers/,
    () => pressButton(page, 'Hesabı sil'),
  );
});

test('IBAN change', async ({ openApp }) => {
  const { email } = await callControl('/pharmacies', {
    name: 'Çınar Eczanesi',
    member__email: LONG_EMAIL,
  });
  const page = await openApp(email);
  await pressButton(page, 'Profil');
  await saveLoadedScreenshots(page, 'profile-long-email');
  await pressButton(page, 'Değiştir');
  await fillField(page, 'Yeni IBAN', 'TR59 9999');
  await page.getByLabel('Yeni IBAN').blur();
  await expect(findText(page, 'IBAN, TR ile başlar')).toBeVisible();
  await saveScreenshot(page, 'iban-change-invalid');
  await fillField(page, 'Yeni IBAN', 'TR59 9999 8012 3456 7890 1234 56');
  await saveLoadedScreenshots(page, 'iban-change');
  await saveOfflineScreenshot(page, 'iban-change');
  await pressButton(page, 'Onay kodu gönder');
  await expect(findText(page, 'E-postanıza bakın')).toBeVisible();
  await saveLoadedScreenshots(page, 'iban-change-code');
  await saveOfflineScreenshot(page, 'iban-change-code');
  const code = await readLatestCode(email);
  await fillField(
    page,
    '6 haneli kod',
    code === '000000' ? '111111' : '000000',
  );
  await expect(findText(page, 'Kod hatalı')).toBeVisible();
  await saveScreenshot(page, 'iban-change-code-invalid');
  await fillField(page, '6 haneli kod', code);
  await saveScreenshotAt(page, 'Yeni IBAN inceleniyor', 'profile-iban-pending');
  await pressButton(page, 'Talebi geri çek');
  await saveLoadedScreenshots(page, 'profile-iban-withdraw');
  await saveSubmissionScreenshots(
    page,
    'profile-iban-withdraw',
    /iban/,
    /^Geri çek/,
  );
});

test('profile in English', async ({ openApp }) => {
  const { email } = await callControl('/pharmacies', {
    name: 'Çınar Eczanesi',
  });
  const page = await openApp(email, { language: 'en' });
  await pressButton(page, 'Profile');
  await saveScreenshot(page, 'profile-en');
  await pressButton(page, 'Delete account');
  await saveLoadedScreenshots(page, 'account-deletion-en');
  await pressButton(page, 'Delete my account');
  await saveScreenshot(page, 'account-deletion-confirm-en');
});

test('IBAN change in English', async ({ openApp }) => {
  const { email } = await callControl('/pharmacies');
  const page = await openApp(email, { language: 'en' });
  await pressButton(page, 'Profile');
  await pressButton(page, 'Change');
  await fillField(page, 'New IBAN', 'TR59 9999 8012 3456 7890 1234 56');
  await saveScreenshot(page, 'iban-change-en');
  await pressButton(page, 'Send confirmation code');
  await expect(page.getByLabel('6-digit code', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'iban-change-code-en');
});

test('staff profile', async ({ openApp }) => {
  const page = await openApp('staff@raftan.example');
  await pressButton(page, 'Profil');
  await saveScreenshot(page, 'profile-staff');
});

test('an account that fails to load', async ({ openApp }) => {
  const page = await openApp();
  const { email } = await callControl('/pharmacies');
  const failRequests = await holdRequests(page, /^\/me$/);
  await signInWithCode(page, email);
  await expect(
    page.getByRole('progressbar', { name: 'Yükleniyor' }),
  ).toBeVisible();
  await saveScreenshot(page, 'account-loading');
  failRequests();
  await expect(findText(page, 'Yüklenemedi')).toBeVisible();
  await saveLoadedScreenshots(page, 'account-failed');

  await pressButton(page, 'Çıkış yap');
  const signedOut = page.waitForResponse(
    response =>
      response.url().endsWith('/auth/sign-out') && response.status() === 204,
  );
  await pressButton(page, 'Evet, çık');
  await signedOut;
  await expect(findText(page, 'Hoş geldiniz')).toBeVisible();
});
