import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import {
  buildAttempt,
  buildCart,
  buildCheckout,
  buildCheckoutOrder,
} from '../../../../test/factories/cart';
import { getSocket } from '../../../../test/fakeSocket';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import navigationRef from '../../../navigation/navigationRef';

const GET_CHECKOUT = 'GET /checkouts/{checkout_id}';

const openReview = () => {
  api.reply('GET /cart', buildCart());
  return renderApp({ screenName: 'Checkout' });
};

const openCardPage = async checkout => {
  api.reply('POST /orders', checkout, 201);
  api.reply(GET_CHECKOUT, checkout);
  await openReview();
  await pressButton('Kartla öde');
  return screen.findByTestId('hosted-page');
};

const resumeCheckout = checkout => {
  const { status, orders, attempt, ...summary } = checkout;
  api.reply('GET /cart', buildCart(undefined, { open_checkout: summary }));
  api.reply(GET_CHECKOUT, checkout);
  return renderApp({ screenName: 'Checkout' });
};

const reportChange = checkout => {
  api.reply(GET_CHECKOUT, checkout);
  act(() => getSocket().emit('changed', { resource: 'checkout' }));
};

const waitForRoute = route =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

test('paying sends the total on screen', async () => {
  await openCardPage(buildCheckout());

  expect(api.listRequests('POST /orders')[0].body).toEqual({
    total_kurus: 91490,
  });
});

test('a repeated request has the same idempotency key', async () => {
  api.reply('POST /orders', createErrorBody('internal_error', 'Hata.'), 500);
  await openReview();

  await waitFor(async () => {
    await pressButton('Kartla öde');
    expect(api.listRequests('POST /orders').length).toBeGreaterThan(1);
  });

  const keys = api
    .listRequests('POST /orders')
    .map(request => request.headers['Idempotency-Key']);
  expect([...new Set(keys)]).toEqual([expect.any(String)]);
});

test('a paid checkout opens its order', async () => {
  const checkout = buildCheckout();
  await openCardPage(checkout);

  reportChange({ ...checkout, status: 'paid' });

  await waitForRoute({
    name: 'OrderDetail',
    params: { orderId: checkout.orders[0].id },
  });
});

test('a paid checkout with several sellers opens Orders', async () => {
  const checkout = buildCheckout({
    orders: [buildCheckoutOrder(), buildCheckoutOrder()],
  });
  await openCardPage(checkout);

  reportChange({ ...checkout, status: 'paid' });

  await waitForRoute({ name: 'Orders', params: { side: 'buying' } });
});

test("a refusal returns to Checkout with the provider's reason", async () => {
  const checkout = buildCheckout();
  await openCardPage(checkout);

  const attempt = buildAttempt({
    status: 'failed',
    failure_reason: 'Kart limiti yetersiz.',
  });
  reportChange({ ...checkout, attempt });

  expect(await screen.findByText('Kart limiti yetersiz.')).toBeVisible();
});

test('an expired checkout leaves a screen above the card page open', async () => {
  const checkout = buildCheckout();
  await openCardPage(checkout);
  await act(async () => navigationRef.navigate('Profile'));

  reportChange({ ...checkout, status: 'cancelled' });

  await screen.findByText('Sepete dön', { includeHiddenElements: true });
  expect(navigationRef.getCurrentRoute().name).toBe('Profile');
});

test('a card page that failed to load can be loaded again', async () => {
  fireEvent(await openCardPage(buildCheckout()), 'error');

  await pressButton('Yeniden dene');

  expect(await screen.findByTestId('hosted-page')).toBeVisible();
});

test('an open checkout resumes with its countdown', async () => {
  await resumeCheckout(buildCheckout());

  expect(await screen.findByText(/^(30:00|29:\d\d)$/)).toBeVisible();
});

test('a charge after the reservation ended is announced as refunded', async () => {
  await resumeCheckout(
    buildCheckout({
      status: 'cancelled',
      attempt: buildAttempt({ status: 'succeeded' }),
    }),
  );

  expect(await screen.findByText(/Tamamını iade ediyoruz/)).toBeVisible();
});

test('abandoning a checkout that was paid meanwhile opens its order', async () => {
  const checkout = buildCheckout();
  api.reply('POST /checkouts/{checkout_id}/cancel', {
    ...checkout,
    status: 'paid',
  });
  await resumeCheckout(checkout);

  await pressButton('Ödemeyi iptal et');
  await pressButton('Evet, iptal et');

  await waitForRoute({ name: 'OrderDetail' });
});
