import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage, createId } from '../../../../test/factories/common';
import { buildMember } from '../../../../test/factories/member';
import { buildNotification } from '../../../../test/factories/support';
import { createFakeAdapters } from '../../../../test/fakeAdapters';
import { getSocket } from '../../../../test/fakeSocket';
import api from '../../../../test/inMemoryApi';
import { renderApp } from '../../../../test/renderApp';
import navigationRef from '../../../navigation/navigationRef';

const READ_ROUTE = 'POST /notifications/{notification_id}/read';

const receiveNotification = notification => {
  api.replyWith('GET /notifications/{notification_id}', () => [
    200,
    notification,
  ]);
  return act(async () =>
    getSocket().emit('notification', { notification_id: notification.id }),
  );
};

const pressInboxEntry = async (notification, member) => {
  api.reply('GET /notifications', buildPage([notification]));
  await renderApp({ member, screenName: 'Notifications' });
  fireEvent.press(await screen.findByText(notification.title));
};

/** Starts the app as a press on a system notification does. */
const startFromPress = (data, member) => {
  const adapters = createFakeAdapters();
  adapters.notifications.subscribeToPress.mockImplementationOnce(listener => {
    listener({ notification_id: createId(), ...data });
    return () => {};
  });
  return renderApp({ adapters, member });
};

const expectRoute = route =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

test('launch registers the device without requesting the permission', async () => {
  const { notifications } = await renderApp();

  await waitFor(() =>
    expect(api.listRequests('POST /devices')).toHaveLength(1),
  );
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('a socket event raises a system notification', async () => {
  const { notifications } = await renderApp();

  await receiveNotification(buildNotification());

  await waitFor(() =>
    expect(notifications.showNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        title: 'Destek ekibi yanıtladı',
        body: 'Kargonuz yolda.',
      }),
    ),
  );
});

test('a reply in the open thread raises no system notification', async () => {
  const threadId = createId();
  const { notifications } = await renderApp({
    screenName: 'Thread',
    params: { threadId },
  });

  await receiveNotification(buildNotification({ target_id: threadId }));
  await receiveNotification(buildNotification({ title: 'Başka talep' }));

  await waitFor(() =>
    expect(
      notifications.showNotification.mock.calls.map(([{ title }]) => title),
    ).toEqual(['Başka talep']),
  );
});

test('a press that starts the app opens the target', async () => {
  const threadId = createId();

  await startFromPress({ target: 'thread', target_id: threadId });

  await expectRoute({ name: 'Thread', params: { threadId } });
});

test('a press on an unreachable target opens the inbox', async () => {
  await startFromPress(
    { target: 'offer', target_id: createId() },
    buildMember({ status: 'suspended' }),
  );

  await expectRoute({ name: 'Notifications' });
});

test('an inbox entry opens its target', async () => {
  const notification = buildNotification();

  await pressInboxEntry(notification);

  await expectRoute({
    name: 'Thread',
    params: { threadId: notification.target_id },
  });
});

test('an entry with an unreachable target is only marked as read', async () => {
  await pressInboxEntry(
    buildNotification({ target: 'order' }),
    buildMember({ status: 'pending' }),
  );

  await waitFor(() => expect(api.listRequests(READ_ROUTE)).toHaveLength(1));
  await expectRoute({ name: 'Notifications' });
});
