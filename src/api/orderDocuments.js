import { useQuery, useQueryClient } from '@tanstack/react-query';
import httpClient from './httpClient';
import { INLINE_ERROR, PERSISTED, useApiMutation } from './queries';
import { PDF_TYPE } from './uploads';

/** @typedef {import('./schema').components['schemas']['OrderDocuments']} OrderDocuments */

const getDocumentsKey = orderId => ['orders', 'documents', orderId];

/** @returns {Promise<OrderDocuments>} */
const fetchDocuments = orderId =>
  httpClient.get(`/orders/${orderId}/documents`);

export const useOrderDocumentsQuery = orderId =>
  useQuery({
    queryKey: getDocumentsKey(orderId),
    queryFn: () => fetchDocuments(orderId),
    meta: PERSISTED,
  });

/** `mutate(uploadId)` attaches the order's invoice, or replaces it. */
export const useAttachInvoice = orderId => {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: uploadId =>
      httpClient.put(`/orders/${orderId}/invoice`, { upload_id: uploadId }),
    onSuccess: documents =>
      queryClient.setQueryData(getDocumentsKey(orderId), documents),
    invalidates: ['orders'],
    meta: INLINE_ERROR,
  });
};

/** @returns {import('./files').ApiFile} */
export const getPackingSlipFile = (orderId, name) => ({
  path: `/orders/${orderId}/packing-slip`,
  name,
  type: PDF_TYPE,
});

/** @returns {import('./files').ApiFile} */
export const getPickListFile = name => ({
  path: '/orders/pick-list',
  name,
  type: PDF_TYPE,
});
