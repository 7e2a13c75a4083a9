import {
  keepPreviousData,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { createIdempotencyKey } from '../utils/text';
import httpClient from './httpClient';
import {
  INLINE_ERROR,
  PERSISTED,
  useApiMutation,
  usePagedQuery,
} from './queries';

export const MAX_MESSAGE_LENGTH = 2000;

const MESSAGE_PAGE_SIZE = 30;

const getMessagesKey = threadId => ['threads', 'messages', threadId];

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
    placeholderData: keepPreviousData,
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

/**
 * Sends messages in order. `outgoingMessages` lists them, oldest first, from the mutation cache,
 * so a failed one is still there when the member returns to the thread.
 */
export const useMessageOutbox = threadId => {
  const queryClient = useQueryClient();
  const mutationKey = getMessagesKey(threadId);
  const { mutate } = useApiMutation({
    mutationKey,
    scope: { id: threadId },
    gcTime: Infinity,
    /** @param {import('./schema').components['schemas']['NewMessage']} data */
    mutationFn: data => httpClient.post(`/threads/${threadId}/messages`, data),
    invalidates: ['threads'],
    meta: INLINE_ERROR,
  });
  const outgoingMessages = useMutationState({
    filters: { mutationKey },
    select: ({ state }) => ({
      ...state.variables,
      created_at: state.submittedAt,
      status: state.status,
      error: state.error,
    }),
  });

  const discardMessage = message => {
    const mutationCache = queryClient.getMutationCache();
    mutationCache
      .findAll({
        mutationKey,
        predicate: ({ state }) =>
          state.variables.idempotency_key === message.idempotency_key,
      })
      .forEach(mutation => mutationCache.remove(mutation));
  };

  const retryMessage = message => {
    discardMessage(message);
    mutate({ body: message.body, idempotency_key: message.idempotency_key });
  };

  const sendMessage = body =>
    mutate({ body, idempotency_key: createIdempotencyKey() });

  return { outgoingMessages, sendMessage, retryMessage, discardMessage };
};
