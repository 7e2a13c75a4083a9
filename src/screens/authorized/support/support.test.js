import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, waitForRequestBodies } from '../../../../test/actions';
import { buildPage, createId } from '../../../../test/factories/common';
import { buildMember } from '../../../../test/factories/member';
import { buildMessage, buildThread } from '../../../../test/factories/support';
import { getSocket } from '../../../../test/fakeSocket';
import api, { createErrorBody } from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import { endSession } from '../../../api/sessionTokens';
import navigationRef from '../../../navigation/navigationRef';

const SEND_ROUTE = 'POST /threads/{thread_id}/messages';
const SERVER_ERROR = createErrorBody('internal_error', 'Bir sorun oluştu.');

const typeMessage = text =>
  fireEvent.changeText(screen.getByLabelText('Mesajınız'), text);

const openThread = async (thread = buildThread(), message = buildMessage()) => {
  api.reply('GET /threads/{thread_id}', thread);
  api.reply('GET /threads/{thread_id}/messages', buildPage([message]));
  const adapters = await renderApp({
    screenName: 'Thread',
    params: { threadId: thread.id },
  });
  await screen.findByText(message.body);
  return adapters;
};

const sendFailingMessage = async () => {
  api.reply(SEND_ROUTE, SERVER_ERROR, 500);
  typeMessage('Teşekkürler');
  await pressButton('Gönder');
  await screen.findByText('Gönderilemedi. Bir sorun oluştu.');
};

const waitForStoredText = ({ storage }, text) =>
  waitFor(async () =>
    expect(await storage.getItem('queryCache')).toContain(text),
  );

const listIdempotencyKeys = async (route, count) =>
  (await waitForRequestBodies(route, count)).map(body => body.idempotency_key);

test('the Support tab shows the unread count', async () => {
  api.reply('GET /threads/unread-count', { unread_count: 3 });

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Destek, 3' })).toBeVisible();
});

test('opening a thread marks its newest message as read', async () => {
  const message = buildMessage();

  await openThread(buildThread({ unread_count: 1 }), message);

  await waitFor(() =>
    expect(api.listRequests('POST /threads/{thread_id}/read')[0].body).toEqual({
      last_message_id: message.id,
    }),
  );
});

test('a failed message is sent again with the same key', async () => {
  await openThread();
  await sendFailingMessage();

  await pressButton('Yeniden gönder');

  const [firstKey, secondKey] = await listIdempotencyKeys(SEND_ROUTE, 2);
  expect(secondKey).toBe(firstKey);
});

test('a failed message is still there after leaving the thread', async () => {
  const thread = buildThread();
  await openThread(thread);
  await sendFailingMessage();

  await act(async () => navigationRef.goBack());
  await act(async () =>
    navigationRef.navigate('Thread', { threadId: thread.id }),
  );

  expect(await screen.findByText('Teşekkürler')).toBeOnTheScreen();
});

describe.each(['approved', 'pending'])(
  'after a restart with status %s',
  status => {
    const member = buildMember({ status });
    const params = { threadId: createId() };

    const restartWithUnsentMessage = async sendMessage => {
      api.reply(
        'GET /threads/{thread_id}',
        buildThread({ id: params.threadId }),
      );
      api.reply(
        'GET /threads/{thread_id}/messages',
        buildPage([buildMessage()]),
      );
      const adapters = await renderApp({
        member,
        screenName: 'Thread',
        params,
      });
      await screen.findByLabelText('Mesajınız');
      const expectedStoredText = await sendMessage();
      await waitForStoredText(adapters, expectedStoredText);
      screen.unmount();
      await renderApp({ member, adapters, screenName: 'Thread', params });
    };

    test('a failed message is shown with its cause and is not sent', async () => {
      await restartWithUnsentMessage(async () => {
        await sendFailingMessage();
        return 'internal_error';
      });

      expect(
        await screen.findByText('Gönderilemedi. Bir sorun oluştu.'),
      ).toBeOnTheScreen();
      expect(api.listRequests(SEND_ROUTE)).toHaveLength(1);
    });

    test('an interrupted message can be sent again with its key', async () => {
      await restartWithUnsentMessage(async () => {
        typeMessage('Teşekkürler');
        await pressButton('Gönder');
        return 'Teşekkürler';
      });

      await pressButton('Yeniden gönder');

      const [firstKey, secondKey] = await listIdempotencyKeys(SEND_ROUTE, 2);
      expect(secondKey).toBe(firstKey);
    });
  },
);

