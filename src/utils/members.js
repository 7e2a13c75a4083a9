/** The StatusChip tone of each `Member.status`. */
export const MEMBER_STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  suspended: 'error',
};

/** Whether a member with `status` can have offers, orders and payouts. */
export const isTradingStatus = status =>
  ['approved', 'suspended'].includes(status);
