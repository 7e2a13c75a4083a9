import { useQuery } from '@tanstack/react-query';
import httpClient from '../httpClient';
import { usePagedQuery } from '../queries';
import { useDecision } from './queues';

/** @returns {Promise<import('../schema').components['schemas']['MemberDetail']>} */
const fetchMemberDetail = memberId =>
  httpClient.get(`/staff/members/${memberId}`);

export const useMemberDetailQuery = memberId =>
  useQuery({
    queryKey: ['staff', 'memberDetail', memberId],
    queryFn: () => fetchMemberDetail(memberId),
  });

export const useDecisionHistoryQuery = memberId =>
  usePagedQuery({
    queryKey: ['staff', 'decisions', memberId],
    url: `/staff/members/${memberId}/decisions`,
  });

/** `verdict` is "suspend", "reinstate" or "phone-verification". */
export const useMemberDecision = (memberId, verdict, options) =>
  useDecision({
    mutationFn: body =>
      httpClient.post(`/staff/members/${memberId}/${verdict}`, body),
    ...options,
  });

export const useCorrectPharmacy = (memberId, successMessage) =>
  useDecision({
    /** @param {import('../schema').components['schemas']['PharmacyCorrection']} correction */
    mutationFn: correction =>
      httpClient.put(`/staff/members/${memberId}/pharmacy`, correction),
    successMessage,
  });
