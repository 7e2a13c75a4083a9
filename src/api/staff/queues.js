import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  showErrorToast,
  showSuccessToast,
} from '../../components/view/ToastHost';
import httpClient from '../httpClient';
import { INLINE_ERROR, useApiMutation, usePagedQuery } from '../queries';

const HTTP_CONFLICT = 409;

/** @returns {Promise<import('../schema').components['schemas']['QueueCounts']>} */
const fetchQueueCounts = () => httpClient.get('/staff/counts');

export const useQueueCountsQuery = () =>
  useQuery({ queryKey: ['staff', 'counts'], queryFn: fetchQueueCounts });

/** Pages through `/staff/${listName}`. The previous matches stay on screen during a search. */
export const useStaffListQuery = (listName, searchText = '') =>
  usePagedQuery({
    queryKey: ['staff', listName, searchText],
    url: `/staff/${listName}`,
    params: { q: searchText || undefined },
    keepsPreviousData: true,
  });

const removeItem = (data, itemId) =>
  data && {
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      items: page.items.filter(item => item.id !== itemId),
    })),
  };

/**
 * A staff decision. On success, `itemId` leaves the cached list `queueName` at once, so that the
 * next item opens without a round trip. With `isInSheet`, the sheet shows the error.
 */
export const useDecision = ({
  mutationFn,
  queueName,
  itemId,
  successMessage,
  isInSheet,
}) => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates: ['staff'],
    meta: isInSheet ? INLINE_ERROR : undefined,
    onSuccess: () => {
      showSuccessToast(successMessage);
      if (queueName) {
        queryClient.setQueriesData({ queryKey: ['staff', queueName] }, data =>
          removeItem(data, itemId),
        );
      }
    },
    onError: error => {
      // After a conflict, the refetch unmounts the sheet with its inline error.
      if (isInSheet && error.status === HTTP_CONFLICT) {
        showErrorToast(error);
      }
    },
  });
};

/** Posts `verdict` on a queue's item. The mutation's variables are the request body. */
export const useQueueDecision = (queueName, itemId, verdict, options) =>
  useDecision({
    mutationFn: body =>
      httpClient.post(`/staff/${queueName}/${itemId}/${verdict}`, body),
    queueName,
    itemId,
    ...options,
  });
