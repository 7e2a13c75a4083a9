import { useTranslation } from 'react-i18next';
import PharmacyRecord from '../members/PharmacyRecord';
import EmptyQueue from '../queue/EmptyQueue';
import SearchableQueue from '../queue/SearchableQueue';
import ApprovalActions from './ApprovalActions';
import RequestSummary from './RequestSummary';

const QUEUE_NAME = 'applications';
const TEMPLATE_NAMES = [
  'unreadableDocument',
  'documentMismatch',
  'invalidTaxNumber',
  'licenseInUse',
  'ibanHolder',
];

const renderSummary = ({ record: { pharmacy } }, isExpanded) => (
  <RequestSummary
    pharmacy={pharmacy}
    submittedAt={pharmacy.submitted_at}
    isExpanded={isExpanded}
  />
);

const ApplicationQueue = () => {
  const { t } = useTranslation();

  const renderDetails = application => (
    <>
      <PharmacyRecord member={application.member} record={application.record} />
      <ApprovalActions
        queueName={QUEUE_NAME}
        request={application}
        rejectionTitle={t('staff.applications.rejectionTitle')}
        templateNames={TEMPLATE_NAMES}
        isApprovalBlocked={application.record.flags.is_license_in_use}
      />
    </>
  );

  return (
    <SearchableQueue
      queueName={QUEUE_NAME}
      renderSummary={renderSummary}
      renderDetails={renderDetails}
      emptyState={<EmptyQueue title={t('staff.applications.empty')} />}
    />
  );
};

export default ApplicationQueue;
