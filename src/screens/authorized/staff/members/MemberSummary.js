import { useTranslation } from 'react-i18next';
import Monogram from '../../../../components/view/Monogram';
import StatusChip from '../../../../components/view/StatusChip';
import ItemSummary from '../queue/ItemSummary';

const STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  suspended: 'error',
};

/** A member without a pharmacy has signed in and not yet applied. */
const MemberSummary = ({ member, isExpanded }) => {
  const { t } = useTranslation();
  const { pharmacy, email, status } = member;
  const title = pharmacy?.name ?? email;

  return (
    <ItemSummary
      leading={<Monogram name={title} />}
      title={title}
      subtitle={
        pharmacy
          ? `${pharmacy.district}, ${pharmacy.city}`
          : t('staff.members.noApplication')
      }
      trailing={
        pharmacy && (
          <StatusChip
            tone={STATUS_TONES[status]}
            label={t(`staff.members.status.${status}`)}
          />
        )
      }
      isExpanded={isExpanded}
    />
  );
};

export default MemberSummary;
