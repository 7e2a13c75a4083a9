import { useTranslation } from 'react-i18next';
import StatusChip from '../../../components/view/StatusChip';

const TONES = {
  scheduled: 'warning',
  held: 'neutral',
  sent: 'success',
  failed: 'error',
};

/** A hold applies to the seller's payouts that are still scheduled. */
export const getPayoutState = (payout, holdReason) =>
  payout.status === 'scheduled' && holdReason ? 'held' : payout.status;

const PayoutStatusChip = ({ state }) => {
  const { t } = useTranslation();
  return <StatusChip label={t(`wallet.status.${state}`)} tone={TONES[state]} />;
};

export default PayoutStatusChip;
