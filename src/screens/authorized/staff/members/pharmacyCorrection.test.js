import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../../test/actions';
import { buildPage } from '../../../../../test/factories/common';
import {
  buildAgent,
  buildMemberDetail,
} from '../../../../../test/factories/staff';
import { getSocket } from '../../../../../test/fakeSocket';
import api, { createErrorBody } from '../../../../../test/inMemoryApi';
import { renderApp } from '../../../../../test/renderApp';

const DETAIL_ROUTE = 'GET /staff/members/{member_id}';
const CORRECTION_ROUTE = 'PUT /staff/members/{member_id}/pharmacy';

const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const openForm = async () => {
  const detail = buildMemberDetail();
  api.reply(DETAIL_ROUTE, detail);
  api.reply('GET /staff/members/{member_id}/decisions', buildPage([]));
  api.reply(CORRECTION_ROUTE);
  await renderApp({
    member: buildAgent(),
    screenName: 'StaffMember',
    params: { memberId: detail.member.id },
  });
  await pressButton('Düzenle');
  await screen.findByLabelText('Açık adres');
  return detail;
};

const saveNewAddress = async () => {
  fillField('Açık adres', 'Yeni Sokak No: 2');
  fillField('Gerekçe', 'Taşındı.');
  await pressButton('Kaydet');
};

const replyWithNewVersion = (detail, changes) =>
  api.reply(DETAIL_ROUTE, {
    ...detail,
    version: 'version-2',
    record: {
      ...detail.record,
      pharmacy: { ...detail.record.pharmacy, ...changes },
    },
  });

const saveStaleCorrection = async (changes = { name: 'Liman Eczanesi' }) => {
  replyWithNewVersion(await openForm(), changes);
  api.reply(
    CORRECTION_ROUTE,
    createErrorBody('stale_version', 'Bu kayıt değişti.'),
    409,
  );
  await saveNewAddress();
  await screen.findByText('Bu bilgileri başka bir yetkili değiştirdi.');
};

test('saving sends the details, the reason and the version', async () => {
  await openForm();

  await saveNewAddress();

  await screen.findByText('Eczane bilgileri kaydedildi');
  expect(api.listRequests(CORRECTION_ROUTE)[0].body).toEqual({
    name: 'Moda Eczanesi',
    phone: '0555 000 00 00',
    city: 'İstanbul',
    district: 'Kadıköy',
    address: 'Yeni Sokak No: 2',
    reason: 'Taşındı.',
    version: 'version-1',
  });
});

test('a reason alone cannot be saved', async () => {
  await openForm();

  fillField('Gerekçe', 'Taşındı.');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Kaydet' })).toBeDisabled(),
  );
});

test('a change requires a reason', async () => {
  await openForm();
  fillField('Eczane adı', 'Liman Eczanesi');

  await pressButton('Kaydet');

  expect(
    await screen.findByText('Bilgilerin neden değiştiğini yazın.'),
  ).toBeVisible();
});

test('the phone rule of the application applies', async () => {
  await openForm();
  fillField('Telefon', '12345');

  await pressButton('Kaydet');

  expect(
    await screen.findByText('Numarayı alan koduyla birlikte girin.'),
  ).toBeVisible();
});

test('a conflict keeps the typed values', async () => {
  await saveStaleCorrection();

  expect(screen.getByLabelText('Açık adres')).toHaveDisplayValue(
    'Yeni Sokak No: 2',
  );
});

test('after a reload, saving builds on the current version', async () => {
  await saveStaleCorrection();
  api.reply(CORRECTION_ROUTE);

  await pressButton('Güncel bilgileri yükle');
  await pressButton('Kaydet');

  await screen.findByText('Eczane bilgileri kaydedildi');
  expect(api.listRequests(CORRECTION_ROUTE)[1].body).toMatchObject({
    name: 'Liman Eczanesi',
    reason: 'Taşındı.',
    version: 'version-2',
  });
});

test('a reload keeps an edit of a field that the other agent did not change', async () => {
  await saveStaleCorrection();

  await pressButton('Güncel bilgileri yükle');

  await screen.findByRole('button', { name: 'Kaydet', disabled: false });
  expect(screen.getByLabelText('Açık adres')).toHaveDisplayValue(
    'Yeni Sokak No: 2',
  );
});

test("a reload does not combine a typed street with the other agent's district", async () => {
  await saveStaleCorrection({
    district: 'Üsküdar',
    address: 'Sahil Yolu No: 5',
  });

  await pressButton('Güncel bilgileri yükle');

  expect(await screen.findByDisplayValue('Sahil Yolu No: 5')).toBeVisible();
});

test('an unedited form follows a newer version without a conflict', async () => {
  replyWithNewVersion(await openForm(), { name: 'Liman Eczanesi' });

  await act(async () => getSocket().emit('changed', { resource: 'staff' }));

  await screen.findByDisplayValue('Liman Eczanesi');
  expect(screen.queryByText(/başka bir yetkili/)).toBeNull();
});
