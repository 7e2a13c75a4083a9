import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../components/icons/IconTile';
import ListRow from '../../../components/view/ListRow';

const StockAlertsRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile name="bell-ring" />}
      title={t('stockAlerts.title')}
      subtitle={t('stockAlerts.profileHint')}
      onPress={() => navigation.navigate('StockAlerts')}
    />
  );
};

export default StockAlertsRow;
