import { useTranslation } from 'react-i18next';
import Monogram from '../../../../components/view/Monogram';
import ItemSummary from '../queue/ItemSummary';
import MemberStatusChip from './MemberStatusChip';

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
      trailing={pharmacy && <MemberStatusChip status={status} />}
      isExpanded={isExpanded}
    />
  );
};

export default MemberSummary;
