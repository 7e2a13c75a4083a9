import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../../test/factories/common';
import {
  buildAgent,
  buildProductReview,
} from '../../../../../test/factories/staff';
import api from '../../../../../test/inMemoryApi';
import { renderApp } from '../../../../../test/renderApp';

const CORRECTION_ROUTE = 'PUT /staff/products/{product_id}';

const openCorrectionSheet = async () => {
  api.reply('GET /staff/pending-products', buildPage([buildProductReview()]));
  await renderApp({ member: buildAgent() });
  fireEvent.press(screen.getByRole('tab', { name: 'Ürünler' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Bilgileri düzelt' }),
  );
};

const selectReducedVat = () => {
  fireEvent.press(screen.getByRole('button', { name: 'KDV: %20' }));
  fireEvent.press(screen.getByRole('radio', { name: '%10' }));
};

test('a correction sends the changed and the unchanged fields', async () => {
  api.reply(CORRECTION_ROUTE);
  await openCorrectionSheet();

  selectReducedVat();
  fireEvent.press(screen.getByRole('button', { name: 'Kaydet' }));

  await screen.findByText('Ürün bilgileri kaydedildi');
  expect(api.listRequests(CORRECTION_ROUTE)[0].body).toEqual({
    version: 'version-1',
    name: 'Vitanova D3 K2 Damla 20 ml',
    category: 'supplements',
    form: 'bottle',
    vat_percent: 10,
  });
});

test('a restricted product has no one-tap approval', async () => {
  const review = buildProductReview({ review_status: 'restricted' });
  api.reply('GET /staff/products', buildPage([review]));
  await renderApp({
    member: buildAgent(),
    screenName: 'StaffLookup',
    params: { query: 'vitanova' },
  });

  fireEvent.press(screen.getByRole('tab', { name: 'Ürünler' }));

  await screen.findByRole('button', { name: 'Kısıtlamayı kaldır' });
  expect(screen.queryByRole('button', { name: 'Onayla' })).toBeNull();
});

test('closing a changed correction asks before it is discarded', async () => {
  await openCorrectionSheet();
  selectReducedVat();

  fireEvent.press(screen.getByRole('button', { name: 'Vazgeç' }));

  expect(screen.getByText('Değişiklikler silinsin mi?')).toBeVisible();
});
