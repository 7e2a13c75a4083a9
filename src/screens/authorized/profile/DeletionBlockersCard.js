import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import Card from '../../../components/view/Card';
import ListRow from '../../../components/view/ListRow';
import Notice from '../../../components/view/Notice';
import useOpenSection from './useOpenSection';

/** The open orders and transfers that prevent deletion, each with a link to its screen. */
const DeletionBlockersCard = ({ blockers }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const rows = [
    {
      name: 'order_count',
      icon: 'package-variant-closed',
      onPress: () => openSection('Orders'),
    },
    {
      name: 'payout_count',
      icon: 'wallet',
      onPress: () => navigation.navigate('Wallet'),
    },
    {
      name: 'refund_count',
      icon: 'credit-card-refund',
      onPress: () => openSection('Orders'),
    },
  ];

  return (
    <Card>
      <Notice
        tone="warning"
        icon="alert-circle"
        title={t('profile.deletion.blocked')}
        message={t('profile.deletion.blockedHint')}
      />
      {rows
        .filter(({ name }) => blockers[name] > 0)
        .map(({ name, icon, onPress }) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} />}
            title={t(`profile.deletion.blockers.${name}`, {
              total: blockers[name],
            })}
            onPress={onPress}
          />
        ))}
    </Card>
  );
};

export default DeletionBlockersCard;
