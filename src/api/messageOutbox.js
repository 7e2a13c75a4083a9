import {
  skipToken,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { createIdempotencyKey } from '../utils/text';
import httpClient from './httpClient';
import { INLINE_ERROR, PERSISTED, useApiMutation } from './queries';
import { getMessagesKey, useMessagesQuery } from './support';

export const OUTBOX_KEY_ROOT = 'messageOutbox';

const getOutboxKey = threadId => [OUTBOX_KEY_ROOT, threadId];

const isSameMessage = (left, right) =>
  left.idempotency_key === right.idempotency_key;

const containsMessage = (data, message) =>
  data.pages.some(page =>
    page.items.some(item => isSameMessage(item, message)),
  );

const prependMessage = (data, message) => {
  if (!data || containsMessage(data, message)) {
    return data;
  }
  const [firstPage, ...olderPages] = data.pages;
  const items = [message, ...firstPage.items];
  return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
};

/**
 * Sends messages in order. Each stays in the member's stored cache until the server has it or the
 * member discards it, and only `sendMessage` and `retryMessage` start a request.
 *
 * `outgoingMessages` is oldest first. A message with `status` "error" and no `error` was being
 * sent when the app exited.
 */
export const useMessageOutbox = threadId => {
  const queryClient = useQueryClient();
  const outboxKey = getOutboxKey(threadId);
  const threadData = useMessagesQuery(threadId).data;
  const { data: messages } = useQuery({
    queryKey: outboxKey,
    queryFn: skipToken,
    meta: PERSISTED,
  });
  const pendingKeys = useMutationState({
    filters: { mutationKey: outboxKey, status: 'pending' },
    select: ({ state }) => state.variables.idempotency_key,
  });

  const discardMessage = useCallback(
    message =>
      queryClient.setQueryData(getOutboxKey(threadId), (items = []) =>
        items.filter(item => !isSameMessage(item, message)),
      ),
    [queryClient, threadId],
  );

  const { mutate } = useApiMutation({
    mutationKey: outboxKey,
    scope: { id: threadId },
    /** @param {import('./schema').components['schemas']['NewMessage']} data */
    mutationFn: data => httpClient.post(`/threads/${threadId}/messages`, data),
    onMutate: message => {
      queryClient.setQueryData(outboxKey, (items = []) => [
        ...items.filter(item => !isSameMessage(item, message)),
        { ...message, created_at: Date.now() },
      ]);
    },
    onSuccess: (storedMessage, message) => {
      queryClient.setQueryData(getMessagesKey(threadId), data =>
        prependMessage(data, storedMessage),
      );
      discardMessage(message);
    },
    onError: ({ code, serverMessage }, message) => {
      queryClient.setQueryData(outboxKey, items =>
        items?.map(item =>
          isSameMessage(item, message)
            ? { ...item, error: { code, serverMessage } }
            : item,
        ),
      );
    },
    invalidates: ['threads'],
    meta: INLINE_ERROR,
  });

  // A request can fail, or the app exit, after the server stored the message.
  useEffect(() => {
    messages
      ?.filter(message => threadData && containsMessage(threadData, message))
      .forEach(discardMessage);
  }, [messages, threadData, discardMessage]);

  const outgoingMessages = useMemo(
    () =>
      (messages ?? []).map(message => ({
        ...message,
        status: pendingKeys.includes(message.idempotency_key)
          ? 'pending'
          : 'error',
      })),
    [messages, pendingKeys],
  );

  const retryMessage = message =>
    mutate({ body: message.body, idempotency_key: message.idempotency_key });

  const sendMessage = body =>
    mutate({ body, idempotency_key: createIdempotencyKey() });

  return { outgoingMessages, sendMessage, retryMessage, discardMessage };
};
