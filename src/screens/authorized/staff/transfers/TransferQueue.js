import { useTranslation } from 'react-i18next';
import { useStaffListQuery } from '../../../../api/staff/queues';
import IconTile from '../../../../components/icons/IconTile';
import useFormatters from '../../../../hooks/useFormatters';
import EmptyQueue from '../queue/EmptyQueue';
import ItemSummary from '../queue/ItemSummary';
import ReviewQueue from '../queue/ReviewQueue';
import WaitingTimeChip from '../queue/WaitingTimeChip';
import TransferReview from './TransferReview';

const KIND_ICONS = { refund: 'cash-refund', payout: 'bank-transfer-out' };

const renderDetails = transfer => <TransferReview transfer={transfer} />;

const TransferQueue = () => {
  const { t } = useTranslation();
  const { formatKurus } = useFormatters();

  const renderSummary = ({ kind, ...transfer }, isExpanded) => (
    <ItemSummary
      leading={<IconTile name={KIND_ICONS[kind]} tone="error" size={40} />}
      title={`${t(`staff.transfers.kinds.${kind}`)} · ${formatKurus(transfer.amount_kurus)}`}
      subtitle={transfer.recipient.name}
      trailing={<WaitingTimeChip since={transfer.created_at} />}
      isExpanded={isExpanded}
    />
  );

  return (
    <ReviewQueue
      query={useStaffListQuery('failed-transfers')}
      renderSummary={renderSummary}
      renderDetails={renderDetails}
      emptyState={<EmptyQueue title={t('staff.transfers.empty')} />}
    />
  );
};

export default TransferQueue;
