export const STYLES_BY_KIND = {
  unpaid: { tone: 'warning', icon: 'timer-sand' },
  expired: { tone: 'neutral', icon: 'close-circle' },
  protected: { tone: 'success', icon: 'shield-lock' },
  overduePurchase: { tone: 'error', icon: 'clock-alert' },
  toConfirm: { tone: 'delivered', icon: 'package-variant' },
  disputedPurchase: { tone: 'warning', icon: 'shield-lock' },
  completed: { tone: 'success', icon: 'check-circle' },
  refundScheduled: { tone: 'info', icon: 'credit-card-refund' },
  refundSent: { tone: 'success', icon: 'credit-card-refund' },
  refundFailed: { tone: 'warning', icon: 'credit-card-refund' },
  toShip: { tone: 'warning', icon: 'truck-fast' },
  toHandOver: { tone: 'warning', icon: 'truck-fast' },
  overdueSale: { tone: 'error', icon: 'clock-alert' },
  held: { tone: 'success', icon: 'shield-lock' },
  disputedSale: { tone: 'error', icon: 'alert-circle' },
  payoutScheduled: { tone: 'success', icon: 'bank-transfer-in' },
  suspensionHold: { tone: 'warning', icon: 'pause-circle' },
  ibanHold: { tone: 'warning', icon: 'pause-circle' },
  payoutSent: { tone: 'success', icon: 'check-circle' },
  payoutFailed: { tone: 'warning', icon: 'bank-remove' },
  cancelledSale: { tone: 'neutral', icon: 'close-circle' },
  refundedSale: { tone: 'neutral', icon: 'credit-card-refund' },
};

export const REFUND_KINDS = {
  scheduled: 'refundScheduled',
  sent: 'refundSent',
  failed: 'refundFailed',
};
const PAYOUT_KINDS = {
  scheduled: 'payoutScheduled',
  sent: 'payoutSent',
  failed: 'payoutFailed',
};
const HOLD_KINDS = { suspension: 'suspensionHold', iban_change: 'ibanHold' };
const PURCHASE_KINDS = {
  awaiting_payment: 'unpaid',
  paid: 'protected',
  shipped: 'protected',
  delivered: 'toConfirm',
  disputed: 'disputedPurchase',
  confirmed: 'completed',
  cancelled: 'expired',
};
const SALE_KINDS = {
  paid: 'toShip',
  shipped: 'held',
  delivered: 'held',
  disputed: 'disputedSale',
  cancelled: 'cancelledSale',
  refunded: 'refundedSale',
};

const describePurchase = ({
  status,
  deadline,
  refund,
  total_kurus: totalKurus,
}) => {
  if (refund) {
    return {
      kind: REFUND_KINDS[refund.status],
      amountKurus: refund.amount_kurus,
      date: refund.sent_at,
    };
  }
  const isOverdue = deadline?.kind === 'auto_cancel';
  return {
    kind: isOverdue ? 'overduePurchase' : PURCHASE_KINDS[status],
    amountKurus: totalKurus,
  };
};

const describeSale = ({
  status,
  deadline,
  settlement,
  payout_hold_reason: holdReason,
}) => {
  const amountKurus = settlement?.payout_kurus;
  if (settlement?.payout) {
    const { payout } = settlement;
    return {
      kind: HOLD_KINDS[holdReason] ?? PAYOUT_KINDS[payout.status],
      amountKurus,
      date: payout.sent_at ?? payout.scheduled_for,
    };
  }
  if (deadline?.kind === 'auto_cancel') {
    return { kind: 'overdueSale' };
  }
  const isAwaitingScan = status === 'shipped' && deadline?.kind === 'shipping';
  return {
    kind: isAwaitingScan ? 'toHandOver' : SALE_KINDS[status],
    amountKurus,
  };
};

/** Returns the `kind` of an order's notice, and the `amountKurus` and `date` that its text names. */
export const describeOrder = order =>
  order.side === 'buying' ? describePurchase(order) : describeSale(order);
