export const isAwaitingCard = ({ status, attempt }) =>
  status === 'open' &&
  attempt.status === 'pending' &&
  attempt.hosted_page_url !== null;

/** A charge that did not pay its checkout is refunded by the server. */
export const isChargeRefunded = ({ status, attempt }) =>
  status !== 'paid' && attempt.status === 'succeeded';
