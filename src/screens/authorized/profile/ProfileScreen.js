import { useTranslation } from 'react-i18next';
import { useMemberQuery } from '../../../api/member';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import ListRow from '../../../components/view/ListRow';
import ScreenLayout from '../../../components/view/ScreenLayout';
import Typography from '../../../components/view/Typography';
import { isTradingStatus } from '../../../utils/members';
import LegalLinks from '../application/LegalLinks';
import StockAlertsRow from '../stockAlerts/StockAlertsRow';
import IbanCard from './IbanCard';
import IdentityCard from './IdentityCard';
import LanguageRow from './LanguageRow';
import NotificationSettingsCard from './NotificationSettingsCard';
import PharmacyCard from './PharmacyCard';
import SignOutRow from './SignOutRow';
import SupportRow from './SupportRow';

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: member, refetch } = useMemberQuery();
  const { pharmacy } = member;
  const isStaff = member.role === 'staff';
  const isTrader = !isStaff && isTradingStatus(member.status);

  return (
    <ScreenLayout title={t('profile.title')} onRefresh={refetch}>
      <IdentityCard member={member} />
      {!isStaff && member.status === 'approved' && (
        <Card>
          <StockAlertsRow />
        </Card>
      )}
      {pharmacy && (
        <PharmacyCard
          title={t('profile.pharmacy.title')}
          pharmacy={pharmacy}
          hasIban={!isTrader}
        >
          {isTrader && (
            <Typography variant="caption" color="foregroundMuted">
              {t('profile.pharmacy.changeHint')}
            </Typography>
          )}
        </PharmacyCard>
      )}
      {isTrader && <IbanCard pharmacy={pharmacy} />}
      <NotificationSettingsCard member={member} isTrader={isTrader} />
      <Card>
        <LanguageRow language={member.language} />
        {!isStaff && <SupportRow />}
        <SignOutRow />
        {!isStaff && (
          <ListRow
            leading={<IconTile name="delete" tone="error" />}
            title={t('profile.deletion.title')}
            titleColor="statusError"
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        )}
      </Card>
      <LegalLinks />
    </ScreenLayout>
  );
};

export default ProfileScreen;
