import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/view/ScreenLayout';

const CartScreen = () => {
  const { t } = useTranslation();
  return <ScreenLayout title={t('common.tabs.cart')} />;
};

export default CartScreen;
