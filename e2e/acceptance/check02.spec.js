const { fillApplication } = require('../support/application');
const { expect, findText, pressButton, test } = require('../support/fixtures');
const { callControl, createApiClient } = require('../support/server');

test('check 2: an IBAN with a bad checksum shows an inline error and saves nothing', async ({
  openApp,
}) => {
  const { email } = await callControl('/members');
  const page = await openApp(email);
  await fillApplication(page, { iban: 'TR80 9999 9000 0000 0000 0000 02' });

  await pressButton(page, 'Başvuruyu gönder');

  await expect(page.getByRole('textbox', { name: 'IBAN' })).toBeFocused();
  await expect(findText(page, 'Bu IBAN geçerli değil')).toBeInViewport();
  const callApi = await createApiClient(email);
  expect((await callApi('GET', '/me')).pharmacy).toBeNull();
});
