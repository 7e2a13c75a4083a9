import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildStatement } from '../../../../test/factories/wallet';
import api from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const ROUTE = 'GET /wallet/statements/{year}/{month}';
const SALES = {
  entry_count: 1,
  goods_kurus: 1200000,
  commission_kurus: 60000,
  withholding_kurus: 10000,
  total_kurus: 1130000,
  vat_totals: [
    {
      vat_percent: 20,
      net_kurus: 1000000,
      vat_kurus: 200000,
      gross_kurus: 1200000,
    },
  ],
};

const openStatement = overrides => {
  api.reply(ROUTE, buildStatement(overrides));
  return renderApp({ screenName: 'Statement' });
};

// Already January in Istanbul.
beforeEach(() => jest.setSystemTime(new Date('2026-12-31T21:30:00Z')));

test('sales show their payout and their VAT', async () => {
  await openStatement({ sales: SALES });

  expect(await screen.findByText('₺11.300,00')).toBeOnTheScreen();
  expect(screen.getByText('₺2.000,00')).toBeOnTheScreen();
});

test('the month before January is the previous December', async () => {
  await openStatement();

  fireEvent.press(screen.getByRole('button', { name: 'Önceki ay' }));

  await waitFor(() =>
    expect(api.listRequests(ROUTE).map(request => request.url)).toEqual([
      '/wallet/statements/2027/1',
      '/wallet/statements/2026/12',
    ]),
  );
});

test('months before the first order and after today are unreachable', async () => {
  await openStatement({ first_month: '2027-01-01' });
  await screen.findByText('Bu ayda işlem yok');

  expect(screen.getByRole('button', { name: 'Önceki ay' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Sonraki ay' })).toBeDisabled();
});

test('the workbook goes to the share sheet', async () => {
  const { shareSheet } = await openStatement({ sales: SALES });

  fireEvent.press(await screen.findByText('Excel dosyasını paylaş'));

  await waitFor(() =>
    expect(shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'raftan-ekstre-2027-01.xlsx' }),
    ),
  );
});
