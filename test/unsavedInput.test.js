import { act, fireEvent, screen } from '@testing-library/react-native';
import navigationRef from '../src/navigation/navigationRef';
import { pressButton } from './actions';
import { createId } from './factories/common';
import { buildListing } from './factories/listings';
import { buildMember } from './factories/member';
import api from './inMemoryApi';
import { renderApp } from './renderApp';

const QUESTION = 'Değişiklikler silinsin mi?';

const typeText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

const listRouteNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);

describe('a listing saved above an unsaved form', () => {
  const saveListingAboveForm = async () => {
    const listing = buildListing();
    api.reply('GET /listings/{offer_id}', listing);
    api.reply('PATCH /offers/{offer_id}', listing);
    const { notifications } = await renderApp({ screenName: 'NewThread' });
    await typeText('Mesajınız', 'Kargom gelmedi.');
    const [handlePress] = notifications.subscribeToPress.mock.lastCall;
    await act(async () =>
      handlePress({
        notification_id: createId(),
        target: 'listing',
        target_id: listing.id,
      }),
    );
    await typeText('Adet', '7');
    await pressButton('Kaydet');
  };

  test('asks on the form before it closes', async () => {
    await saveListingAboveForm();

    expect(await screen.findByText(QUESTION)).toBeVisible();
    expect(listRouteNames()).toEqual(['Tabs', 'NewThread']);
  });

  test('keeps the input when the member declines', async () => {
    await saveListingAboveForm();

    await pressButton('Devam et');

    expect(screen.getByLabelText('Mesajınız')).toHaveDisplayValue(
      'Kargom gelmedi.',
    );
  });

  test('opens the tab when the member discards the input', async () => {
    await saveListingAboveForm();

    await pressButton('Sil ve çık');

    expect(navigationRef.getCurrentRoute().name).toBe('Selling');
  });
});

test('confirming an IBAN change closes its form without a question', async () => {
  await renderApp({ screenName: 'Profile' });
  api.reply('POST /me/iban-change/request-code');
  api.reply('POST /me/iban-change', buildMember(), 201);
  await act(async () => navigationRef.navigate('IbanChange'));
  await typeText('Yeni IBAN', 'TR599999801234567890123456');
  await pressButton('Onay kodu gönder');

  await typeText('6 haneli kod', '123456');

  await screen.findByText('Talebiniz incelemeye alındı.');
  expect(listRouteNames()).toEqual(['Tabs', 'Profile']);
});
