import { useTranslation } from 'react-i18next';
import { useMemberQuery } from '../../../api/member';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import EmptyState from '../../../components/view/EmptyState';
import ListRow from '../../../components/view/ListRow';
import Notice from '../../../components/view/Notice';
import ScreenLayout from '../../../components/view/ScreenLayout';
import AccountHeaderActions from './AccountHeaderActions';
import SupportRow from './SupportRow';

const SuspensionScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: member, refetch } = useMemberQuery();

  return (
    <ScreenLayout
      title={member.pharmacy.name}
      headerAction={<AccountHeaderActions />}
      onRefresh={refetch}
    >
      <EmptyState
        icon="pause"
        tone="error"
        title={t('profile.suspension.title')}
        message={t('profile.suspension.message')}
      />
      {Boolean(member.reject_reason) && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t('profile.suspension.reason')}
          message={member.reject_reason}
        />
      )}
      <Card>
        <SupportRow />
        <ListRow
          leading={<IconTile name="package-variant-closed" />}
          title={t('common.tabs.orders')}
          subtitle={t('profile.suspension.ordersHint')}
          onPress={() => navigation.navigate('Orders')}
        />
        <ListRow
          leading={<IconTile name="wallet" />}
          title={t('profile.suspension.wallet')}
          subtitle={t('profile.suspension.walletHint')}
          onPress={() => navigation.navigate('Wallet')}
        />
      </Card>
    </ScreenLayout>
  );
};

export default SuspensionScreen;
