import { useQuery } from '@tanstack/react-query';
import httpClient from './httpClient';
import {
  INLINE_ERROR,
  PERSISTED,
  useApiMutation,
  usePagedQuery,
} from './queries';

export const MAX_MESSAGE_LENGTH = 2000;

const MESSAGE_PAGE_SIZE = 30;

export const getMessagesKey = threadId => ['threads', 'messages', threadId];

/** @returns {Promise<import('./schema').components['schemas']['Thread']>} */
const fetchThread = threadId => httpClient.get(`/threads/${threadId}`);

export const useUnreadMessageCount = () =>
  useQuery({
    queryKey: ['threads', 'unreadCount'],
    queryFn: () => httpClient.get('/threads/unread-count'),
    meta: PERSISTED,
  }).data?.unread_count ?? 0;

export const useThreadsQuery = () =>
  usePagedQuery({
    queryKey: ['threads', 'list'],
    url: '/threads',
    meta: PERSISTED,
  });

export const useInboxThreadsQuery = (queue, searchText) =>
  usePagedQuery({
    queryKey: ['threads', 'inbox', queue, searchText],
    url: '/staff/threads',
    params: { queue, q: searchText },
    keepsPreviousData: true,
  });

export const useThreadQuery = threadId =>
  useQuery({
    queryKey: ['threads', 'detail', threadId],
    queryFn: () => fetchThread(threadId),
  });

export const useMessagesQuery = threadId =>
  usePagedQuery({
    queryKey: getMessagesKey(threadId),
    url: `/threads/${threadId}/messages`,
    params: { limit: MESSAGE_PAGE_SIZE },
  });

export const useCreateThread = () =>
  useApiMutation({
    /** @param {import('./schema').components['schemas']['NewThread']} data */
    mutationFn: data => httpClient.post('/threads', data),
    invalidates: ['threads'],
  });

export const useChangeThreadStatus = threadId =>
  useApiMutation({
    mutationFn: status => httpClient.patch(`/threads/${threadId}`, { status }),
    invalidates: ['threads'],
  });

/** A failure is not reported: the messages just stay unread. */
export const useMarkThreadRead = threadId =>
  useApiMutation({
    mutationFn: lastMessageId =>
      httpClient.post(`/threads/${threadId}/read`, {
        last_message_id: lastMessageId,
      }),
    invalidates: ['threads', 'notifications'],
    meta: INLINE_ERROR,
  });
