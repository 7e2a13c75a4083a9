import { useTranslation } from 'react-i18next';
import { useStaffListQuery } from '../../../../api/staff/queues';
import IconTile from '../../../../components/icons/IconTile';
import useFormatters from '../../../../hooks/useFormatters';
import { formatOrderNumber } from '../../../../utils/text';
import EmptyQueue from '../queue/EmptyQueue';
import ItemSummary from '../queue/ItemSummary';
import ReviewQueue from '../queue/ReviewQueue';
import WaitingTimeChip from '../queue/WaitingTimeChip';
import DisputeReview from './DisputeReview';

const REASON_ICONS = {
  missing: 'package-variant-minus',
  damaged: 'package-variant-remove',
  wrong_item: 'swap-horizontal',
  expiry_issue: 'calendar-alert',
  other: 'message-alert',
  returned: 'keyboard-return',
  undelivered: 'truck-alert',
};

const renderDetails = dispute => <DisputeReview dispute={dispute} />;

const DisputeQueue = () => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();

  const renderSummary = ({ order, reason, ...dispute }, isExpanded) => (
    <ItemSummary
      leading={<IconTile name={REASON_ICONS[reason]} tone="error" size={40} />}
      title={t('orders.title', {
        number: formatOrderNumber(order.number),
      })}
      subtitle={`${t(`orders.disputeReason.${reason}`)} · ${formatKurus(dispute.claim_kurus)}`}
      trailing={<WaitingTimeChip since={dispute.created_at} />}
      isExpanded={isExpanded}
    />
  );

  return (
    <ReviewQueue
      query={useStaffListQuery('disputes')}
      renderSummary={renderSummary}
      renderDetails={renderDetails}
      emptyState={<EmptyQueue title={t('staff.disputes.empty')} />}
    />
  );
};

export default DisputeQueue;
