const { expect, findText, test } = require('../support/fixtures');
const { callControl, createApiClient } = require('../support/server');

test('check 1: a pending applicant sees the waiting screen and no prices', async ({
  openApp,
}) => {
  await callControl('/offers');
  const { email } = await callControl('/pharmacies', {
    member__status: 'pending',
  });

  const page = await openApp(email);

  await expect(findText(page, 'Başvurunuz inceleniyor')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByText('₺')).toHaveCount(0);
  const callApi = await createApiClient(email);
  await expect(callApi('GET', '/offers')).rejects.toThrow('returned 403');
});
