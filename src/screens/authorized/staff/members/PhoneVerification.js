import { useTranslation } from 'react-i18next';
import { useMemberDecision } from '../../../../api/staff/members';
import ToggleRow from '../../../../components/form/ToggleRow';
import useIsOnline from '../../../../hooks/useIsOnline';
import { formatPhone } from '../../../../utils/identifiers';

const PhoneVerification = ({ pharmacy }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const verification = useMemberDecision(
    pharmacy.member_id,
    'phone-verification',
    { successMessage: t('staff.phone.saved') },
  );

  return (
    <ToggleRow
      label={t('staff.phone.verified')}
      description={formatPhone(pharmacy.phone)}
      value={pharmacy.phone_verified}
      disabled={!isOnline || verification.isPending}
      onChange={isVerified =>
        verification.mutate({ phone: pharmacy.phone, is_verified: isVerified })
      }
    />
  );
};

export default PhoneVerification;
