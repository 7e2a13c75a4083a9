import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeviceAdapters } from '../device/DeviceAdaptersContext';
import httpClient from './httpClient';
import {
  INLINE_ERROR,
  PERSISTED,
  useApiMutation,
  usePagedQuery,
} from './queries';
import { PDF_TYPE } from './uploads';

/** @typedef {import('./schema').components['schemas']['Order']} Order */

const getOrderKey = orderId => ['orders', 'detail', orderId];

/** @returns {Promise<Order>} */
const fetchOrder = orderId => httpClient.get(`/orders/${orderId}`);

/** @returns {Promise<import('./schema').components['schemas']['CarrierQuote'][]>} */
const fetchQuotes = (orderId, parcelCount) =>
  httpClient.get(`/orders/${orderId}/shipment-quotes`, {
    parcel_count: parcelCount,
  });

/** `side` is "buying" or "selling". Without `status`, lists every status. */
export const useOrdersQuery = (side, status) =>
  usePagedQuery({
    queryKey: ['orders', 'list', side, status],
    url: '/orders',
    params: { side, status },
    meta: PERSISTED,
  });

export const useOrderQuery = orderId =>
  useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => fetchOrder(orderId),
    meta: PERSISTED,
  });

export const useShipmentQuotesQuery = (orderId, parcelCount) =>
  useQuery({
    queryKey: ['shipmentQuotes', orderId, parcelCount],
    queryFn: () => fetchQuotes(orderId, parcelCount),
  });

/** Posts the mutation's variables to an action's route, and caches the Order that it returns. */
const useOrderAction = (orderId, actionPath, meta) => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: body =>
      httpClient.post(`/orders/${orderId}/${actionPath}`, body),
    onSuccess: order => queryClient.setQueryData(getOrderKey(orderId), order),
    invalidates: ['orders', 'wallet', 'home'],
    meta,
  });
};

export const useCreateShipment = orderId =>
  useOrderAction(orderId, 'shipment', INLINE_ERROR);

export const useCancelOrder = orderId =>
  useOrderAction(orderId, 'cancel', INLINE_ERROR);

export const useConfirmOrder = orderId =>
  useOrderAction(orderId, 'confirm', INLINE_ERROR);

export const useRateOrder = orderId => useOrderAction(orderId, 'rating');

export const useReportProblem = orderId => useOrderAction(orderId, 'dispute');

export const useAnswerDispute = orderId =>
  useOrderAction(orderId, 'dispute/answer');

export const useAcceptDispute = orderId =>
  useOrderAction(orderId, 'dispute/accept', INLINE_ERROR);

/** Opens the share sheet with the label. The carrier serves it, so no access token is sent. */
export const useShareLabel = () => {
  const { fileCache, shareSheet } = useDeviceAdapters();
  return useMutation({
    mutationFn: async ({ url, name }) =>
      shareSheet.shareFile(
        await fileCache.downloadFile({
          url,
          headers: {},
          name,
          type: PDF_TYPE,
        }),
      ),
  });
};
