import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../../../test/factories/common';
import { buildUpload } from '../../../../../test/factories/member';
import {
  buildAgent,
  buildApplication,
  buildQueueCounts,
} from '../../../../../test/factories/staff';
import { getSocket } from '../../../../../test/fakeSocket';
import api, { createErrorBody } from '../../../../../test/inMemoryApi';
import { renderApp } from '../../../../../test/renderApp';

const LIST_ROUTE = 'GET /staff/applications';
const APPROVE_ROUTE = 'POST /staff/applications/{member_id}/approve';
const REJECT_ROUTE = 'POST /staff/applications/{member_id}/reject';

const buildApplications = (...names) =>
  names.map(name => buildApplication(name));

const openQueue = async applications => {
  api.reply(LIST_ROUTE, buildPage(applications));
  await renderApp({ member: buildAgent() });
  await screen.findByRole('button', { name: 'Onayla' });
};

const pressApprove = async () =>
  fireEvent.press(
    await screen.findByRole('button', { name: 'Onayla', disabled: false }),
  );

const pressReject = () =>
  fireEvent.press(screen.getAllByRole('button', { name: 'Reddet' }).at(-1));

const findExpandedItem = name => screen.findByRole('heading', { name });

// The refetch after a decision never completes, so the screen shows only what it knew.
const suspendRefetch = () =>
  api.replyWith(LIST_ROUTE, () => new Promise(() => {}));

test('a tab shows the length of its queue', async () => {
  api.reply('GET /staff/counts', buildQueueCounts({ applications: 14 }));

  await renderApp({ member: buildAgent() });

  expect(
    await screen.findByRole('tab', { name: 'Başvurular 14' }),
  ).toBeVisible();
});

test('one tap approves the version on screen', async () => {
  const [oldest, newest] = buildApplications('Moda', 'Lale');
  api.reply(APPROVE_ROUTE);
  await openQueue([oldest, newest]);

  await pressApprove();

  await screen.findByText('Onaylandı: Moda');
  expect(api.listRequests(APPROVE_ROUTE)).toMatchObject([
    {
      url: `/staff/applications/${oldest.id}/approve`,
      body: { version: 'version-1' },
    },
  ]);
});

test('the successor of a decided application expands without a round trip', async () => {
  api.reply(APPROVE_ROUTE);
  await openQueue(buildApplications('Moda', 'Lale', 'Güneş'));
  fireEvent.press(screen.getByRole('button', { name: /Lale/ }));
  suspendRefetch();

  await pressApprove();

  expect(await findExpandedItem('Güneş')).toBeVisible();
});

test('an application cannot be approved at the moment it expands', async () => {
  await openQueue(buildApplications('Moda', 'Lale'));

  fireEvent.press(screen.getByRole('button', { name: /Lale/ }));

  expect(screen.getByRole('button', { name: 'Onayla' })).toBeDisabled();
});

test('the expanded application stays when another agent clears one above it', async () => {
  const [oldest, ...others] = buildApplications('Moda', 'Lale', 'Güneş');
  await openQueue([oldest, ...others]);
  fireEvent.press(screen.getByRole('button', { name: /Lale/ }));
  api.reply(LIST_ROUTE, buildPage(others));

  act(() => getSocket().emit('changed', { resource: 'staff', id: null }));

  await waitFor(() => expect(screen.queryByText('Moda')).toBeNull());
  expect(await findExpandedItem('Lale')).toBeVisible();
});

test('a search expands its first match', async () => {
  await openQueue(buildApplications('Moda', 'Lale'));
  fireEvent.press(screen.getByRole('button', { name: /Lale/ }));
  api.reply(LIST_ROUTE, buildPage(buildApplications('Şifa 1', 'Şifa 2')));

  fireEvent.changeText(screen.getByRole('searchbox'), 'sifa');

  expect(await findExpandedItem('Şifa 1')).toBeVisible();
});

test('a licence in use is flagged', async () => {
  const flags = { is_license_in_use: true, duplicate_license_count: 1 };

  await openQueue([buildApplication('Moda', { flags })]);

  expect(
    screen.getByRole('button', { name: /onaylı başka bir eczaneye ait/ }),
  ).toBeVisible();
});

test("a template is written in the applicant's language", async () => {
  api.reply(REJECT_ROUTE);
  await openQueue([buildApplication('Moda', { language: 'en' })]);
  pressReject();

  fireEvent.press(screen.getByRole('radio', { name: 'Belge okunmuyor' }));
  pressReject();

  await screen.findByText('Reddedildi: Moda');
  expect(api.listRequests(REJECT_ROUTE)[0].body.reason).toMatch(
    /^We cannot read your licence/,
  );
});

test('a rejection without a reason shows an inline error', async () => {
  await openQueue(buildApplications('Moda'));
  pressReject();

  pressReject();

  expect(
    await screen.findByText('Bir gerekçe seçin veya yazın.'),
  ).toBeVisible();
});

test('a conflict is reported after the application left the queue', async () => {
  api.reply(
    REJECT_ROUTE,
    createErrorBody('already_decided', 'Karar verildi.'),
    409,
  );
  await openQueue(buildApplications('Moda'));
  pressReject();
  fireEvent.changeText(screen.getByLabelText('Gerekçe'), 'Eksik belge.');
  api.reply(LIST_ROUTE, buildPage([]));

  pressReject();

  await screen.findByText('Bekleyen başvuru yok');
  expect(screen.getByText('Karar verildi.')).toBeOnTheScreen();
});

test('the licence opens in the document viewer', async () => {
  const application = buildApplication('Moda');
  application.record.license_document = buildUpload({ file_name: 'moda.pdf' });
  await openQueue([application]);

  fireEvent.press(screen.getByRole('button', { name: /moda\.pdf/ }));

  expect(await screen.findByTestId('pdf-viewer')).toHaveProp(
    'uri',
    'file:///cache/moda.pdf',
  );
});

describe('a typed reason', () => {
  const pressButton = name =>
    fireEvent.press(screen.getByRole('button', { name }));

  beforeEach(async () => {
    await openQueue(buildApplications('Moda'));
    pressReject();
    fireEvent.changeText(screen.getByLabelText('Gerekçe'), 'Eksik belge.');
  });

  test('is kept when the agent declines to discard it', () => {
    pressButton('Kapat');

    pressButton('Devam et');

    expect(screen.getByLabelText('Gerekçe')).toHaveDisplayValue('Eksik belge.');
  });

  test('is discarded once the agent confirms', () => {
    pressButton('Vazgeç');
    pressButton('Sil ve çık');
    // ActionButton ignores a second press within its double-tap interval.
    jest.setSystemTime(Date.now() + 1000);

    pressReject();

    expect(screen.getByLabelText('Gerekçe')).toHaveDisplayValue('');
  });

  test('is not overwritten by a template', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Belge okunmuyor' }));

    expect(
      await screen.findByDisplayValue(/^Eksik belge\.\sRuhsat belgeniz/),
    ).toBeVisible();
  });

  test('shows an inline error past 500 characters', async () => {
    fireEvent.changeText(screen.getByLabelText('Gerekçe'), 'a'.repeat(501));

    pressReject();

    expect(await screen.findByText(/en fazla 500 karakter/)).toBeVisible();
  });
});
