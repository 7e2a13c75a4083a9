import { useTranslation } from 'react-i18next';
import StatusChip from '../../../../components/view/StatusChip';
import { MEMBER_STATUS_TONES } from '../../../../utils/members';

const MemberStatusChip = ({ status }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      tone={MEMBER_STATUS_TONES[status]}
      label={t(`staff.members.status.${status}`)}
    />
  );
};

export default MemberStatusChip;
