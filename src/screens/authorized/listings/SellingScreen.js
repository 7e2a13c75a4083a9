import { useTranslation } from 'react-i18next';
import ScreenLayout from '../../../components/view/ScreenLayout';

const SellingScreen = () => {
  const { t } = useTranslation();
  return <ScreenLayout title={t('common.tabs.selling')} />;
};

export default SellingScreen;
