import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createId } from '../../../../test/factories/common';
import {
  buildListing,
  buildListingPage,
} from '../../../../test/factories/listings';
import api from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const openSellingTab = listings => {
  api.reply('GET /listings', buildListingPage(listings));
  return renderApp({ screenName: 'Tabs', params: { screen: 'Selling' } });
};

const selectListing = async listing => {
  api.reply('GET /listings', buildListingPage([listing]));
  const adapters = await renderApp({ screenName: 'ListingSelection' });
  fireEvent.press(await screen.findByRole('checkbox'));
  return adapters;
};

test('a seller without listings is invited to create one', async () => {
  await openSellingTab([]);

  expect(await screen.findByText('Henüz ilanınız yok')).toBeVisible();
});

test('a listing that the seller did not pause says why it is paused', async () => {
  await openSellingTab([
    buildListing({ status: 'paused', pause_reason: 'order_cancelled' }),
  ]);

  expect(await screen.findByText(/Bir sipariş iptal edildi/)).toBeVisible();
});

test('a status chip filters the list', async () => {
  await openSellingTab([buildListing(), buildListing({ status: 'draft' })]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Taslak 1' }));

  await waitFor(() =>
    expect(api.listRequests('GET /listings').pop().params.status).toBe('draft'),
  );
});

test("an uncached filter offline does not show the previous filter's listings", async () => {
  const { network } = await openSellingTab([
    buildListing(),
    buildListing({ status: 'draft' }),
  ]);
  const draftChip = await screen.findByRole('radio', { name: 'Taslak 1' });
  await act(async () => network.setOnline(false));

  await act(async () => fireEvent.press(draftChip));

  expect(screen.queryAllByRole('button', { name: /^İşlemler:/ })).toEqual([]);
});

test('the confirmation of a deletion replaces the menu', async () => {
  await openSellingTab([buildListing()]);
  fireEvent.press(await screen.findByRole('button', { name: /^İşlemler:/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Sil' }));

  expect(screen.queryByRole('button', { name: 'Düzenle' })).toBeNull();
});

test('changing the filter clears the selection', async () => {
  await selectListing(buildListing());

  fireEvent.press(screen.getByRole('radio', { name: 'Yayında 1' }));

  expect(await screen.findByRole('button', { name: 'Sil' })).toBeDisabled();
});

test('a bulk action lists what it skipped, with the reason', async () => {
  const listing = buildListing();
  api.reply('POST /listings/price-changes', {
    applied_count: 0,
    refusals: [
      { offer_id: listing.id, product_name: 'Damla', message: 'Taban fiyat.' },
    ],
  });
  await selectListing(listing);
  fireEvent.press(screen.getByRole('button', { name: 'Fiyat değiştir' }));
  fireEvent.changeText(screen.getByLabelText('Oran (%)'), '50');

  fireEvent.press(screen.getByRole('button', { name: 'Uygula' }));

  expect(await screen.findByText('Taban fiyat.')).toBeVisible();
});

test('selecting all reaches more listings than one request takes', async () => {
  const offerIds = Array.from({ length: 1001 }, () => createId());
  api.reply('GET /listings', buildListingPage([buildListing()]));
  api.reply('GET /listings/ids', { offer_ids: offerIds });
  api.replyWith('POST /listings/price-changes', ({ body }) => [
    200,
    { applied_count: body.offer_ids.length, refusals: [] },
  ]);
  await renderApp({ screenName: 'ListingSelection' });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Tümünü seç', disabled: false }),
  );
  await screen.findByText(/1001/);
  fireEvent.press(screen.getByRole('button', { name: 'Fiyat değiştir' }));
  fireEvent.changeText(screen.getByLabelText('Oran (%)'), '10');

  fireEvent.press(screen.getByRole('button', { name: 'Uygula' }));

  await waitFor(() =>
    expect(
      api
        .listRequests('POST /listings/price-changes')
        .flatMap(request => request.body.offer_ids),
    ).toEqual(offerIds),
  );
});

test('publishing a draft from its menu asks for the notification permission', async () => {
  api.reply('PATCH /offers/{offer_id}', buildListing());
  const { notifications } = await openSellingTab([
    buildListing({ status: 'draft' }),
  ]);
  fireEvent.press(await screen.findByRole('button', { name: /^İşlemler/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Yayınla' }));

  await waitFor(() =>
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1),
  );
});

test('resuming several listings asks for the notification permission', async () => {
  api.reply('POST /listings/status-changes', {
    applied_count: 1,
    refusals: [],
  });
  const { notifications } = await selectListing(
    buildListing({ status: 'paused' }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Yayına al' }));

  fireEvent.press(
    within(screen.getByLabelText('1 ilan yayına alınsın mı?')).getByRole(
      'button',
      { name: 'Yayına al' },
    ),
  );

  await waitFor(() =>
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1),
  );
});

test('Select all is disabled when no listing matches', async () => {
  api.reply('GET /listings', buildListingPage([]));

  await renderApp({ screenName: 'ListingSelection' });

  await screen.findByText('Eşleşen ilan yok');
  expect(screen.getByRole('button', { name: 'Tümünü seç' })).toBeDisabled();
});
