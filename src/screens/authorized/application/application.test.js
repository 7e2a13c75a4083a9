import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMember, buildUpload } from '../../../../test/factories/member';
import { getSocket } from '../../../../test/fakeSocket';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import DeviceError from '../../../device/DeviceError';

const PICKED_FILE = { name: 'ruhsat.pdf', size: 1000, formDataPart: 'content' };

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

const openNewApplication = () =>
  renderApp({ member: buildMember({ status: 'pending', pharmacy: null }) });

const openCorrection = async () => {
  const member = buildMember({
    status: 'rejected',
    reject_reason: 'Belge okunmuyor.',
  });
  await renderApp({ member, screenName: 'ApplicationForm' });
  fireEvent.press(screen.getByRole('checkbox'));
  return member;
};

const pickFile = async (adapters, file = PICKED_FILE) => {
  adapters.filePicker.pickDocument.mockResolvedValue(file);
  await act(async () => pressButton('Dosyalar'));
};

describe('the form', () => {
  test('an empty form shows an error for each of its ten fields', async () => {
    await openNewApplication();

    pressButton('Başvuruyu gönder');

    expect(await screen.findAllByRole('alert')).toHaveLength(10);
  });

  test('another province clears the district', async () => {
    await openCorrection();

    pressButton('İl: İzmir');
    await act(async () =>
      fireEvent.press(screen.getByRole('radio', { name: 'Ankara' })),
    );

    expect(screen.getByRole('button', { name: 'İlçe' })).toHaveTextContent(
      /Seçin/,
    );
  });

  test('a correction sends the previous document again', async () => {
    const member = await openCorrection();
    const pendingMember = { ...member, status: 'pending', reject_reason: null };
    api.reply('PUT /me/application', pendingMember);
    api.reply('GET /me', pendingMember);

    pressButton('Yeniden gönder');

    await screen.findByText('Başvurunuz inceleniyor');
    expect(
      api.listRequests('PUT /me/application')[0].body.license_upload_id,
    ).toBe(member.pharmacy.license_document.id);
  });

  test("the server's field error is shown beside the kept input", async () => {
    await openCorrection();
    api.reply(
      'PUT /me/application',
      createErrorBody('validation_failed', 'Kontrol edin.', {
        field_errors: { name: 'Bu ad geçersiz.' },
      }),
      422,
    );

    pressButton('Yeniden gönder');

    expect(await screen.findByText('Bu ad geçersiz.')).toBeVisible();
    expect(screen.getByLabelText('Eczane adı')).toHaveDisplayValue(
      'Çınar Eczanesi',
    );
  });
});

describe('the licence document', () => {
  test('a file over 10 MB is refused before it is sent', async () => {
    await pickFile(await openNewApplication(), {
      ...PICKED_FILE,
      size: 11 * 1024 * 1024,
    });

    expect(screen.getByText(/10 MB'tan büyük/)).toBeVisible();
    expect(api.listRequests('POST /uploads')).toEqual([]);
  });

  test('the form cannot be submitted during an upload', async () => {
    await pickFile(await openNewApplication());

    await screen.findByRole('progressbar', { name: 'ruhsat.pdf yükleniyor' });
    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: 'Başvuruyu gönder' }),
      ).toBeDisabled(),
    );
  });

  test('a stopped upload offers the sources again', async () => {
    await pickFile(await openNewApplication());

    fireEvent.press(
      await screen.findByRole('button', { name: 'Yüklemeyi durdur' }),
    );

    expect(
      await screen.findByRole('button', { name: 'Dosyalar' }),
    ).toBeVisible();
  });

  test('a failed upload is retried without picking the file again', async () => {
    api.reply(
      'POST /uploads',
      createErrorBody('internal_error', 'Sorun oluştu.'),
      500,
    );
    await pickFile(await openNewApplication());
    const retryButton = await screen.findByRole('button', {
      name: 'Yeniden yükle',
    });
    api.reply('POST /uploads', buildUpload(), 201);

    fireEvent.press(retryButton);

    expect(
      await screen.findByRole('button', {
        name: 'ruhsat.pdf dosyasını görüntüle',
      }),
    ).toBeVisible();
  });

  test('a denied camera suggests another source', async () => {
    const { filePicker } = await openNewApplication();
    filePicker.takePhoto.mockRejectedValue(
      new DeviceError('permission_denied'),
    );

    pressButton('Kamera');

    expect(await screen.findByText(/İzin verilmedi/)).toBeVisible();
  });
});

describe('the review', () => {
  test('a rejection shows its reason', async () => {
    await renderApp({
      member: buildMember({
        status: 'rejected',
        reject_reason: 'Belge okunmuyor.',
      }),
    });

    expect(screen.getByText('Belge okunmuyor.')).toBeVisible();
  });

  test('an approval opens the market without a restart', async () => {
    const member = buildMember({ status: 'pending' });
    await renderApp({ member });
    api.reply('GET /me', { ...member, status: 'approved' });

    await act(async () => getSocket().emit('changed', { resource: 'me' }));

    expect(await screen.findByRole('tab', { name: 'Ana sayfa' })).toBeVisible();
  });
});

test('a rejected application cannot be corrected offline', async () => {
  const { network } = await renderApp({
    member: buildMember({ status: 'rejected', reject_reason: 'Eksik belge.' }),
  });

  await act(async () => network.setOnline(false));

  expect(
    screen.getByRole('button', { name: 'Başvuruyu düzelt' }),
  ).toBeDisabled();
});
