import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { buildSearchPage } from '../../../../test/factories/offers';
import api from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import { endSession } from '../../../api/sessionTokens';
import PagedList from '../../../components/view/PagedList';
import DeviceError from '../../../device/DeviceError';

jest.mock('../../../components/view/PagedList', () =>
  jest.fn(jest.requireActual('../../../components/view/PagedList').default),
);

const renderSearch = async (params, page = buildSearchPage()) => {
  api.reply('GET /offers', page);
  const adapters = await renderApp({ screenName: 'Search', params });
  await screen.findByText(page.items.length > 0 ? /SKT 03/ : /ilan yok/);
  return adapters;
};

const typeText = text =>
  fireEvent.changeText(screen.getByRole('searchbox'), text);
const submitText = text =>
  fireEvent(screen.getByRole('searchbox'), 'submitEditing', {
    nativeEvent: { text },
  });
const pressControl = (role, name) =>
  userEvent.press(screen.getByRole(role, { name }));
const waitForRequest = params =>
  waitFor(() =>
    expect(api.listRequests('GET /offers').at(-1).params).toEqual({
      sort: 'relevance',
      cursor: null,
      ...params,
    }),
  );

test('a keystroke does not render the list', async () => {
  await renderSearch();
  PagedList.mockClear();

  typeText('v');
  typeText('vi');

  expect(PagedList).not.toHaveBeenCalled();
});

test('a burst of keystrokes sends one search', async () => {
  await renderSearch();

  ['v', 'vi', 'vit'].forEach(typeText);

  await waitForRequest({ q: 'vit' });
  expect(api.listRequests('GET /offers')).toHaveLength(2);
});

test('the filter sheet applies its choices together', async () => {
  await renderSearch();
  await pressControl('button', 'Filtre');
  await pressControl('radio', 'En az %20');
  await pressControl('radio', 'Ağız bakımı');

  await pressControl('button', 'İlanları göster');

  await waitForRequest({ min_discount_percent: 20, category: 'oral_care' });
});

test('choosing a sort order searches again', async () => {
  await renderSearch();
  await pressControl('button', 'En uygun');

  await pressControl('radio', 'En düşük fiyat');

  await waitForRequest({ sort: 'price' });
});

test('clearing the filters of an empty result keeps the text', async () => {
  await renderSearch(
    { query: 'krem', category: 'oral_care' },
    buildSearchPage([]),
  );

  await pressControl('button', 'Filtreleri temizle');

  await waitForRequest({ q: 'krem' });
});

test('a capped count is shown with a plus', async () => {
  await renderSearch(
    {},
    buildSearchPage(undefined, { result_count: 500, is_count_capped: true }),
  );

  expect(screen.getByText('500+ ilan')).toBeOnTheScreen();
});

test('an uncached search offline shows no earlier results', async () => {
  const { network } = await renderSearch();
  act(() => network.setOnline(false));

  typeText('krem');

  await waitFor(() => expect(screen.queryByText(/SKT 03/)).toBeNull());
});

test('a barcode is typed when camera access is denied', async () => {
  await renderSearch();
  await pressControl('button', 'Barkod okut');
  fireEvent(
    screen.getByTestId('barcode-scanner'),
    'error',
    new DeviceError('permission_denied'),
  );

  fireEvent.changeText(
    screen.getByLabelText('Barkod numarası'),
    '8699999000010',
  );
  await pressControl('button', 'Devam');

  await waitForRequest({ q: '8699999000010' });
});

test('recent searches list each text once, in its latest spelling', async () => {
  await renderSearch();

  ['agiz', 'AĞIZ'].forEach(submitText);

  expect(await screen.findByText('AĞIZ')).toBeOnTheScreen();
  expect(screen.queryByText('agiz')).toBeNull();
});

test('signing out erases the stored recent searches', async () => {
  const { storage } = await renderSearch();
  submitText('pişik kremi');
  await waitFor(async () =>
    expect(await storage.getItem('queryCache')).toContain('pişik kremi'),
  );

  await act(endSession);

  await waitFor(async () =>
    expect(await storage.getItem('queryCache')).toBeNull(),
  );
});
