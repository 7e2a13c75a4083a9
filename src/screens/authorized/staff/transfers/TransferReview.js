import { useTranslation } from 'react-i18next';
import { useQueueDecision } from '../../../../api/staff/queues';
import LabeledValue from '../../../../components/view/LabeledValue';
import Notice from '../../../../components/view/Notice';
import OfflineReason from '../../../../components/view/OfflineReason';
import Row from '../../../../components/view/Row';
import Typography from '../../../../components/view/Typography';
import { formatOrderNumber } from '../../../../utils/text';
import MemberLink from '../queue/MemberLink';
import OneTapButton from '../queue/OneTapButton';

const TransferReview = ({ transfer }) => {
  const { t } = useTranslation();
  const retry = useQueueDecision('failed-transfers', transfer.id, 'retry', {
    successMessage: t('staff.transfers.retried'),
  });

  return (
    <>
      <Row align="flex-start">
        <LabeledValue
          label={t('staff.transfers.order')}
          value={
            transfer.order_number === null
              ? t('staff.transfers.wholePayment')
              : formatOrderNumber(transfer.order_number)
          }
        />
        <LabeledValue
          label={t('staff.transfers.attempts')}
          value={transfer.attempt_count}
        />
      </Row>
      <Notice
        tone="warning"
        icon="alert-circle"
        title={t('staff.transfers.providerResponse')}
        message={transfer.failure_reason ?? t('staff.transfers.noResponse')}
      />
      <MemberLink
        pharmacy={transfer.recipient}
        relation={t('staff.transfers.recipient')}
      />
      <Typography variant="caption" color="foregroundMuted">
        {t('staff.transfers.retryHint')}
      </Typography>
      <OneTapButton
        label={t('staff.transfers.retry')}
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
      <OfflineReason />
    </>
  );
};

export default TransferReview;
