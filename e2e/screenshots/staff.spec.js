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
const { expandItem, openConsole } = require('../support/staff');

const LONG_PRODUCT_NAME =
  'Dermalis Hassas ve Çok Kuru Ciltler İçin Parfümsüz Seramid ve Hyalüronik Asit İçeren Yoğun Onarıcı Yüz, El ve Vücut Bakım Kremi Ekonomik Aile Boyu Paket 1000 ml';

// [tab, list route, screenshot name]
const QUEUES = [
  [/^(Başvurular|Applications)/, 'applications', 'staff-applications'],
  [/^(İtirazlar|Disputes)/, 'disputes', 'staff-disputes'],
  [/^IBAN/, 'iban-changes', 'staff-iban'],
  [/^(Ürünler|Products)/, 'pending-products', 'staff-products'],
  [/^(Ödemeler|Transfers)/, 'failed-transfers', 'staff-transfers'],
];

const saveSheetScreenshots = async (page, buttonName, name) => {
  await pressButton(page, buttonName);
  await saveLoadedScreenshots(page, name);
  await pressButton(page, 'Vazgeç');
};

const waitUntilActivated = page =>
  expect(page.getByRole('button', { disabled: true })).toHaveCount(0);

const openMember = async (page, searchText, name) => {
  await page.getByRole('searchbox').fill(searchText);
  await expect(page.getByRole('button', { name })).toHaveCount(1);
  await pressButton(page, name);
};

test('the queues in every state', async ({ openApp }) => {
  const page = await openConsole(openApp);
  for (const [tab, listName, name] of QUEUES) {
    await saveQueryStateScreenshots(
      page,
      name,
      new RegExp(`^/staff/${listName}$`),
      async () => {
        await page.reload();
        await openTab(page, tab);
      },
    );
    await waitUntilActivated(page);
    await saveLoadedScreenshots(page, name);
  }
});

test('the empty queues', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await page.route(
    url => url.pathname.startsWith('/staff/'),
    route => route.fulfill({ json: { items: [], next_cursor: null } }),
  );
  await page.reload();
  for (const [tab, , name] of QUEUES) {
    await openTab(page, tab);
    await expect(findText(page, 'Yenisi geldiğinde')).toBeVisible();
    await saveScreenshot(page, `${name}-empty`);
  }
});

test('flags and decision sheets', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await expandItem(page, 'Güneş Eczanesi');
  await pressButton(page, 'Reddet');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Reddet' })
    .click();
  await expect(findText(page, 'Bir gerekçe seçin')).toBeVisible();
  await saveScreenshot(page, 'staff-reject-invalid');
  await page.getByRole('radio', { name: 'Belge okunmuyor' }).click();
  await saveLoadedScreenshots(page, 'staff-reject');
  await page.getByLabel('Gerekçe').fill('Belgenin arka yüzü eksik.');
  await pressButton(page, 'Vazgeç');
  await saveScreenshot(page, 'staff-reject-discard');
  await pressButton(page, 'Sil ve çık');
  await saveScreenshot(page, 'staff-application-flagged');
  await page.getByRole('searchbox').fill('bulunmayan');
  await expect(findText(page, 'Eşleşen kayıt yok')).toBeVisible();
  await saveScreenshot(page, 'staff-applications-no-matches');

  await openTab(page, /^İtirazlar/);
  await saveSheetScreenshots(page, 'Kısmi iade', 'staff-partial-refund');
  await saveSheetScreenshots(page, 'Tam iade', 'staff-refund');
  await saveSheetScreenshots(page, 'Satıcıya öde', 'staff-release');

  await openTab(page, /^IBAN/);
  await saveSheetScreenshots(page, 'Reddet', 'staff-reject-iban');

  await openTab(page, /^Destek/);
  await saveLoadedScreenshots(page, 'staff-support');

  await openTab(page, /^Ürünler/);
  await saveSheetScreenshots(page, 'Bilgileri düzelt', 'staff-correct-product');
  await saveSheetScreenshots(page, 'Kısıtla', 'staff-restrict-product');
});

