import httpClient from '../httpClient';
import { useDecision } from './queues';

/** `verdict` is "approve" or "restrict". Both take the product out of the queue. */
export const useProductDecision = (productId, verdict, options) =>
  useDecision({
    mutationFn: body =>
      httpClient.post(`/staff/products/${productId}/${verdict}`, body),
    queueName: 'pending-products',
    itemId: productId,
    ...options,
  });

export const useCorrectProduct = (productId, successMessage) =>
  useDecision({
    /** @param {import('../schema').components['schemas']['ProductCorrection']} correction */
    mutationFn: correction =>
      httpClient.put(`/staff/products/${productId}`, correction),
    successMessage,
    isInSheet: true,
  });
