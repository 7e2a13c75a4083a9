import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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
  await renderApp({ screenName: 'ListingSelection' });
  fireEvent.press(await screen.findByRole('checkbox'));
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
