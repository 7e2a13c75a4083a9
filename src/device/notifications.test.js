import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import createNotifications from './notifications';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  default: {
    cancelAllNotifications: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const NOTIFICATION = {
  id: '1',
  title: 'Yeni sipariş',
  body: '<b>x & y',
  data: { target: 'order' },
};
const PRESS_EVENT = { type: 1, detail: { notification: NOTIFICATION } };
const DISMISS_EVENT = { ...PRESS_EVENT, type: 0 };

let notifications;
let listener;

beforeEach(() => {
  notifications = createNotifications();
  listener = jest.fn();
});

test.each([
  [1, true],
  [0, false],
])('authorizationStatus=%i gives %s', async (authorizationStatus, expected) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await notifications.requestPermission()).toBe(expected);
});

test("a member's text is not rendered as HTML", async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ ios: '<b>x & y', android: '&lt;b&gt;x &amp; y' }),
  );
});

test('a failed display is reported', async () => {
  notifee.displayNotification.mockRejectedValueOnce(
    new Error('invalid channel'),
  );

  await expect(
    notifications.showNotification(NOTIFICATION),
  ).rejects.toMatchObject({ code: 'failed' });
});

test('a press reaches the listener', async () => {
  notifications.subscribeToPress(listener);

  await notifee.onForegroundEvent.mock.lastCall[0](PRESS_EVENT);

  expect(listener).toHaveBeenCalledWith({ target: 'order' });
});

test('a dismissal does not reach the listener', async () => {
  notifications.subscribeToPress(listener);

  await notifee.onForegroundEvent.mock.lastCall[0](DISMISS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

test('the press that started the app reaches a later listener', async () => {
  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

  notifications.subscribeToPress(listener);

  expect(listener).toHaveBeenCalledWith({ target: 'order' });
});