test('signing out erases a failed message', async () => {
  const adapters = await openThread();
  await sendFailingMessage();
  await waitForStoredText(adapters, 'Teşekkürler');

  await act(endSession);

  await waitFor(async () =>
    expect(await adapters.storage.getItem('queryCache')).toBeNull(),
  );
});

describe('a message that the server stored', () => {
  const replyWithMessage = message =>
    api.reply('GET /threads/{thread_id}/messages', buildPage([message]));

  test.each([201, 500])(
    'with status %i does not reappear after it left the newest page',
    async status => {
      await openThread();
      api.replyWith(SEND_ROUTE, ({ body }) => {
        const message = buildMessage({ ...body, is_from_staff: false });
        replyWithMessage(message);
        return [status, status === 201 ? message : SERVER_ERROR];
      });
      typeMessage('Teşekkürler');
      await pressButton('Gönder');
      await waitFor(() =>
        expect(screen.queryByText('Kargonuz yolda.')).toBeNull(),
      );

      replyWithMessage(buildMessage({ body: 'Rica ederiz.' }));
      await act(async () =>
        getSocket().emit('changed', { resource: 'threads' }),
      );

      await screen.findByText('Rica ederiz.');
      expect(screen.queryByText('Teşekkürler')).toBeNull();
    },
  );
});

test('a failed message can be deleted', async () => {
  await openThread();
  await sendFailingMessage();

  await pressButton('Sil');

  await waitFor(() => expect(screen.queryByText('Teşekkürler')).toBeNull());
});

test('a message past the length limit cannot be sent', async () => {
  await openThread();

  typeMessage('a'.repeat(2005));

  expect(screen.getByText(/5 karakter kısaltın/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gönder' })).toBeDisabled();
});

test('the permission is requested for the first message only', async () => {
  const { notifications } = await openThread();
  api.reply(SEND_ROUTE, buildMessage(), 201);

  for (const [index, text] of ['Birinci', 'İkinci'].entries()) {
    typeMessage(text);
    await pressButton('Gönder');
    await listIdempotencyKeys(SEND_ROUTE, index + 1);
  }

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('an empty new thread shows an inline error', async () => {
  await renderApp({ screenName: 'NewThread' });

  await pressButton('Gönder');

  expect(screen.getByText('Mesajınızı yazın.')).toBeOnTheScreen();
});

test('a failed new thread is sent again with the same key', async () => {
  api.reply('POST /threads', SERVER_ERROR, 500);
  await renderApp({ screenName: 'NewThread' });
  typeMessage('Kargom gelmedi.');
  await pressButton('Gönder');
  await screen.findByText('Bir sorun oluştu.');

  // ActionButton ignores a press that follows the first one too closely.
  await waitFor(() => {
    fireEvent.press(screen.getByRole('button', { name: 'Gönder' }));
    expect(api.listRequests('POST /threads')).toHaveLength(2);
  });

  const [firstKey, secondKey] = await listIdempotencyKeys('POST /threads', 2);
  expect(secondKey).toBe(firstKey);
});

test('an applicant is not offered an order to attach', async () => {
  await renderApp({
    member: buildMember({ status: 'pending' }),
    screenName: 'NewThread',
  });

  expect(screen.getByLabelText('Mesajınız')).toBeOnTheScreen();
  expect(screen.queryByText('Sipariş ekle')).toBeNull();
});
