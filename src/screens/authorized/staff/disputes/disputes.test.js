import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../../test/factories/common';
import {
  buildAgent,
  buildDisputeReview,
} from '../../../../../test/factories/staff';
import api from '../../../../../test/inMemoryApi';
import { renderApp } from '../../../../../test/renderApp';

const RELEASE_ROUTE = 'POST /staff/disputes/{order_id}/release';

const openResolutionSheet = async outcomeLabel => {
  const dispute = buildDisputeReview();
  api.reply('GET /staff/disputes', buildPage([dispute]));
  api.reply(RELEASE_ROUTE);
  await renderApp({ member: buildAgent() });
  fireEvent.press(screen.getByRole('tab', { name: 'İtirazlar' }));
  fireEvent.press(await screen.findByRole('button', { name: outcomeLabel }));
  return dispute;
};

const confirmResolution = () => {
  fireEvent.changeText(screen.getByLabelText('Gerekçe'), 'İncelendi.');
  fireEvent.press(screen.getByRole('button', { name: 'Kararı uygula' }));
};

const typeRefundedUnits = text =>
  fireEvent.changeText(screen.getByLabelText(/^İade adedi/), text);

test('a full refund says how much the buyer gets', async () => {
  await openResolutionSheet('Tam iade');

  expect(screen.getByText(/Kargo dahil ₺4.229,90/)).toBeVisible();
});

test("a partial refund starts from the buyer's claim", async () => {
  const { order } = await openResolutionSheet('Kısmi iade');

  confirmResolution();

  await screen.findByText('Kısmi iade ve ödeme planlandı');
  expect(api.listRequests(RELEASE_ROUTE)[0].body.refunded_quantities).toEqual({
    [order.lines[0].id]: 2,
  });
});

test('the refund follows the selected units', async () => {
  await openResolutionSheet('Kısmi iade');

  typeRefundedUnits('3');

  expect(screen.getByText('₺255,00')).toBeVisible();
});

test.each(['0', '49'])(
  'a partial refund of %s units is explained',
  async text => {
    await openResolutionSheet('Kısmi iade');

    typeRefundedUnits(text);

    expect(screen.getByText(/En az bir adet seçin/)).toBeVisible();
  },
);

test('a release refunds none of the claimed units', async () => {
  await openResolutionSheet('Satıcıya öde');

  confirmResolution();

  await screen.findByText('Satıcının ödemesi planlandı');
  expect(api.listRequests(RELEASE_ROUTE)[0].body).toEqual({
    version: 'version-1',
    reason: 'İncelendi.',
  });
});
