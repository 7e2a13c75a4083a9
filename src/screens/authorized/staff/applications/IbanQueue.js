import { useTranslation } from 'react-i18next';
import LabeledValue from '../../../../components/view/LabeledValue';
import { formatIban } from '../../../../utils/identifiers';
import FlagRow from '../members/FlagRow';
import LicenseDocument from '../members/LicenseDocument';
import PhoneVerification from '../members/PhoneVerification';
import EmptyQueue from '../queue/EmptyQueue';
import MemberLink from '../queue/MemberLink';
import SearchableQueue from '../queue/SearchableQueue';
import ApprovalActions from './ApprovalActions';
import RequestSummary from './RequestSummary';

const QUEUE_NAME = 'iban-changes';
const TEMPLATE_NAMES = ['ibanHolder', 'ibanInUse', 'unreachable'];

const renderSummary = (change, isExpanded) => (
  <RequestSummary
    pharmacy={change.record.pharmacy}
    submittedAt={change.created_at}
    isExpanded={isExpanded}
  />
);

const IbanQueue = () => {
  const { t } = useTranslation();

  const renderDetails = change => {
    const { pharmacy, license_document: licenseDocument } = change.record;
    const duplicateCount = change.duplicate_iban_count;
    return (
      <>
        <LabeledValue
          fill={false}
          label={t('staff.iban.current')}
          value={formatIban(pharmacy.iban)}
          variant="body"
          color="foregroundMuted"
        />
        <LabeledValue
          fill={false}
          label={t('staff.iban.requested')}
          value={formatIban(change.iban)}
        />
        {duplicateCount > 0 ? (
          <FlagRow
            tone="warning"
            message={t('staff.flags.duplicateIban', { duplicateCount })}
            lookupText={change.iban}
          />
        ) : (
          <FlagRow tone="success" message={t('staff.flags.uniqueIban')} />
        )}
        <PhoneVerification pharmacy={pharmacy} />
        <MemberLink
          pharmacy={pharmacy}
          relation={t(`staff.members.status.${change.member.status}`)}
        />
        <LicenseDocument upload={licenseDocument} />
        <ApprovalActions
          queueName={QUEUE_NAME}
          request={change}
          rejectionTitle={t('staff.iban.rejectionTitle')}
          templateNames={TEMPLATE_NAMES}
        />
      </>
    );
  };

  return (
    <SearchableQueue
      queueName={QUEUE_NAME}
      renderSummary={renderSummary}
      renderDetails={renderDetails}
      emptyState={<EmptyQueue title={t('staff.iban.empty')} />}
    />
  );
};

export default IbanQueue;
