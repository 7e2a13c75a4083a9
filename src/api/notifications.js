import { useQuery } from '@tanstack/react-query';
import httpClient from './httpClient';
import {
  INLINE_ERROR,
  PERSISTED,
  useApiMutation,
  usePagedQuery,
} from './queries';

/** @returns {Promise<import('./schema').components['schemas']['Notification']>} */
export const fetchNotification = notificationId =>
  httpClient.get(`/notifications/${notificationId}`);

/** @param {import('./schema').components['schemas']['DeviceRegistration']} data */
export const registerDevice = data => httpClient.post('/devices', data);

export const useNotificationsQuery = () =>
  usePagedQuery({
    queryKey: ['notifications', 'list'],
    url: '/notifications',
    meta: PERSISTED,
  });

export const useUnreadNotificationCount = () =>
  useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: () => httpClient.get('/notifications/unread-count'),
    meta: PERSISTED,
  }).data?.unread_count ?? 0;

/** A failure is not reported: the notification just stays unread. */
export const useMarkNotificationRead = () =>
  useApiMutation({
    mutationFn: notificationId =>
      httpClient.post(`/notifications/${notificationId}/read`),
    invalidates: ['notifications'],
    meta: INLINE_ERROR,
  });

export const useMarkAllNotificationsRead = () =>
  useApiMutation({
    mutationFn: () => httpClient.post('/notifications/read'),
    invalidates: ['notifications'],
  });