test('look-up', async ({ openApp }) => {
  await callControl('/offers', {
    product__name: LONG_PRODUCT_NAME,
    product__category: 'skin_care',
    status: 'draft',
  });
  const page = await openConsole(openApp);
  await saveQueryStateScreenshots(
    page,
    'staff-lookup',
    /^\/staff\/members$/,
    () => pressButton(page, 'Üye veya ürün ara'),
  );
  await saveQueryStateScreenshots(
    page,
    'staff-member',
    /^\/staff\/members\/[^/]+$/,
    () => openMember(page, 'seller@raftan.example', 'Kordon Eczanesi'),
  );
  await saveSheetScreenshots(page, 'Askıya al', 'staff-suspend');
  await pressButton(page, 'Geri');
  await openMember(page, 'meric', 'Meriç Eczanesi');
  await saveLoadedScreenshots(page, 'staff-member-suspended');
  await findText(page, 'Başvuru onaylandı').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'staff-member-history');
  await saveSheetScreenshots(page, 'Üyeliği aç', 'staff-reinstate');
  await pressButton(page, 'Geri');

  await page.getByRole('searchbox').fill('bulunmayan');
  await expect(findText(page, 'Eşleşen kayıt yok')).toBeVisible();
  await saveScreenshot(page, 'staff-lookup-empty');
  await page.getByRole('searchbox').fill('');
  await page.getByRole('tab', { name: 'Ürünler', exact: true }).click();
  await expect(findText(page, 'Bir ürün arayın')).toBeVisible();
  await saveScreenshot(page, 'staff-product-lookup-empty');
  await saveFallbackScreenshots(
    page,
    'staff-product-lookup',
    /^\/staff\/products$/,
    () => page.getByRole('searchbox').fill('dermalis krem'),
  );
  await expandItem(page, LONG_PRODUCT_NAME);
  await saveLoadedScreenshots(page, 'staff-product-lookup');
  await pressButton(page, 'Bilgileri düzelt');
  await saveLoadedScreenshots(page, 'staff-correct-product-long-name');
  await page.getByRole('textbox', { name: 'Ürün adı' }).clear();
  await pressButton(page, 'Kaydet');
  await expect(findText(page, 'Ürün adını yazın')).toBeVisible();
  await saveScreenshot(page, 'staff-correct-product-invalid');
});

test('a change of pharmacy details', async ({ openApp }) => {
  const page = await openConsole(openApp);
  await callControl('/offers', {
    seller__name: 'Yakamoz Eczanesi',
    status: 'draft',
  });
  await pressButton(page, 'Üye veya ürün ara');
  await openMember(page, 'yakamoz', 'Yakamoz Eczanesi');
  await pressButton(page, 'Düzenle');
  await saveLoadedScreenshots(page, 'staff-correct-pharmacy');
  await saveOfflineScreenshot(page, 'staff-correct-pharmacy');

  await page.getByLabel('Telefon', { exact: true }).fill('0555 000 00 42');
  await page
    .getByLabel('Açık adres')
    .fill('Örnek Mahallesi, Liman Caddesi No: 12');
  await pressButton(page, 'Kaydet');
  await expect(findText(page, 'neden değiştiğini yazın')).toBeInViewport();
  await saveScreenshot(page, 'staff-correct-pharmacy-invalid');

  await page.getByLabel('Gerekçe').fill('Eczane taşındı.');
  await pressButton(page, 'Kaydet');
  await findText(page, 'Açık adres:').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'staff-member-corrected');
});

test('details that another agent changed', async ({ openApp }) => {
  const { member_id: memberId } = await callControl('/pharmacies', {
    name: 'Poyraz Eczanesi',
    member__email: 'mehmet.abdurrahmanoglu@poyraz.eczanesi.example',
  });
  const page = await openConsole(openApp);
  await pressButton(page, 'Üye veya ürün ara');
  await openMember(page, 'poyraz', 'Poyraz Eczanesi');
  await saveLoadedScreenshots(
    page,
    'staff-member-long-email',
    findText(page, 'abdurrahmanoglu'),
  );
  await pressButton(page, 'Düzenle');
  await page.getByLabel('Telefon', { exact: true }).fill('0555 000 00 43');
  await page.getByLabel('Gerekçe').fill('Numara değişti.');

  const sendAsStaff = await createApiClient('staff@raftan.example');
  const memberPath = `/staff/members/${memberId}`;
  const { record, version } = await sendAsStaff('GET', memberPath);
  const { name, phone, city, district } = record.pharmacy;
  await sendAsStaff('PUT', `${memberPath}/pharmacy`, {
    name,
    phone,
    city,
    district,
    address: 'Örnek Mahallesi, Fener Sokak No: 3',
    reason: 'Eczane taşındı.',
    version,
  });
  await expect(findText(page, 'başka bir yetkili')).toBeVisible();
  await saveLoadedScreenshots(page, 'staff-correct-pharmacy-conflict');
});

test('the console in English', async ({ openApp }) => {
  const page = await openConsole(openApp, { language: 'en' });
  for (const [tab, , name] of QUEUES) {
    await openTab(page, tab);
    await expect(page.getByRole('heading')).toHaveCount(2);
    await waitUntilActivated(page);
    await saveScreenshot(page, `${name}-en`);
  }
  await openTab(page, /^Support/);
  await saveLoadedScreenshots(page, 'support-inbox-en');
  await pressButton(page, 'Find a member or product');
  await saveLoadedScreenshots(page, 'staff-lookup-en');
  await openMember(page, 'meric', 'Meriç Eczanesi');
  await expect(findText(page, 'Application approved')).toBeVisible();
  await saveScreenshot(page, 'staff-member-en');
  await pressButton(page, 'Edit');
  await expect(findText(page, 'New orders use these details')).toBeVisible();
  await saveScreenshot(page, 'staff-correct-pharmacy-en');
});
