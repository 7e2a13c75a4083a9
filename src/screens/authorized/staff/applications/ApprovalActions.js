import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueDecision } from '../../../../api/staff/queues';
import ActionButton from '../../../../components/view/ActionButton';
import OfflineReason from '../../../../components/view/OfflineReason';
import Row from '../../../../components/view/Row';
import OneTapButton from '../queue/OneTapButton';
import ReasonSheet from '../queue/ReasonSheet';

/** Approves `request`, an application or an IBAN change, or rejects it with a reason. */
const ApprovalActions = ({
  queueName,
  request,
  rejectionTitle,
  templateNames,
  isApprovalBlocked,
}) => {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { id, version, member, record } = request;
  const { name } = record.pharmacy;
  const approval = useQueueDecision(queueName, id, 'approve', {
    successMessage: t('staff.approved', { name }),
  });
  const rejection = useQueueDecision(queueName, id, 'reject', {
    successMessage: t('staff.rejected', { name }),
    isInSheet: true,
  });

  return (
    <>
      <Row gap="md" align="stretch">
        <ActionButton
          fill
          requiresNetwork
          variant="secondary"
          label={t('staff.reject')}
          disabled={approval.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <OneTapButton
          fill
          label={t('staff.approve')}
          disabled={isApprovalBlocked}
          isLoading={approval.isPending}
          onPress={() => approval.mutate({ version })}
        />
      </Row>
      <OfflineReason />
      {isRejecting && (
        <ReasonSheet
          isDestructive
          title={rejectionTitle}
          message={name}
          hint={t('staff.reason.shownToMember')}
          confirmLabel={t('staff.reject')}
          templateNames={templateNames}
          readerLanguage={member.language}
          mutation={rejection}
          onConfirm={reason => rejection.mutate({ version, reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
};

export default ApprovalActions;
