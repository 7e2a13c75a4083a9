import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/view/ScreenLayout';

const OrderHistoryScreen = () => {
  const { t } = useTranslation();
  return <ScreenLayout title={t('common.tabs.orders')} />;
};

export default OrderHistoryScreen;
