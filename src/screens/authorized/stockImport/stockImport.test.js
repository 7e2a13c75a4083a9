import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { pressButton, waitForRequestBody } from '../../../../test/actions';
import {
  buildAmbiguousRow,
  buildImportPreview,
  buildImportResult,
  buildImportRow,
} from '../../../../test/factories/stockImport';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';

const FILE_ROUTE = 'POST /stock-imports/file-previews';
const ROWS_ROUTE = 'POST /stock-imports/row-previews';
const PUBLISH_ROUTE = 'POST /stock-imports';

const pickFile = async (size = 1000) => {
  const adapters = await renderApp({ screenName: 'StockImport' });
  adapters.filePicker.pickDocument.mockResolvedValue({
    name: 'stok.csv',
    size,
    formDataPart: 'content',
  });
  const button = await screen.findByRole('button', { name: 'Dosya seç' });
  await act(async () => fireEvent.press(button));
  return adapters;
};

const openPreview = (rows, fields) => {
  api.reply(FILE_ROUTE, buildImportPreview(rows, fields));
  return pickFile();
};

const publishPreview = async result => {
  api.reply(PUBLISH_ROUTE, buildImportResult(result));
  await pressButton(/ilanı yayınla/);
  await pressButton('Yayınla');
};

test('a file over 10 MB is refused without being sent', async () => {
  await pickFile(10 * 1024 * 1024 + 1);

  expect(await screen.findByText(/10 MB’tan büyük/)).toBeVisible();
  expect(api.listRequests(FILE_ROUTE)).toEqual([]);
});

test('a refused file shows the cause', async () => {
  api.reply(FILE_ROUTE, createErrorBody('not_a_table', 'Tablo yok.'), 422);

  await pickFile();

  expect(await screen.findByText('Tablo yok.')).toBeVisible();
});

test('a preview of 10,000 rows draws only the first ones', async () => {
  await openPreview(
    Array.from({ length: 10000 }, (_, index) =>
      buildImportRow({ number: index + 2 }),
    ),
  );

  await screen.findByText('10.000 ilanı yayınla');

  expect(screen.getAllByText(/^40 adet/).length).toBeLessThan(50);
});

test('an update shows the stock before and after', async () => {
  const offer = {
    status: 'active',
    qty_available: 55,
    list_unit_price_kurus: 10000,
  };

  await openPreview([
    buildImportRow({ status: 'update', existing_offer: offer }),
  ]);

  expect(await screen.findByText(/^55 → 40 adet/)).toBeVisible();
});

test('a ready row shows its row number', async () => {
  await openPreview([buildImportRow({ number: 14 })]);

  expect(await screen.findByText(/· Satır 14$/)).toBeVisible();
});

test.each([
  ['Adet', 7],
  ['Parti', undefined],
])(
  'after a change of %s, the previewed shipped quantity is %s',
  async (label, expectedQty) => {
    await openPreview([buildImportRow({ shipped_qty: 7 })]);
    await pressButton(/40 adet/);
    fireEvent.changeText(screen.getByLabelText(label), '30');

    await pressButton('Uygula');

    const [row] = (await waitForRequestBody(ROWS_ROUTE)).rows;
    expect(row.shipped_qty).toBe(expectedQty);
  },
);

test('a missing column is asked for at once', async () => {
  await openPreview([buildAmbiguousRow()], { mapping: { gtin: 0 } });

  expect(await screen.findByText(/hangi sütunda olduğunu/)).toBeVisible();
});

test('a correction is checked with the other rows of its barcode alone', async () => {
  await openPreview([
    buildAmbiguousRow(),
    buildImportRow({ number: 3 }),
    buildImportRow({ number: 4, gtin: '08699999000027' }),
  ]);
  await pressButton(/hangi fiyat/);
  fireEvent.press(screen.getByRole('radio', { name: '₺1.250,00' }));

  await pressButton('Uygula');

  expect((await waitForRequestBody(ROWS_ROUTE)).rows).toMatchObject([
    { number: 2, cells: { price: '1250.00' } },
    { number: 3 },
  ]);
});

test('a tap outside hides the keyboard and keeps the correction', async () => {
  await openPreview([buildAmbiguousRow()]);
  await pressButton(/hangi fiyat/);
  fireEvent.changeText(screen.getByLabelText('Adet'), '30');
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  fireEvent.press(screen.getByTestId('sheet-backdrop'));

  expect(screen.getByDisplayValue('30')).toBeOnTheScreen();
});

test('closing a corrected row asks first', async () => {
  await openPreview([buildAmbiguousRow()]);
  await pressButton(/hangi fiyat/);
  fireEvent.changeText(screen.getByLabelText('Adet'), '30');

  await pressButton('Kapat');

  expect(screen.getByText('Değişiklikler silinsin mi?')).toBeOnTheScreen();
});

test('a row that is left out leaves the preview', async () => {
  await openPreview([buildAmbiguousRow()]);
  await pressButton(/hangi fiyat/);

  await pressButton('Listeden çıkar');

  expect(await screen.findByText(/Satır kalmadı/)).toBeVisible();
});

test('tiers out of order are not applied', async () => {
  await openPreview([buildImportRow()]);
  await pressButton('Değiştir');
  fireEvent.changeText(screen.getByLabelText('2. kademe indirim'), '5');

  await pressButton('Uygula');

  expect(await screen.findByText(/önceki kademeden az olamaz/)).toBeVisible();
});

describe('a changed tier', () => {
  beforeEach(async () => {
    await openPreview([buildImportRow()]);
    await pressButton('Değiştir');
    fireEvent.changeText(screen.getByLabelText('2. kademe indirim'), '20');
  });

  test('is kept when the seller declines to discard it', async () => {
    await pressButton('Kapat');

    await pressButton('Devam et');

    expect(screen.getByLabelText('2. kademe indirim')).toHaveDisplayValue('20');
  });

  test('makes going back ask first', async () => {
    await pressButton('Uygula');
    await screen.findByText('5+ %20');

    await pressButton('Geri');

    expect(await screen.findByText('Değişiklikler silinsin mi?')).toBeVisible();
  });
});

test('only ready rows are published, with their previewed shipped quantity', async () => {
  await openPreview([
    buildAmbiguousRow(),
    buildImportRow({ number: 3, shipped_qty: 7 }),
  ]);

  await publishPreview();

  expect((await waitForRequestBody(PUBLISH_ROUTE)).rows).toMatchObject([
    { number: 3, shipped_qty: 7 },
  ]);
});

test('new products need a category and a VAT rate', async () => {
  await openPreview([buildImportRow({ product_name: null })]);

  await publishPreview();

  expect(await screen.findAllByText('Bir seçim yapın.')).toHaveLength(2);
});

test('publishing asks for the notification permission', async () => {
  const { notifications } = await openPreview([buildImportRow()]);

  await publishPreview();

  await waitFor(() =>
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1),
  );
});

test('rows that were not imported can be corrected afterwards', async () => {
  await openPreview([buildAmbiguousRow(), buildImportRow({ number: 3 })]);
  await publishPreview();

  await pressButton('Satırları gör');

  expect(await screen.findByText(/^1 satır ·/)).toBeVisible();
});
