import { useTranslation } from 'react-i18next';
import { useMemberDetailQuery } from '../../../../api/staff/members';
import QueryFallback from '../../../../components/view/QueryFallback';
import ScreenLayout from '../../../../components/view/ScreenLayout';
import PharmacyCorrectionForm from './PharmacyCorrectionForm';

const PharmacyCorrectionScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const query = useMemberDetailQuery(memberId);

  return query.data ? (
    <PharmacyCorrectionForm
      detail={query.data}
      onSaved={() => navigation.popTo('StaffMember', { memberId })}
    />
  ) : (
    <ScreenLayout title={t('staff.correction.title')}>
      <QueryFallback query={query} placeholderShape="detail" />
    </ScreenLayout>
  );
};

export default PharmacyCorrectionScreen;
